/** The rules about how long a sound is held. */
import type {TajweedNote} from './note';
import type {Pace} from './Pace';
import type {SpokenWord} from './SpokenWord';

const MADDS = [
  {place: /[AIU]ء/g, expected: 4, least: 2.6},
  {place: /[AIU][ء-يN]{2}/g, expected: 6, least: 3},
];

export function maddNotes(spoken: SpokenWord, pace: Pace): TajweedNote[] {
  const {symbols, first, end} = spoken.placed;
  if (/^([وف]a)?ي?[يه]Aء/.test(symbols.slice(first))) {
    return [];
  }
  return MADDS.flatMap(({place, expected, least}) =>
    spoken.find(place).flatMap((at): TajweedNote[] => {
      const counts = pace.countsIn(spoken.framesBetween(at - 1, at + 1));
      return at + (expected === 4 ? 1 : 2) < end &&
        counts !== null &&
        counts < least
        ? [
            {
              rule: 'madd',
              code: 'maddShort',
              counts: Math.round(2 * counts) / 2,
              expected,
            },
          ]
        : [];
    }),
  );
}
