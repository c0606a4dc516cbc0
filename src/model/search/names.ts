/** Finds numbered things, surahs or juz, by any of their names. */
import {
  consonantsOf,
  isOneSlipApart,
  plainSpelling,
  soundOf,
  withoutArticle,
} from './spelling';

interface Spelling {
  /** Each word has a space before it. */
  words: string;
  letters: string;
  sound: string;
  consonants: string;
}

export interface NameMatch {
  number: number;
  /** The whole name was typed, and not just its start or something near it. */
  whole: boolean;
}

/** The ways in which what was typed can fit a name, closest first. */
const FITS: ((typed: Spelling, name: Spelling) => boolean)[] = [
  (typed, name) => name.letters === typed.letters,
  (typed, name) => name.sound === typed.sound,
  (typed, name) => name.letters.startsWith(typed.letters),
  (typed, name) =>
    typed.sound.length >= 3 && name.sound.startsWith(typed.sound),
  (typed, name) =>
    typed.letters.length >= 3 && name.words.includes(typed.words),
  (typed, name) =>
    typed.consonants.length >= 3 && name.consonants === typed.consonants,
  (typed, name) =>
    typed.sound.length >= 5 && isOneSlipApart(typed.sound, name.sound),
];
const LAST_WHOLE_FIT = 1;
const FIRST_GUESS = 5;

/** A name with its article and without. */
function spellingsOf(text: string): Spelling[] {
  const full = text.replace(/[\s-]+/g, ' ');
  return [...new Set([full, withoutArticle(full)])]
    .filter(Boolean)
    .map(words => {
      const letters = words.replace(/ /g, '');
      const sound = soundOf(letters);
      return {
        words: ` ${words}`,
        letters,
        sound,
        consonants: consonantsOf(sound),
      };
    });
}

/** Takes the names of things 1, 2, 3… The finder takes plain spelling, and gives the best match first. */
export function createNameFinder(
  namesByNumber: string[][],
): (text: string) => NameMatch[] {
  const known = namesByNumber.flatMap((names, index) =>
    names
      .flatMap(name => spellingsOf(plainSpelling(name)))
      .map(spelling => ({number: index + 1, spelling})),
  );

  return text => {
    const spellings = spellingsOf(text);
    const found = new Map<number, NameMatch>();
    FITS.forEach((fits, rank) => {
      if (
        rank >= FIRST_GUESS &&
        [...found.values()].some(match => match.whole)
      ) {
        return;
      }
      for (const typed of spellings) {
        known.forEach(({number, spelling}) => {
          if (fits(typed, spelling) && !found.has(number)) {
            found.set(number, {number, whole: rank <= LAST_WHOLE_FIT});
          }
        });
      }
    });
    return [...found.values()];
  };
}
