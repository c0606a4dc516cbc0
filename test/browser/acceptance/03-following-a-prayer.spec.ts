import {resolve} from 'node:path';
import {
  ayahRecordings,
  hasRecordings,
  NO_RECORDINGS,
} from '../../support/recordings';
import {joinIntoWav} from '../../support/wav';
import {wordsIn} from '../../standins/script';
import {shownPage} from '../mushafPage';
import {coloursOf, holdToStop, startListening, status} from '../prayerScreens';
import {expect, fakeMicrophone, test} from '../support';

const WAV = resolve('build/al-mulk.wav');

test.skip(!hasRecordings, NO_RECORDINGS);
test.use(fakeMicrophone(WAV));

test.beforeAll(() => joinIntoWav(ayahRecordings('shuraim', 67, 1, 14), WAV));

test('3. A real recitation of al-Mulk opens its page, turns the words green in order, and turns the page', async ({
  app,
  page,
}, info) => {
  // Chromium's microphone plays in real time.
  test.setTimeout(300_000);
  const picture = (name: string) =>
    page.screenshot({path: info.outputPath(`${name}.png`)});
  await app.open({microphone: 'browser', recogniser: 'real'});
  const changes = await page.evaluateHandle(() => {
    const seen: string[] = [];
    new MutationObserver(records =>
      seen.push(
        ...records.map(({target}) => (target as HTMLElement).dataset.testid!),
      ),
    ).observe(document.body, {
      subtree: true,
      attributeFilter: ['data-testid'],
    });
    return seen;
  });
  await startListening(app);

  await expect(shownPage(page, 562)).toBeVisible({timeout: 60_000});
  await expect(status(page)).toContainText('Following');
  await expect.poll(() => coloursOf(page, '67:1')).toContain('green');
  await picture('opened');
  await page.getByRole('heading', {name: /Al-Mulk 1[12]/}).waitFor();
  await picture('following');
  await shownPage(page, 563).waitFor();
  await expect.poll(() => coloursOf(page, '67:13')).toContain('green');
  await picture('turned');

  const marks = (await changes.jsonValue()).map(change => change.split(':'));
  expect(marks.filter(([, , mark]) => mark === 'red')).toEqual([]);
  // The first ayah's words may be green already when the page is drawn.
  const recited = wordsIn('67:2-12');
  const greens = [
    ...new Set(
      marks
        .filter(([, , mark]) => mark === 'green')
        .map(([, word]) => Number(word)),
    ),
  ].filter(word => recited.includes(word));
  expect(greens).toEqual([...greens].sort((a, b) => a - b));
  expect(greens.length / recited.length).toBeGreaterThan(0.95);

  await holdToStop(app);
  await expect(page.getByRole('listitem')).toHaveText([/Al-Mulk 1–1[234]/]);
});
