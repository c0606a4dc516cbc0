/** Pronounces words from outside the Quran, so that recordings of them can train the models. */
import {formsOfText} from '../../src/model/pronunciation/form';
import words from '../../training/words.json';
import {writeTable} from './table';

const phrases = Object.entries(words).map(([name, text]) => {
  // The mushaf's encoding has a sukun of its own.
  const forms = formsOfText(text.replaceAll('\u0652', '\u06e1'), '');
  return [name, [forms]] as const;
});
writeTable(process.argv[2], [], phrases);
