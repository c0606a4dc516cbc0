import type {StoreApi} from 'zustand/vanilla';
import {
  recitationSetupSchema,
  type RecitationSession,
  type RecitationSetup,
} from '../../model/memorisation/session';
import type {WordId} from '../../model/quran';
import {createStoredState, type Documents} from '../storage';
import {RecitationRun, type RunDeps} from './RecitationRun';
import {sayAgain, type Retry} from './sayAgain';

export type {RecitationRun} from './RecitationRun';
export type {Retry, RetryOutcome} from './sayAgain';

const FIRST_SETUP: RecitationSetup = {
  surah: 1,
  fromAyah: 1,
  toAyah: 7,
  strictness: 'normal',
  blockUntilCorrected: false,
  isChild: false,
};

export interface Recitation {
  /** The last choice, which is always a valid one. */
  setup: StoreApi<RecitationSetup>;
  load(): Promise<void>;
  /** False, and nothing changes, if that would leave an invalid range. */
  choose(changes: Partial<RecitationSetup>): boolean;
  /** Recovers the recitations that a kill cut short. Launch needn't wait for it. */
  recover(): Promise<void>;
  /** Listens to the chosen passage. */
  start(): Promise<RecitationRun>;
  sayAgain(session: RecitationSession, word: WordId): Retry;
}

export function createRecitation(
  deps: RunDeps & {documents: Documents},
): Recitation {
  const {documents, records, checks} = deps;
  const document = documents.at('recite', {
    version: 1,
    schema: recitationSetupSchema,
  });
  const {store: setup, load, change} = createStoredState(document, FIRST_SETUP);
  let run: RecitationRun | undefined;

  return {
    setup,
    load,

    choose(changes) {
      const {data} = recitationSetupSchema.safeParse({
        ...setup.getState(),
        ...changes,
      });
      if (data) {
        // The edit may be made again on another range, so it sets a whole one.
        const {surah, fromAyah, toAyah} = data;
        change(() => ({...changes, surah, fromAyah, toAyah}));
      }
      return data !== undefined;
    },

    async recover() {
      for (const session of await records.interrupted('recitation')) {
        if (session.results.length > 0) {
          await checks.submit({...session, recovered: true});
        } else {
          await records.delete('recitation', session.id);
        }
      }
    },

    async start() {
      run?.stop();
      run = new RecitationRun(deps, setup.getState());
      return run;
    },

    sayAgain: (session, word) => sayAgain(deps, session, word),
  };
}
