/** The rules about one sound said for another. */
import type {TajweedNote} from './note';
import type {SpokenWord} from './SpokenWord';

const VOWEL_NAMES = {a: 'fatha', i: 'kasra', u: 'damma'} as const;
const VOWELS = ['a', 'i', 'u'] as const;

/** Each heavy letter, and the light one that is made in nearly the same place. */
const TWINS = ['صس', 'ضد', 'طت', 'ظذ', 'قك'];
const HAS_TWIN = new RegExp(`[${TWINS.join('')}]`, 'g');

const LEAST_RIVAL = 0.8;
const MOST_EXPECTED = 0.05;

/** The rival is heard surely, the expected sound hardly at all, and the sounds beside it hold the place. */
function isSwapped(spoken: SpokenWord, at: number, rival: string): boolean {
  const {symbols} = spoken.placed;
  return (
    spoken.chanceAt(rival, at) > LEAST_RIVAL &&
    spoken.chanceAt(symbols[at], at) < MOST_EXPECTED &&
    [at - 1, at + 1].every(
      beside =>
        !symbols[beside] ||
        symbols[beside] === symbols[at] ||
        spoken.isClear(beside),
    )
  );
}

export function harakatNotes(spoken: SpokenWord): TajweedNote[] {
  const {symbols} = spoken.placed;
  return spoken.find(/[aiu]/g).flatMap((at): TajweedNote[] => {
    const expected = VOWELS.find(vowel => vowel === symbols[at]);
    const heard =
      !spoken.isClear(at) && VOWELS.find(vowel => isSwapped(spoken, at, vowel));
    return expected && heard
      ? [
          {
            rule: 'harakat',
            code: 'vowelChanged',
            letter: symbols[at - 1],
            expected: VOWEL_NAMES[expected],
            heard: VOWEL_NAMES[heard],
          },
        ]
      : [];
  });
}

export function tafkhimNotes(spoken: SpokenWord): TajweedNote[] {
  return spoken.find(HAS_TWIN).flatMap((at): TajweedNote[] => {
    const letter = spoken.placed.symbols[at];
    const [heavy, light] = TWINS.find(twins => twins.includes(letter))!;
    const heard = letter === heavy ? light : heavy;
    const code = letter === heavy ? 'heavyMadeLight' : 'lightMadeHeavy';
    return isSwapped(spoken, at, heard)
      ? [{rule: 'tafkhim', code, letter, heard}]
      : [];
  });
}
