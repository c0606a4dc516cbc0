import {resolve} from 'node:path';
import {
  ayahRecordings,
  hasRecordings,
  NO_RECORDINGS,
} from '../support/recordings';
import {joinIntoWav} from '../support/wav';
import {
  chosen,
  engineIsReady,
  expectWords,
  findings,
  score,
  startReciting,
} from './reciteScreens';
import {expect, fakeMicrophone, test} from './support';

const WAV = resolve('build/al-ikhlas.wav');
const ayah = (number: number) => ayahRecordings('alafasy', 112, number, number);

test.skip(!hasRecordings, NO_RECORDINGS);
test.use(fakeMicrophone(WAV));
test.beforeAll(() => joinIntoWav([1, 3, 4].flatMap(ayah), WAV));

test('real audio on the real models: an ayah left out is red, is checked on the downloaded engine, and is said again', async ({
  app,
  page,
}) => {
  test.setTimeout(240_000);
  await app.open({
    microphone: 'browser',
    recogniser: 'real',
    checker: 'real',
    backend: 'real',
    network: 'wifi',
    seed: chosen('112:1-4'),
  });
  await engineIsReady(app);
  await startReciting(app);
  await page.getByText('Checked twice').waitFor();
  // The scores allow two grey words, and no false red.
  await expectWords(page, '112:1-4').toMatch(/^[G?]{4}RR[G?]{9}$/);
  await expect(score(page)).toHaveText(/^8[567]%$/);

  await app.press('Go over 2 mistakes');
  await app.press('Next');
  await expect(findings(page)).toContainText('It was left out');
  // Chromium reads the file afresh each time that the microphone opens.
  joinIntoWav(ayah(2), WAV);
  await app.press('Say it again slowly');
  await expect(findings(page)).toContainText('You said it again', {
    timeout: 60_000,
  });
  await app.press('Done');
  await expect(score(page)).toHaveText(/^9[23]%$/);
});
