import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useServices} from '../contexts';
import type {RecitationSession} from '../model/memorisation/session';
import type {WordId} from '../model/quran';
import type {Retry, RetryOutcome} from '../services/recitation';

export interface SayAgain {
  /** The attempt that the microphone is open for. */
  attempt: Retry | null;
  /** How the last one went. */
  outcome: RetryOutcome | null;
  start(): Promise<void>;
}

/** "Say it again slowly" for one word. Leaving the word, or its screen, closes the microphone. */
export function useSayAgain(
  session: RecitationSession,
  word: WordId,
): SayAgain {
  const {recitation, player} = useServices();
  const [attempt, setAttempt] = useState<Retry | null>(null);
  const [outcome, setOutcome] = useState<RetryOutcome | null>(null);

  useFocusEffect(useCallback(() => attempt?.cancel, [attempt]));

  async function start(): Promise<void> {
    // The reference reciter's voice mustn't be taken for the student's.
    player.stop();
    const started = recitation.sayAgain(session, word);
    setOutcome(null);
    setAttempt(started);
    setOutcome(await started.outcome);
    setAttempt(null);
  }

  return {attempt, outcome, start};
}
