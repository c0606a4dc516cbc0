import {formsOf, type Sound} from '../pronunciation';
import type {WordId} from '../quran';

type Readings = readonly (readonly Sound[])[];

const KEPT = 600;
const kept = new Map<WordId, Readings>();

/** The different ways in which a word may sound. */
export function readingsOf(word: WordId): Readings {
  let readings = kept.get(word);
  if (!readings) {
    const forms = formsOf(word);
    readings = [
      ...new Map(forms.map(f => [f.sounds.join(), f.sounds])).values(),
    ];
    if (kept.size === KEPT) {
      kept.delete(kept.keys().next().value!);
    }
    kept.set(word, readings);
  }
  return readings;
}
