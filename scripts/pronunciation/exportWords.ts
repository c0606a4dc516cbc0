/** Pronounces words from outside the Quran, so that recordings of them can train the models. */
import {writeFileSync} from 'node:fs';
import {SOUNDS, toSymbols} from '../../src/model/pronunciation';
import {formsOfText} from '../../src/model/pronunciation/form';
import words from '../../training/words.json';

const phrases = Object.entries(words).map(([name, text]) => {
  // The mushaf's encoding has a sukun of its own.
  const forms = formsOfText(text.replaceAll('\u0652', '\u06e1'), '');
  return [
    name,
    [forms.map(form => ({...form, sounds: toSymbols(form.sounds)}))],
  ];
});
const table = {sounds: SOUNDS, ayahs: {}, phrases: Object.fromEntries(phrases)};
writeFileSync(process.argv[2], JSON.stringify(table));
