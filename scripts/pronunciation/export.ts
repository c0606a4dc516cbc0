/** Writes every form of every word and phrase, as the labels for training. */
import {writeFileSync} from 'node:fs';
import {
  PHRASE_NAMES,
  SOUNDS,
  formsOf,
  phraseForms,
  toSymbols,
  type Form,
} from '../../src/model/pronunciation';
import {AYAH_COUNT, ayahKey, getAyah} from '../../src/model/quran';

function describe(forms: readonly Form[]): object[] {
  return forms.map(form => ({...form, sounds: toSymbols(form.sounds)}));
}

function table(): object {
  const ayahs = Array.from({length: AYAH_COUNT}, (_, id) => {
    const {firstWord, wordCount} = getAyah(id);
    const words = Array.from({length: wordCount}, (__, i) =>
      describe(formsOf(firstWord + i)),
    );
    return [ayahKey(id), words];
  });
  const phrases = PHRASE_NAMES.map(name => [
    name,
    phraseForms(name).map(describe),
  ]);
  return {
    sounds: SOUNDS,
    ayahs: Object.fromEntries(ayahs),
    phrases: Object.fromEntries(phrases),
  };
}

const [target] = process.argv.slice(2);
if (target) {
  writeFileSync(target, JSON.stringify(table()));
} else {
  console.error('Usage: tsx scripts/pronunciation/export.ts OUT.json');
  process.exitCode = 2;
}
