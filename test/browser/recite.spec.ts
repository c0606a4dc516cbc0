import {wordAt} from '../model/memorisation/student';
import {ikhlasWithSlip, SLIP, WRONG} from '../standins/ikhlas';
import {Script} from '../standins/script';
import {aRecitation, hoursAgo, storeSessions} from '../standins/sessions';
import {shownPage, wordOn} from './mushafPage';
import {
  chosen,
  engineIsReady,
  expectWords,
  findings,
  score,
  startReciting,
  tapWord,
} from './reciteScreens';
import {expect, test} from './support';

test("the setup can't hold an invalid range, and is remembered", async ({
  app,
  page,
}) => {
  const from = page.getByRole('textbox', {name: 'From ayah'});
  const to = page.getByRole('textbox', {name: 'To ayah'});
  const start = page.getByRole('button', {name: 'Start reciting'});
  const child = page.getByRole('switch', {name: 'A child is reciting'});
  await app.open({seed: chosen('67:1-5')});
  await app.tab('Recite');
  await from.fill('١٢');
  await expect(to).toHaveValue('12');
  await to.fill(' 14');
  await expect(page.getByText('pages 562–563')).toBeVisible();
  await page.getByRole('radio', {name: 'Strict'}).click();
  await child.click();

  for (const typed of ['11', '31', '', '2.5']) {
    await to.fill(typed);
    await expect(page.getByRole('alert')).toHaveText(/from 12 to 30/);
    await expect(start).toBeDisabled();
  }

  await app.relaunch();
  await app.tab('Recite');
  await expect(child).toBeChecked();
  await start.click();
  await expect(page.getByRole('heading')).toHaveText('Al-Mulk 12–14');
  await expect(page.getByText('Strict · page 562')).toBeVisible();
});

test('a range is chosen by the page', async ({app, page}) => {
  await app.open({settings: {lastPage: 562}});
  await app.tab('Recite');
  await app.press('Mushaf page 562');
  await app.press('Next passage');
  await app.press('Start reciting');
  await expect(page.getByRole('heading')).toHaveText('Al-Mulk 13–26');
});

test('a recitation turns the page, and survives a kill', async ({
  app,
  page,
}) => {
  await app.open({seed: chosen('67:12-20')});
  await startReciting(app);
  await app.say(new Script().pause(1).recite('67:12-13'));
  await expect(shownPage(page, 563)).toBeVisible();
  await expectWords(page, '67:14').toMatch(/^\.+$/);

  await app.relaunch();
  await app.tab('Record');
  await app.press(/Al-Mulk 12–20/);
  await expect(page.getByText('The app was closed')).toBeVisible();
  await expect(page.getByText('You reached Al-Mulk 13')).toBeVisible();
  await expectWords(page, '67:12-13').toMatch(/^G+$/);
});

test('without a score the certificate names the cause, and Back loses nothing', async ({
  app,
  page,
}) => {
  await app.open({seed: chosen('67:1-5')});
  await startReciting(app);
  await app.say(new Script().pause(1));
  await app.press('End');
  await expect(page.getByText('before a word was heard')).toBeVisible();

  await app.press('Recite again');
  await app.say(new Script().pause(1).recite('97:1-3'));
  await expect(page.getByText(/This sounds like Al-Qadr/)).toBeVisible();
  await app.press('End');
  await expect(page.getByText(/seem to have recited Al-Qadr/)).toBeVisible();
  await expect(score(page)).toBeHidden();

  await app.press('Recite again');
  await app.say(new Script().pause(1).recite('67:1'));
  await app.press('Back');
  await expect(score(page)).toHaveText('100%');
  expect(await app.microphoneIsOpen()).toBe(false);
});

