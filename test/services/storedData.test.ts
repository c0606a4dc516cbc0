import {gunzipSync} from 'node:zlib';
import {startServices} from '../../src/services/createServices';
import unfinished from '../fixtures/app-1.0.0-unfinished.json';
import stored from '../fixtures/app-1.0.0.json';
import {createFakePorts} from '../standins/ports';
import {segment} from '../standins/sessions';
import {launch} from './reciting';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function phoneWith(values: object) {
  const ports = createFakePorts();
  ports.device.network.set('offline');
  for (const [key, value] of Object.entries(values)) {
    ports.storage.items.set(key, JSON.stringify(value));
  }
  return ports;
}

test('everything that release 1.0.0 stored opens, a prayer cut short by a kill included', async () => {
  const ports = phoneWith(stored.storage);
  for (const [path, hex] of Object.entries(stored.files)) {
    await ports.files.append(path, Buffer.from(hex, 'hex'));
  }
  const app = await startServices(ports);
  await app.prayer.recover();

  const [recovered, prayer, recitation] = await Promise.all(
    app.records.store
      .getState()
      .entries.map(({kind, id}) => app.records.get(kind, id)),
  );
  expect(recovered).toMatchObject({
    recovered: true,
    rakahs: [{segments: [segment('67:6-7')]}],
  });
  expect(prayer).toMatchObject({
    rakahs: [
      {
        fatihaComplete: true,
        segments: [segment('67:1-5')],
        slips: [{at: {surah: 67, ayah: 4}, returned: true}],
      },
    ],
    khatmaUpdate: {from: {surah: 67, ayah: 1}, to: {surah: 67, ayah: 6}},
  });
  expect(recitation).toMatchObject({
    score: 25,
    results: [
      {status: 'green', tajweedNotes: [{rule: 'tafkhim'}]},
      {status: 'amber'},
      {status: 'red', reason: {code: 'missed'}},
      {status: 'red', reason: {code: 'wrongLetter'}},
    ],
  });
  expect([...(await app.recordings.read(recitation!.id, 0, 9))]).toEqual(
    [0, 1, -1].map(sample => expect.closeTo(sample)),
  );

  expect(app.khatmas.store.getState().tarawih).toMatchObject({
    locked: true,
    nextSurah: 67,
    nextAyah: 8,
  });
  expect(app.settings.store.getState()).toMatchObject({
    language: 'ar',
    theme: 'dark',
    lastPage: 293,
  });
  expect(app.recitation.setup.getState()).toMatchObject({
    surah: 112,
    strictness: 'strict',
  });
  expect(app.consent.store.getState()).toMatchObject(
    stored.storage.consent.data,
  );
  expect(app.sharing.store.getState().jobs).toHaveLength(3);
  expect(await app.engine.locate()).not.toBeNull();
  expect(app.documents.store.getState().unreadable).toEqual({});
});

test('a recitation and a check that release 1.0.0 left unfinished are finished', async () => {
  const ports = phoneWith(unfinished.storage);
  for (const [path, base64] of Object.entries(unfinished.gzippedFiles)) {
    await ports.files.append(path, gunzipSync(Buffer.from(base64, 'base64')));
  }
  // So only the frames on the disk can clear the first pass's red word.
  ports.checker.broken = true;
  const app = await launch(ports);

  const ids = (await app.listed()).map(({id}) => id);
  expect(await Promise.all(ids.map(app.stored))).toMatchObject([
    {surah: 103, state: 'final', recovered: true, score: 100},
    {surah: 112, state: 'final', checked: true, score: 100},
  ]);
});
