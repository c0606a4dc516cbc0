import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Storage} from '../../ports/Storage';
import {
  decode,
  encode,
  type Decoded,
  type Format,
  type ReadFault,
} from './format';
import {createWriteQueue} from './writeQueue';

/** One stored value. No call rejects: trouble is reported in the store. */
export interface Document<T> {
  /** Null when there is none, or when it can't be read. */
  read(): Promise<T | null>;
  /**
   * False when it isn't on the disk yet. It is then retried, and `read` gives it meanwhile.
   * `revise` gives the value to store at the last moment, and is handed the stored one
   * if a read missed it because the storage was failing.
   */
  write(value: T, revise?: (missed: T | null) => T): Promise<boolean>;
  remove(): Promise<boolean>;
}

export interface StorageHealth {
  /** The keys whose last save failed. */
  unsaved: string[];
  unreadable: Record<string, ReadFault>;
}

export interface Documents {
  store: StoreApi<StorageHealth>;
  at<T>(key: string, format: Format<T>): Document<T>;
  /** The keys on the disk. Rejects when the storage does. */
  keys(): Promise<string[]>;
  /** Tries all waiting saves now, and resolves to whether everything is on the disk. */
  flush(): Promise<boolean>;
}

/** `text` is put off so that a value overtaken by the next is never encoded. */
type Change =
  | {value: unknown; text: (unread: string | null) => string}
  | {value: null; text: null};

export function createDocuments(storage: Storage): Documents {
  const store = createStore<StorageHealth>(() => ({
    unsaved: [],
    unreadable: {},
  }));
  const faults = new Map<string, ReadFault>();
  const queue = createWriteQueue(apply, unsaved => store.setState({unsaved}));

  function report(key: string, fault: ReadFault | undefined): void {
    if (faults.get(key) === fault) {
      return;
    }
    if (fault) {
      faults.set(key, fault);
    } else {
      faults.delete(key);
    }
    store.setState({unreadable: Object.fromEntries(faults)});
  }

  /** What can't be read today may be readable by another release, so it is never written over. */
  async function keepAside(key: string): Promise<string | null> {
    const text = await storage.getItem(key);
    if (text !== null) {
      await storage.setItem(`kept/${key}/${Date.now()}`, text);
    }
    report(key, undefined);
    return text;
  }

  async function apply(key: string, {text}: Change): Promise<void> {
    if (!text) {
      await storage.removeItem(key);
      report(key, undefined);
      return;
    }
    const unread = faults.has(key) ? await keepAside(key) : null;
    await storage.setItem(key, text(unread));
  }

  async function read<T>(key: string, format: Format<T>): Promise<T | null> {
    const waiting = queue.waiting(key);
    if (waiting) {
      return waiting.value as T | null;
    }
    const decoded: Decoded<T> = await storage.getItem(key).then(
      text => decode(format, text),
      () => ({value: null, fault: 'failed'}),
    );
    if (queue.waiting(key)) {
      return read(key, format);
    }
    report(key, decoded.fault);
    return decoded.value;
  }

  return {
    store,
    at: (key, format) => ({
      read: () => read(key, format),
      write: (value, revise = () => value) =>
        queue.put(key, {
          value,
          text: unread => encode(format, revise(decode(format, unread).value)),
        }),
      remove: () => queue.put(key, {value: null, text: null}),
    }),
    keys: () => storage.getAllKeys(),
    flush: queue.retry,
  };
}
