import {firstAyahWithSlip} from '../../standins/ikhlas';
import {chosen, expectWords, score, startReciting} from '../reciteScreens';
import {expect, test} from '../support';

test('12. A mistake, a hint, a skip and the certificate make no sound and no vibration', async ({
  app,
  page,
}) => {
  const noises: string[] = [];
  await page.exposeFunction('onNoise', (name: string) => noises.push(name));
  await page.addInitScript(() => {
    const outlets: [object, string][] = [
      [Navigator.prototype, 'vibrate'],
      [HTMLMediaElement.prototype, 'play'],
      [AudioScheduledSourceNode.prototype, 'start'],
      [AudioBufferSourceNode.prototype, 'start'],
      [SpeechSynthesis.prototype, 'speak'],
    ];
    for (const [outlet, method] of outlets) {
      Object.assign(outlet, {[method]: () => (window as any).onNoise(method)});
    }
  });
  await app.open({seed: chosen('112:1-4')});
  await startReciting(app);

  await app.say(firstAyahWithSlip().pause(5));
  await expectWords(page, '112:1-2').toBe('GGRGA.');
  expect(await app.microphoneIsOpen()).toBe(true);
  await app.press('Skip');
  await app.press('End');
  await expect(score(page)).toHaveText('60%');
  expect(noises).toEqual([]);

  // The watch itself works.
  await page.evaluate(() => navigator.vibrate(1));
  expect(noises).toEqual(['vibrate']);
});
