export type Hook<T> = (value: T) => unknown;

export class Hooks<T> {
  private readonly hooks = new Set<Hook<T>>();

  /** Gives the function that removes it. */
  add(hook: Hook<T>): () => void {
    this.hooks.add(hook);
    return () => {
      this.hooks.delete(hook);
    };
  }

  /** One hook's failure stops neither the others nor the caller. */
  async call(value: T): Promise<void> {
    await Promise.allSettled([...this.hooks].map(async hook => hook(value)));
  }
}
