import type {Locator} from '@playwright/test';
import {Script, wordsIn} from '../standins/script';
import {shownPage, wordOn} from './mushafPage';
import {holdToStop, startListening, status} from './prayerScreens';
import {expect, test} from './support';

test('in landscape the current line stays in view through 2:282', async ({
  app,
  page,
}) => {
  await app.open();
  await startListening(app);
  await app.rotate();
  const words = wordsIn('2:282').slice(0, -1);
  for (let at = 0; at < words.length; at += 9) {
    const last = words[Math.min(at + 8, words.length - 1)];
    await app.say(new Script().words(words[at], last).pause(0.5));
    await expect(wordOn(page, last, 'green')).toBeInViewport({ratio: 0.6});
    await expect(wordOn(page, last + 1)).toBeInViewport({ratio: 0.6});
  }
});

test('the prompt is twice the page’s size however the phone lies, and covers neither Stop nor the word that is due', async ({
  app,
  page,
}) => {
  const due = wordsIn('33:35')[1];
  const prompt = page.getByTestId('prompt');
  const sizeOf = (text: Locator) =>
    text.evaluate(node => parseFloat(getComputedStyle(node).fontSize));
  await app.open();
  await startListening(app);
  await app.say(
    new Script()
      .recite('33:34')
      .words(due - 1, due)
      .pause(4),
  );
  for (let turns = 0; turns < 2; turns++) {
    await expect(async () => {
      const word = wordOn(page, due + 1);
      const ink = await prompt.evaluate(node => {
        const range = new Range();
        range.selectNodeContents(node);
        return range.getBoundingClientRect();
      });
      const stop = await page.getByLabel('Hold to stop').boundingBox();
      const {y, height} = (await word.boundingBox())!;
      expect(await sizeOf(prompt)).toBeGreaterThanOrEqual(
        2 * (await sizeOf(word)),
      );
      expect(ink.width).toBeGreaterThan(0.7 * page.viewportSize()!.width);
      expect(ink.left).toBeGreaterThan(0);
      expect(ink.right).toBeLessThan(stop!.x);
      expect(y + height).toBeLessThan(ink.top);
    }).toPass({timeout: 15_000});
    await app.rotate();
  }
});

test('a brush of the sleeve doesn’t stop it, nor does a notification or an alarm, and the screen is awake only meanwhile', async ({
  app,
  page,
}) => {
  await app.open();
  await startListening(app);
  await app.say(new Script().recite('55:13'));
  await expect(page.getByTestId('shared')).toBeVisible();
  await app.say(new Script().recite('55:14'));
  await app.press('Hold to stop');

  await page.evaluate(() => window.rehearsal.phone.tapNotification('any'));
  await app.set({microphone: 'busy'});
  await expect(page.getByText('The microphone is in use')).toBeVisible();
  expect(await app.system()).toMatchObject({awake: true});
  await app.set({microphone: 'still'});
  await app.say(new Script().recite('55:15-17'));
  await expect(status(page)).toContainText('Following');

  await holdToStop(app);
  await expect(page.getByRole('listitem')).toHaveText([/Ar-Rahman 13–17/]);
  expect(await app.microphoneIsOpen()).toBe(false);
  expect(await app.system()).toMatchObject({awake: false});
});

test('a killed app recovers the prayer, and a keyboard stops the next with one press', async ({
  app,
  page,
}) => {
  await app.open();
  await startListening(app);
  await app.say(new Script().recite('67:1-2'));
  await app.relaunch();
  await app.tab('Prayer');
  await app.press(/Al-Mulk 1–2/);
  await expect(
    page.getByText('It is saved up to the last ayah heard'),
  ).toBeVisible();

  await app.press('Done');
  await startListening(app);
  await app.say(new Script().noise(2));
  await page.getByRole('button', {name: 'Hold to stop'}).press('Enter');
  await expect(page.getByText('Next time, lay the phone nearer')).toBeVisible();
});

test('a denied microphone gets a banner with the way to the settings, and browsing still works', async ({
  app,
  page,
}) => {
  await app.open({microphone: 'denied'});
  await startListening(app);
  await expect(
    page.getByRole('alert').getByRole('button', {name: 'Open settings'}),
  ).toBeVisible();
  await app.press('Close');
  await app.tab('Mushaf');
  await expect(shownPage(page, 1)).toBeVisible();
});
