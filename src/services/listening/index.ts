import {createStore, type StoreApi} from 'zustand/vanilla';
import {SILENCE} from '../../model/audio/LevelMeter';
import {createSerial} from '../serial';
import {Run, type ListeningPorts} from './Run';
import type {Listener, ListeningRun, ListeningState} from './types';

export type * from './types';

/** The one way to the microphone. */
export interface Listening {
  store: StoreApi<ListeningState>;
  /** Stops the run before it, if there is one. Problems appear in the store. */
  start(listener: Listener): ListeningRun;
  /** Has the current run try again now. */
  retry(): void;
}

/** An interruption counts: a screen that locked meanwhile would never get the microphone back. */
function needsScreen({phase}: ListeningState): boolean {
  return (
    phase === 'starting' || phase === 'listening' || phase === 'interrupted'
  );
}

export function createListening({
  microphone,
  recogniser,
  device,
}: ListeningPorts): Listening {
  const store = createStore<ListeningState>(() => ({
    phase: 'idle',
    problem: null,
    ...SILENCE,
  }));
  const context = {
    microphone,
    recogniser,
    device,
    inTurn: createSerial(),
    publish: store.setState,
  };
  let run: Run | undefined;

  store.subscribe((state, before) => {
    if (needsScreen(state) !== needsScreen(before)) {
      device.keepAwake(needsScreen(state));
    }
  });

  return {
    store,
    start(listener) {
      run?.stop();
      run = new Run(context, listener);
      return run;
    },
    retry: () => run?.retry(),
  };
}
