import type {Suspicion} from './Ear';
import {Pass, type PassSetup} from './Pass';
import {isFixed, type WordResult} from './result';
import {scoreOf} from './score';
import type {Outcome, RecitationSession} from './session';

/**
 * The checker mishears less, so it needs less against any word. A red that it
 * only has to confirm already has one model's evidence against it.
 */
const SUSPICION = {usual: 1, red: 6};

export function suspicionAfter(first: readonly WordResult[]): Suspicion {
  const reds = new Set(
    first.filter(({status}) => status === 'red').map(({wordId}) => wordId),
  );
  return word => SUSPICION[reds.has(word) ? 'red' : 'usual'];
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
