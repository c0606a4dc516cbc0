import {defineConfig} from '@playwright/test';
import {chromiumPath} from './test/browser/support/chromium';

const PORT = 5183;
const {MASMA_URL, CI} = process.env;

export default defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: {timeout: 15_000},
  forbidOnly: Boolean(CI),
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: MASMA_URL ?? `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromiumPath()},
  },
  webServer: MASMA_URL
    ? undefined
    : {
        command: `npx tsx dev/serve.ts --built --port ${PORT}`,
        port: PORT,
        timeout: 240_000,
        // A test that needs the whole backend starts one, on a database of its own.
        env: {DATABASE_URL: ''},
      },
});