test('a tapped mistake is reviewed, and put right by saying it again', async ({
  app,
  page,
}) => {
  await app.open({seed: chosen('112:1-4')});
  await startReciting(app);
  await app.say(ikhlasWithSlip());
  await expect(score(page)).toHaveText('93%');
  await tapWord(page, SLIP);
  await expect(page.getByRole('heading')).toHaveText('Al-Ikhlas 1, word 3');
  await expect(page.getByTestId('heard')).toContainText('حِيم');
  expect(await app.microphoneIsOpen()).toBe(false);

  await app.press('Say it again slowly');
  await app.say(new Script().pause(1).sounds(WRONG).pause(2));
  await expect(page.getByRole('alert')).toContainText('Not yet');

  await app.press('Say it again slowly');
  await expect(page.getByText('Say the word now')).toBeVisible();
  await app.press('Back');
  await expect.poll(() => app.microphoneIsOpen()).toBe(false);

  await app.press('Go over 1 mistake');
  await app.press('Say it again slowly');
  await app.say(new Script().pause(1).words(SLIP, SLIP).pause(2));
  await expect(findings(page)).toContainText('You said it again');
  expect(await app.microphoneIsOpen()).toBe(false);
  await app.press('Done');
  await expect(score(page)).toHaveText('100%');
  await expect(page.getByText('1 word put right')).toBeVisible();
});

test('the most repeated mistake leads the combined review, once, with its count', async ({
  app,
  page,
}) => {
  const sessions = [[5], [1, 5], [5]].map((missed, i) =>
    aRecitation(`r${i}`, '112:1-4', missed, {startedAt: hoursAgo(3 - i)}),
  );
  await page.route('/112.json', route => route.fulfill({status: 404}));
  await app.open({seed: documents => storeSessions(documents, sessions)});
  await app.tab('Record');
  await app.press('Go over your mistakes');
  await expect(page.getByRole('heading')).toHaveText('Al-Ikhlas 2, word 2');
  await expect(page.getByText('A mistake in 3 recitations')).toBeVisible();
  await expect(page.getByRole('button', {name: /How it is read/})).toHaveText(
    /no recording of this ayah/,
  );
  await app.press('Next');
  await expect(page.getByRole('heading')).toHaveText('Al-Ikhlas 1, word 2');
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('"How it is read" plays the word or its ayah, and never into the microphone', async ({
  app,
  page,
}) => {
  await app.open({
    seed: documents =>
      storeSessions(documents, [aRecitation('r', '112:2', [1])]),
  });
  const calls = await page.evaluateHandle(() => {
    const made: unknown[] = [];
    const words = [
      [0.2, 1],
      [1, 2.4],
    ];
    let end = () => {};
    Object.assign(window.rehearsal.ports.player, {
      readText: async () =>
        JSON.stringify({version: 1, ayahs: {2: {whole: [0.2, 2.4], words}}}),
      play(...clip: unknown[]) {
        made.push(clip);
        return new Promise<void>(resolve => (end = resolve));
      },
      stop: () => end(),
    });
    return made;
  });
  await app.tab('Record');
  await app.press('Go over your mistakes');
  await app.press('How it is read');
  await app.press('Stop');
  await app.press('Whole ayah');
  await app.press('Say it again slowly');
  await expect(page.getByRole('button', {name: 'Whole ayah'})).toBeDisabled();
  expect(await calls.jsonValue()).toEqual([
    ['112002.opus', 1, 2.4],
    ['112002.opus', 0.2, 2.4],
  ]);
});

test('a long session waits for the charger through a restart, and its notification opens the certificate', async ({
  app,
  page,
}) => {
  const long = aRecitation('long', '2:1-286', [3], {
    state: 'checking',
    seconds: 7200,
  });
  await app.open({
    network: 'wifi',
    seed: documents => storeSessions(documents, [long]),
  });
  await engineIsReady(app);
  await page.evaluate(() =>
    window.rehearsal.ports.files.append(
      'recordings/long.pcm',
      new Uint8Array(64_000),
    ),
  );
  await app.relaunch();
  await app.tab('Record');
  await app.press(/Al-Baqarah 1–286/);
  await expect(page.getByRole('status')).toContainText('phone charges');
  await expect(wordOn(page, wordAt('2:2:3'), 'red')).toBeAttached();
  await expect(shownPage(page, 20)).toHaveCount(0);
  await app.press('Back');

  await app.set({charging: true, foreground: false});
  await expect
    .poll(async () => (await app.system()).notifications)
    .toMatchObject([{notice: {title: 'Certificate check complete'}}]);
  await page.evaluate(() => window.rehearsal.phone.tapNotification('long'));
  await expect(page.getByRole('status')).toContainText('Checked twice');
});
