import {
  ayahRecordings,
  hasRecordings,
  NO_RECORDINGS,
} from '../support/recordings';
import {chosen, engineIsReady} from './reciteScreens';
import {expect, test, type Launch, type Masma} from './support';

/** Opens the rehearsal page, and gives the phone in it, on the Prayer tab. */
async function rehearse(app: Masma, launch: Launch = {}) {
  await app.install(launch);
  await app.page.goto('/');
  await app.page.getByRole('radio', {name: 'Fastest'}).check();
  const phone = app.page.frameLocator('iframe');
  await phone.getByRole('tab', {name: 'Prayer'}).click();
  return phone;
}

test('a scripted prayer is followed on a computer without a microphone', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotFoundError'));
  });
  const phone = await rehearse(app, {microphone: 'browser'});
  await phone.getByRole('button', {name: 'Start listening'}).click();
  await expect(phone.getByRole('alert')).toContainText('microphone');

  await app.press(/Scripted imam: two rak'ahs/);
  await expect(page.getByText('The app is listening')).toBeVisible({
    timeout: 60_000,
  });
  await phone.getByRole('button', {name: 'Hold to stop'}).hover();
  await page.mouse.down();

  await expect(phone.getByRole('listitem')).toHaveText([
    /Al-Mulk 1–4.*Skipped Al-Mulk 3/s,
    /Al-Mulk 5–7/,
  ]);
});

test('a scripted student keeps his score when the real models are loaded', async ({
  app,
}) => {
  const phone = await rehearse(app, {
    recogniser: 'real',
    checker: 'real',
    backend: 'standin',
    network: 'wifi',
    microphone: 'quiet',
    seed: chosen('112:1-4'),
  });
  await engineIsReady(app);
  await app.press(/Scripted student/);
  await phone.getByRole('tab', {name: 'Recite'}).click();
  await phone.getByRole('button', {name: 'Start reciting'}).click();

  await expect(phone.getByText('Checked twice')).toBeVisible({timeout: 60_000});
  await expect(phone.getByRole('progressbar')).toHaveText('93%');
});

test("a file that isn't audio is named", async ({app, page}) => {
  await rehearse(app);
  await page.getByLabel('Recordings from disk').setInputFiles({
    name: '<b>notes.mp3',
    mimeType: 'audio/mpeg',
    buffer: Buffer.from('Not audio'),
  });
  await expect(page.getByRole('alert')).toContainText(
    "<b>notes.mp3 isn't audio",
  );
});

test('the real model follows recordings from disk, in name order', async ({
  app,
  page,
}) => {
  test.skip(!hasRecordings, NO_RECORDINGS);
  const phone = await rehearse(app, {recogniser: 'real'});
  await page
    .getByLabel('Recordings from disk')
    .setInputFiles(ayahRecordings('shuraim', 67, 1, 3).reverse());
  await phone.getByRole('button', {name: 'Start listening'}).click();

  await expect(phone.getByRole('heading', {name: /Al-Mulk [34]/})).toBeVisible({
    timeout: 60_000,
  });
  await expect
    .poll(() => phone.getByTestId(/^word:\d+:green/).count())
    .toBeGreaterThan(33);
  await expect(phone.getByTestId(/^word:\d+:red/)).toHaveCount(0);
});

test("the browser's files keep the port's promises, over a restart", async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    const {files} = window.rehearsal.ports;
    return Promise.all(
      ['a', 'bc'].map(text =>
        files.append('one/whole', new TextEncoder().encode(text)),
      ),
    );
  });
  await app.relaunch();

  const seen = await page.evaluate(async () => {
    const {files} = window.rehearsal.ports;
    await files.remove('none/missing');
    return {
      lists: [await files.list('one'), await files.list('none')],
      sizes: [await files.size('one/whole'), await files.size('one/none')],
      end: new TextDecoder().decode(await files.read('one/whole', 1, 10)),
      hash: await files.sha256('one/whole'),
    };
  });
  expect(seen).toEqual({
    lists: [['whole'], []],
    sizes: [3, null],
    end: 'bc',
    hash: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  });
});
