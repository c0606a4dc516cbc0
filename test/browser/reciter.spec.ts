import {copyFileSync, mkdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Page} from '@playwright/test';
import {hearClips, listen} from '../../scripts/reciter/listen';
import {packReciter} from '../../scripts/reciter/packReciter';
import {MOST_PACK_BYTES} from '../../scripts/reciter/size';
import {SAMPLE_RATE} from '../../src/model/audio/frame';
import {WordRetry} from '../../src/model/memorisation/WordRetry';
import {parseAyahKey} from '../../src/model/quran';
import {wordsIn} from '../standins/script';
import {aRecitation, storeSessions} from '../standins/sessions';
import {hasRecordings, NO_RECORDINGS, recording} from '../support/recordings';
import {expect, test} from './support';

test.skip(!hasRecordings, NO_RECORDINGS);

/** What each sound that has played to its end held, at the models' rate and with a second of silence on either side. */
function eavesdrop(page: Page) {
  return page.evaluateHandle(rate => {
    const played: Float32Array[] = [];
    const {start} = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (when, from, seconds) {
      const copy = new OfflineAudioContext(1, (seconds! + 2) * rate, rate);
      const source = new AudioBufferSourceNode(copy, {buffer: this.buffer});
      source.connect(copy.destination);
      start.call(source, 1, from, seconds);
      this.addEventListener('ended', async () =>
        played.push((await copy.startRendering()).getChannelData(0)),
      );
      start.call(this, when, from, seconds);
    };
    return played;
  }, SAMPLE_RATE);
}

test('"How it is read" plays that word, or its ayah, from a pack of real recordings', async ({
  app,
  page,
}, {outputDir}) => {
  const [folder, target] = [join(outputDir, 'voice'), join(outputDir, 'pack')];
  mkdirSync(folder, {recursive: true});
  copyFileSync(
    recording('alafasy', '001005.opus'),
    join(folder, '001005.opus'),
  );
  await packReciter({
    folder,
    target,
    mostBytes: MOST_PACK_BYTES,
    listen,
    onProgress() {},
    onRejected() {},
  });
  await page.route(/\/001\d*\.(json|opus)$/, route =>
    route.fulfill({path: join(target, basename(route.request().url()))}),
  );
  await app.open({
    seed: documents =>
      storeSessions(documents, [aRecitation('r', '1:5-6', [1, 5])]),
  });
  const played = await eavesdrop(page);
  async function soundOf(button: string) {
    await app.press(button);
    await page.waitForFunction(all => all.length > 0, played, {polling: 200});
    return played.evaluate(all => all.pop()!);
  }
  await app.tab('Record');
  await app.press('Go over your mistakes');

  const [frames] = await hearClips(
    [await soundOf('How it is read')],
    'listener',
  );
  const isSaid = wordsIn('1:5').map(word => {
    const retry = new WordRetry(word, 'normal');
    retry.hear(frames);
    return retry.finish()?.status === 'green';
  });
  expect(isSaid).toEqual([false, true, false, false]);
  expect(
    await listen(parseAyahKey('1:5'), await soundOf('Whole ayah')),
  ).toHaveProperty('words.length', 4);

  await app.press('Next');
  await expect(page.getByRole('button', {name: /How it is read/})).toHaveText(
    /no recording of this ayah/,
  );
});
