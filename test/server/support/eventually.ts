import {setTimeout as sleep} from 'node:timers/promises';

/** Repeats the check until it stops throwing. */
export async function eventually<T>(
  check: () => T | Promise<T>,
  seconds = 30,
): Promise<T> {
  const deadline = Date.now() + seconds * 1000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
