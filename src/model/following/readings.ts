import {
  formIndex,
  formsOf,
  phraseForms,
  type PhraseName,
  type Sound,
} from '../pronunciation';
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

/** A phrase said in one breath. */
export function phraseSounds(name: PhraseName): Sound[] {
  return phraseForms(name).flatMap(
    (forms, i, words) =>
      forms[formIndex(i === 0, i === words.length - 1)].sounds,
  );
}
