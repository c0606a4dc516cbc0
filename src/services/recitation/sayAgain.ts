import type {RecitationSession} from '../../model/memorisation/session';
import {withRetry, WordRetry} from '../../model/memorisation/WordRetry';
import type {WordId} from '../../model/quran';
import type {Listening} from '../listening';
import type {Records} from '../records';

export type RetryOutcome = 'right' | 'wrong' | 'unclear' | 'nothing';

export interface Retry {
  /** Comes once the microphone is closed and the session is saved. Null if the attempt was cancelled or interrupted. */
  outcome: Promise<RetryOutcome | null>;
  /** Judges what has been said, without waiting for a silence. */
  finish(): void;
  cancel(): void;
}

/** "Say it again slowly": opens the microphone for one attempt at one word. */
export function sayAgain(
  {listening, records}: {listening: Listening; records: Records},
  {id, strictness}: Pick<RecitationSession, 'id' | 'strictness'>,
  word: WordId,
): Retry {
  const retry = new WordRetry(word, strictness);
  let close: (toBeJudged: boolean) => void;
  const closed = new Promise<boolean>(resolve => (close = resolve));
  const run = listening.start({
    onFrames(frames) {
      retry.hear(frames);
      if (retry.done) {
        close(true);
      }
    },
    // Half a word would be judged wrong.
    onGap: () => close(false),
  });

  async function conclude(toBeJudged: boolean): Promise<RetryOutcome | null> {
    await run.stop().catch(() => {});
    if (!toBeJudged) {
      return null;
    }
    const verdict = retry.finish();
    if (!verdict || verdict.status === 'grey') {
      return verdict ? 'unclear' : 'nothing';
    }
    await records.update('recitation', id, session =>
      withRetry(session, word, verdict),
    );
    return verdict.status === 'green' ? 'right' : 'wrong';
  }

  return {
    outcome: closed.then(conclude),
    finish: () => close(true),
    cancel: () => close(false),
  };
}
