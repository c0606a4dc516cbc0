import type {Suspicion} from './Ear';
import {Pass, type PassSetup} from './Pass';
import {isFixed, type WordResult} from './result';
import {scoreOf} from './score';
import type {Outcome, RecitationSession} from './session';

/** Two models seldom mishear a word as the same other word. */
function suspicionAfter(first: readonly WordResult[]): Suspicion {
  const reds = first.filter(({status}) => status === 'red');
  const slips = new Map(reds.map(({wordId, heard}) => [wordId, heard]));
  return word => slips.get(word) ?? null;
}

/** The checker's hearing of a recording. */
export class SecondPass extends Pass {
  constructor(session: PassSetup & Pick<Outcome, 'results'>) {
    // What was said while the page was blocked didn't count, and was said again later.
    super(
      session,
      session.blockUntilCorrected ? 'anyTime' : 'straightAway',
      suspicionAfter(session.results),
    );
  }
}

function merged(first: WordResult, second: WordResult | undefined): WordResult {
  if (!second || first.reason.code === 'saidAgain') {
    return first;
  }
  const firstStands =
    isFixed(first) ||
    first.retried ||
    // The recording doesn't show where the microphone was off.
    (first.reason.code === 'interrupted' && second.status !== 'green') ||
    (first.status === 'green' && (second.status === 'grey' || second.retried));
  return firstStands ? {...first, tajweedNotes: second.tajweedNotes} : second;
}

/** The final session. Give it the session as it is now, with any retries made meanwhile. */
export function withSecondPass(
  session: RecitationSession,
  second: Outcome,
): RecitationSession {
  const results = session.results.map((first, i) =>
    merged(first, second.results[i]),
  );
  // Under blocking, what was said past the last word wasn't accepted.
  const wentFurther =
    second.results.length > results.length &&
    !session.blockUntilCorrected &&
    !session.elsewhere;
  if (wentFurther) {
    results.push(...second.results.slice(results.length));
  }
  return {
    ...session,
    state: 'final',
    checked: true,
    results,
    score: scoreOf(results),
  };
}
