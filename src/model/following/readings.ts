import {
  formIndex,
  formsOf,
  phraseForms,
  type PhraseName,
  type Sound,
} from '../pronunciation';
import {keepingLatest} from '../quran/keepingLatest';

type Readings = readonly (readonly Sound[])[];

const KEPT = 600;

/** The different ways in which a word may sound. */
export const readingsOf = keepingLatest(KEPT, (word): Readings => [
  ...new Map(formsOf(word).map(({sounds}) => [sounds.join(), sounds])).values(),
]);

/** A phrase said in one breath. */
export function phraseSounds(name: PhraseName): Sound[] {
  return phraseForms(name).flatMap(
    (forms, i, words) =>
      forms[formIndex(i === 0, i === words.length - 1)].sounds,
  );
}
