/** A run is one phrase, or words in their order, on the best path and not yet settled. */
import type {WordId} from '../quran';
import type {Visit} from './Beam';
import {isWithin} from './places';
import {OTHER, phraseOf} from './PrayerGraph';

/** How a run stands to the last settled word. */
export type Move = 'next' | 'near' | 'far' | 'phrase';

/** Fewer stray sounds than this, between two words in order, don't end a run. */
const BRIEF = 10;
const IN_ORDER = 3;
const NEAR = {back: 60, ahead: 6};

/** Oldest first. The path is cut where `isSettled` first holds, so that it can't grow for ever. */
export function runsOf(
  leader: Visit,
  isSettled: (visit: Visit) => boolean,
): Visit[][] {
  const runs: Visit[][] = [];
  let later: Visit | null = null;
  for (let visit: Visit | null = leader; visit; visit = visit.previous) {
    if (isSettled(visit)) {
      visit.previous = null;
    } else if (visit.node === OTHER) {
      later = visit.to - visit.from < BRIEF ? later : null;
    } else {
      if (
        later &&
        visit.node >= 0 &&
        isWithin(later.node, visit.node, -1, IN_ORDER)
      ) {
        runs[0].unshift(visit);
      } else {
        runs.unshift([visit]);
      }
      later = visit;
    }
  }
  return runs;
}

export function moveOf(
  [{node, previous}]: readonly Visit[],
  place: WordId | null,
): Move {
  if (phraseOf(node)) {
    return 'phrase';
  }
  if (place === null || !isWithin(node, place, NEAR.back, NEAR.ahead)) {
    return 'far';
  }
  return previous?.node === place && isWithin(node, place, -1, IN_ORDER)
    ? 'next'
    : 'near';
}

/** What the run gained, less what it paid on the way. */
export function gainOf(run: readonly Visit[]): number {
  return run.length === 0
    ? 0
    : run[run.length - 1].score - run[0].score + run[0].gain;
}
