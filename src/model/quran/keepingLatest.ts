/** Keeps the latest `most` results of `make`, so that a long session's memory stays flat. */
export function keepingLatest<T>(
  most: number,
  make: (id: number) => T,
): (id: number) => T {
  const kept = new Map<number, T>();
  return id => {
    let result = kept.get(id);
    if (result === undefined) {
      kept.set(id, (result = make(id)));
      if (kept.size > most) {
        kept.delete(kept.keys().next().value!);
      }
    }
    return result;
  };
}
