import {FRAME_SAMPLES} from '../../src/model/audio/frame';
import {ayahId, ayahText} from '../../src/model/quran';
import {Script} from '../standins/script';
import {expect, test} from './backend';
import {holdToStop, startListening} from './prayerScreens';
import {chosen, engineIsReady, startReciting} from './reciteScreens';
import type {Masma} from './support';

function aRakah(script: Script, passage: string) {
  script
    .say('takbir')
    .pause(1)
    .recite('1:2-7')
    .pause(1)
    .recite(passage)
    .pause(1);
  return script.say('takbir').pause(1).say('tasmi').pause(1);
}

async function follow(app: Masma, script: Script) {
  await startListening(app);
  await app.say(script);
  await holdToStop(app);
  await app.press('Back');
}

test('a prayer is sent with consent, and can be taken back', async ({
  app,
  page,
  backend,
}) => {
  const script = aRakah(new Script(), '112:1-4');
  await app.open({
    consent: 'unasked',
    sampled: true,
    backend: 'real',
    network: 'offline',
  });
  await app.press('I agree');
  await follow(app, script);
  await app.relaunch();
  await app.press('Settings');
  await expect(page.getByText('1 waiting')).toBeVisible();
  expect(backend.requests).toEqual([]);

  await app.set({network: 'wifi'});
  await expect(page.getByText('1 sent')).toBeVisible();
  const [upload] = await backend.site.uploads();
  expect(upload).toMatchObject({
    install_id: JSON.parse((await app.stored()).consent).data.installId,
    recognised_text: expect.stringContaining(ayahText(ayahId(112, 4))),
    passages: [
      {surah: 1, fromAyah: 2, toAyah: 7},
      {surah: 112, fromAyah: 1, toAyah: 4},
    ],
  });
  expect(upload.audio.length).toBeGreaterThanOrEqual(
    script.frames.length * FRAME_SAMPLES * 2,
  );

  await page.getByRole('switch', {name: 'Share my recordings'}).click();
  await backend.server.kill();
  await app.press(/Delete my sent recordings/);
  await app.press('Delete');
  await expect(page.getByRole('alert')).toContainText(
    'Your recordings weren’t deleted',
  );

  backend.server = await backend.site.start();
  await page
    .getByRole('alert')
    .getByRole('button', {name: 'Try again'})
    .click();
  await expect(
    page.getByText('The server holds nothing from this phone'),
  ).toBeVisible();
  expect([await backend.site.uploads(), backend.site.files()]).toEqual([
    [],
    [],
  ]);
});

test('after "No, thanks", a prayer and a checked recitation make no request but the engine\'s', async ({
  app,
  page,
  backend,
}) => {
  backend.serveRealEngine();
  await app.open({
    consent: 'unasked',
    sampled: true,
    backend: 'real',
    checker: 'real',
    network: 'wifi',
    seed: chosen('112:1-4'),
  });
  await app.press('No, thanks');
  await follow(
    app,
    aRakah(aRakah(new Script(), '112:1-4'), '108:1-3').say('salam'),
  );
  expect(
    await page.evaluate(() => window.rehearsal.ports.files.list('recordings')),
  ).toEqual([]);

  await engineIsReady(app);
  await startReciting(app);
  await app.say(new Script().pause(1).recite('112:1-4').pause(2));
  await page.getByText('Checked twice').waitFor();
  expect([...new Set(backend.requests)]).toEqual([
    'GET /api/engine',
    expect.stringMatching(/^GET \/api\/engine\/[0-9a-f]{64}$/),
  ]);
  expect(await app.stored()).not.toHaveProperty('uploads');
});

test('the engine downloads on Wi-Fi with its progress in Settings, and resumes', async ({
  app,
  page,
  backend,
}) => {
  let pieces = 0;
  // The third piece never arrives.
  await page.route(
    '**/api/engine/*',
    route => ++pieces !== 3 && route.fallback(),
  );
  await app.open({backend: 'real', network: 'cellular'});
  await app.press('Settings');
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  expect(backend.requests).toEqual([]);

  await app.set({network: 'wifi'});
  await expect(
    page.getByRole('progressbar', {name: 'Engine download'}),
  ).toHaveText('52%');
  await expect.poll(() => pieces).toBe(3);
  expect(await app.accessibilityFaults()).toEqual([]);
  await app.set({network: 'cellular'});
  await expect(page.getByText('Waiting for Wi-Fi')).toBeVisible();
  await app.set({network: 'wifi'});
  await expect(page.getByText('Ready', {exact: true})).toBeVisible();
  expect(pieces).toBe(5);

  await app.set({network: 'offline'});
  await app.relaunch();
  await app.press('Settings');
  await expect(page.getByText('Ready', {exact: true})).toBeVisible();
});

test('agreeing in Settings says what is sent, and a withdrawal covers the child', async ({
  app,
  page,
}) => {
  const share = page.getByRole('switch', {name: 'Share my recordings'});
  const child = page.getByRole('switch', {name: 'Share my child’s sessions'});
  await app.open();
  await app.press('Settings');
  await expect(child).toBeDisabled();
  await share.click();
  await expect(page.getByText('holds other people’s voices')).toBeVisible();
  await app.press('I agree');
  await expect(share).toContainText('This one wasn’t');
  await child.click();
  await expect(child).toBeChecked();
  await share.click();
  await expect(child).not.toBeChecked();
});

test("without a backend, Settings says that sharing and the engine aren't set up", async ({
  app,
  page,
}) => {
  await app.open({backend: 'none', network: 'wifi'});
  await app.press('Settings');
  await expect(page.getByText('Sharing isn’t set up')).toBeVisible();
  await expect(page.getByText('The engine isn’t set up')).toBeVisible();
});
