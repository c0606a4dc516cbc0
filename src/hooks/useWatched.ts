import {startTransition, useEffect, useReducer} from 'react';
import {shallow} from 'zustand/shallow';
import type {StoreApi} from 'zustand/vanilla';

/**
 * Follows a value that changes as a voice is heard. `useSyncExternalStore` would
 * draw it inside the task that ran the rules; this draws it in the next one.
 */
export function useWatched<Value>(
  subscribe: (check: () => void) => () => void,
  read: () => Value,
): Value {
  const [, redraw] = useReducer(count => count + 1, 0);
  const drawn = read();
  useEffect(() => {
    const check = (): void => {
      if (!shallow(read(), drawn)) {
        redraw();
      }
    };
    check();
    return subscribe(check);
  });
  return drawn;
}

/** A part of a store that keeps time with the voice. */
export function useUrgent<State, Part>(
  store: Pick<StoreApi<State>, 'subscribe' | 'getState'>,
  select: (state: State) => Part,
): Part {
  return useWatched(store.subscribe, () => select(store.getState()));
}

/** A part of a store that is drawn after the green word, in slices. */
export function useUnhurried<State, Part>(
  store: Pick<StoreApi<State>, 'subscribe' | 'getState'>,
  select: (state: State) => Part,
): Part {
  return useWatched(
    check => store.subscribe(() => startTransition(check)),
    () => select(store.getState()),
  );
}
