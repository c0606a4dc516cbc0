export interface Call {
  method?: 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: FormData;
  signal?: AbortSignal;
  /** The statuses that mean success. */
  expect: number[];
  /** The time allowed, with the reading of the answer. */
  seconds: number;
  /** Takes the place of `fetch`. */
  send?(
    url: string,
    init: RequestInit & {signal: AbortSignal},
  ): Promise<Response>;
}

export type Caller = <T>(
  path: string,
  call: Call,
  read: (response: Response) => Promise<T>,
) => Promise<T>;

const SECURE = /^https:\/\/[^\s/?#]+[^\s?#]*$/i;
/** Android's emulator knows its host as 10.0.2.2. */
const LOCAL =
  /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]|10\.0\.2\.2)(:\d+)?(\/[^\s?#]*)?$/i;

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The request was cancelled');
  }
}

export function createCaller(address: string): Caller {
  const base = address.trim().replace(/\/+$/, '');
  if (!SECURE.test(base) && !LOCAL.test(base)) {
    throw new Error(
      `The backend's address must be like https://example.org, not "${address}"`,
    );
  }

  return async (
    path,
    {signal, expect, seconds, send = fetch, ...init},
    read,
  ) => {
    throwIfCancelled(signal);
    // React Native has neither AbortSignal.any nor AbortSignal.timeout.
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, seconds * 1000);
    signal?.addEventListener('abort', abort);
    try {
      const response = await send(base + path, {
        ...init,
        credentials: 'omit',
        signal: controller.signal,
      });
      if (!expect.includes(response.status)) {
        const reason = response.ok ? '' : await response.text();
        throw new Error(
          `The server answered ${response.status} ${reason.slice(0, 200)}`,
        );
      }
      return await read(response);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  };
}
