import type {WordId} from '../quran';
import type {WordResult} from './result';
import type {RecitationSession} from './session';

export interface RepeatedMistake {
  word: WordId;
  /** How many sessions it was a mistake in. */
  count: number;
  /** The newest of those sessions. */
  sessionId: string;
}

/** A word that was put right is still worth going over, unlike a grey one that was only heard again. */
export function isMistake({status, retried, reason}: WordResult): boolean {
  const wasPutRight = retried && reason.code !== 'matched';
  return status === 'red' || status === 'amber' || wasPutRight;
}

export function mistakenWords({
  results,
}: Pick<RecitationSession, 'results'>): WordId[] {
  return results.filter(isMistake).map(({wordId}) => wordId);
}

/** Each word once: the most repeated first, then the most recent, then in reading order. */
export function rankMistakes(
  newestFirst: readonly {id: string; mistakes: readonly WordId[]}[],
): RepeatedMistake[] {
  const byWord = new Map<WordId, RepeatedMistake>();
  for (const {id, mistakes} of newestFirst) {
    for (const word of mistakes) {
      const known = byWord.get(word);
      if (known) {
        known.count++;
      } else {
        byWord.set(word, {word, count: 1, sessionId: id});
      }
    }
  }
  return [...byWord.values()].sort((a, b) => b.count - a.count);
}
