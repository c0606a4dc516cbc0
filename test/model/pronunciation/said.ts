import {formIndex, formsOf, toSymbols} from '../../../src/model/pronunciation';
import {ayahId, getAyah} from '../../../src/model/quran';

/** The word at "2:245:14". */
export function wordAt(key: string) {
  const [surah, ayah, position] = key.split(':').map(Number);
  return getAyah(ayahId(surah, ayah)).firstWord + position - 1;
}

/** `count` words from `key` on, in one breath. */
export function breath(key: string, count = 1) {
  return Array.from({length: count}, (_, i) => {
    const forms = formsOf(wordAt(key) + i);
    return toSymbols(forms[formIndex(i === 0, i === count - 1)].sounds);
  }).join(' ');
}

/** Every right way to say the word by itself, the usual one first. */
export function waysAlone(key: string) {
  return formsOf(wordAt(key))
    .filter(form => form.started && form.paused)
    .map(form => toSymbols(form.sounds));
}
