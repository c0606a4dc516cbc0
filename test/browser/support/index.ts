import {test as base, expect} from '@playwright/test';
import {Masma} from './Masma';

export {expect};
export {fakeMicrophone} from './chromium';
export type {Launch, Masma} from './Masma';

/** A test that uses `app` also fails when the app throws and nothing catches it. */
export const test = base.extend<{app: Masma}>({
  app: async ({page}, provide) => {
    const uncaught: string[] = [];
    page.on('pageerror', error => uncaught.push(error.stack ?? error.message));
    await provide(new Masma(page));
    expect(uncaught).toEqual([]);
  },
});
