export const RETRY_MS = 5000;

export interface WriteQueue<Change> {
  /** Resolves to whether the change, or a later one of that key, is on the disk. */
  put(key: string, change: Change): Promise<boolean>;
  /** The key's latest change, while it isn't on the disk. */
  waiting(key: string): Change | undefined;
  retry(): Promise<boolean>;
}

/** Applies each key's changes in order, skips the overtaken, and retries the failed. */
export function createWriteQueue<Change extends object>(
  apply: (key: string, change: Change) => Promise<void>,
  onFailing: (keys: string[]) => void,
): WriteQueue<Change> {
  const changes = new Map<string, Change>();
  const running = new Map<string, Promise<boolean>>();
  const failing = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt(key: string): Promise<boolean> {
    const change = changes.get(key);
    if (!change) {
      return true;
    }
    try {
      await apply(key, change);
    } catch {
      timer ??= setTimeout(retry, RETRY_MS);
      onFailing([...failing.add(key)]);
      return false;
    }
    if (changes.get(key) === change) {
      changes.delete(key);
    }
    if (failing.delete(key)) {
      onFailing([...failing]);
    }
    return true;
  }

  async function flush(key: string): Promise<boolean> {
    const turn = Promise.resolve(running.get(key)).then(() => attempt(key));
    running.set(key, turn);
    const saved = await turn;
    if (running.get(key) === turn) {
      running.delete(key);
    }
    return saved;
  }

  async function retry(): Promise<boolean> {
    clearTimeout(timer);
    timer = undefined;
    const saved = await Promise.all([...changes.keys()].map(flush));
    return saved.every(Boolean);
  }

  return {
    put(key, change) {
      changes.set(key, change);
      return flush(key);
    },
    waiting: key => changes.get(key),
    retry,
  };
}
