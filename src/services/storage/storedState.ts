import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Document} from './documents';

/** Must be pure: it may be applied again. */
export type Edit<T> = (state: T) => Partial<T>;

/** A store that is kept in one document. */
export interface StoredState<T> {
  store: StoreApi<T>;
  load(): Promise<void>;
  /** Takes effect at once, and resolves to whether it was saved. */
  change(edit: Edit<T>): Promise<boolean>;
}

export function createStoredState<T extends object>(
  document: Document<T>,
  first: T,
): StoredState<T> {
  const store = createStore(() => first);
  /** The edits made to `first`, for as long as no stored value has been seen. */
  let blindEdits: Edit<T>[] | null = [];

  function adopt(stored: T | null): T {
    if (stored && blindEdits) {
      store.setState(
        blindEdits.reduce<T>(
          (state, edit) => ({...state, ...edit(state)}),
          stored,
        ),
      );
      blindEdits = null;
    }
    return store.getState();
  }

  return {
    store,
    async load() {
      adopt(await document.read());
    },
    async change(edit) {
      store.setState(edit);
      blindEdits?.push(edit);
      return document.write(store.getState(), adopt);
    },
  };
}
