import type {WordId} from '../quran';
import {rangeOf} from './range';
import type {Verdict, WordStatus} from './result';
import type {RecitationSession} from './session';

export type Counts = Record<WordStatus, number>;

export type NoScoreCause = 'nothingRecited' | 'otherPassage' | 'unclear';

export interface Summary {
  counts: Counts;
  /** The words of the whole range. */
  total: number;
  /** The last word that was judged. */
  reached: WordId | null;
  complete: boolean;
  noScore: NoScoreCause | null;
}

function countColours(results: readonly Verdict[]): Counts {
  const counts = {green: 0, red: 0, amber: 0, grey: 0};
  results.forEach(({status}) => counts[status]++);
  return counts;
}

/** Null when no word could be judged. */
export function scoreOf(results: readonly Verdict[]): number | null {
  const {green, red, amber} = countColours(results);
  const judged = green + red + amber;
  return judged === 0 ? null : Math.round((100 * green) / judged);
}

function causeOfNoScore({results, elsewhere}: RecitationSession): NoScoreCause {
  if (elsewhere) {
    return 'otherPassage';
  }
  return results.length > 0 ? 'unclear' : 'nothingRecited';
}

/** What the certificate says beside the score. */
export function summarise(session: RecitationSession): Summary {
  const {first, last} = rangeOf(session);
  const reached = session.results.at(-1)?.wordId ?? null;
  return {
    counts: countColours(session.results),
    total: last - first + 1,
    reached,
    complete: reached === last,
    noScore: session.score === null ? causeOfNoScore(session) : null,
  };
}
