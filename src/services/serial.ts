/** Runs a job once all those given before it have ended, however they ended. */
export type Serial = <T>(job: () => Promise<T>) => Promise<T>;

export function createSerial(): Serial {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const turn = last.then(job, job);
    last = turn;
    return turn;
  };
}
