/** Writes every form of every word and phrase, as the labels for training. */
import {
  PHRASE_NAMES,
  formsOf,
  phraseForms,
} from '../../src/model/pronunciation';
import {AYAH_COUNT, ayahKey, getAyah} from '../../src/model/quran';
import {writeTable} from './table';

function exportTo(path: string): void {
  const ayahs = Array.from({length: AYAH_COUNT}, (_, id) => {
    const {firstWord, wordCount} = getAyah(id);
    const words = Array.from({length: wordCount}, (__, i) =>
      formsOf(firstWord + i),
    );
    return [ayahKey(id), words] as const;
  });
  const phrases = PHRASE_NAMES.map(name => [name, phraseForms(name)] as const);
  writeTable(path, ayahs, phrases);
}

const [target] = process.argv.slice(2);
if (target) {
  exportTo(target);
} else {
  console.error('Usage: tsx scripts/pronunciation/export.ts OUT.json');
  process.exitCode = 2;
}
