import {mainPassage} from '../../src/model/records/passages';
import {createRecordings, recordingPath} from '../../src/services/recording';
import {createRecords} from '../../src/services/records';
import {SHEET_ENTRIES} from '../../src/services/records/Catalogue';
import {createDocuments} from '../../src/services/storage';
import {settle} from '../standins/microphone';
import {afterKill, createFakePorts} from '../standins/ports';
import {wordsIn} from '../standins/script';
import {
  aPrayer,
  aRecitation,
  hoursAgo,
  manySessions,
  segment,
  storeSessions,
} from '../standins/sessions';

function build(ports = createFakePorts()) {
  const documents = createDocuments(ports.storage);
  const records = createRecords({
    documents,
    recordings: createRecordings(ports.files),
  });
  const listed = () => records.store.getState().entries.map(entry => entry.id);
  const addAudio = (id: string) =>
    ports.files.append(recordingPath(id), new Uint8Array(4));
  return {...ports, documents, records, listed, addAudio};
}

async function launch(ports = createFakePorts()) {
  const app = build(ports);
  await app.records.entries('prayer');
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('each session has one key, and both kinds are listed newest first', async () => {
  const app = await launch();
  const prayer = aPrayer('p', ['67:1-5'], {startedAt: hoursAgo(2)});
  await app.records.save(
    aRecitation('new', '112:1-4', [], {startedAt: hoursAgo(1)}),
  );
  await app.records.save(
    aRecitation('old', '113:1-5', [], {startedAt: hoursAgo(3)}),
  );
  await app.records.save(prayer);
  expect(app.listed()).toEqual(['new', 'p', 'old']);
  expect([...app.storage.items.keys()].sort()).toEqual([
    'catalogue/0',
    'prayer/p',
    'recitation/new',
    'recitation/old',
  ]);

  const next = await launch(afterKill(app));
  expect(next.listed()).toEqual(['new', 'p', 'old']);
  expect(await next.records.get('prayer', 'p')).toEqual(prayer);
});

test('a night is named by its longest passage, not by isha or witr', () => {
  const {rakahs} = aPrayer('p', [
    '93:1-11',
    '4:24-30',
    '4:32-40',
    '112:1-4 113:1-5',
  ]);
  expect(mainPassage(rakahs)).toEqual({passage: segment('4:24-40')});
});

test('a passage runs on across surahs', () => {
  const {rakahs} = aPrayer('p', ['7:204-206 8:1-2', '8:3-6', '94:1-8']);
  expect(mainPassage(rakahs)).toEqual({
    passage: segment('7:204-206'),
    until: {surah: 8, ayah: 6},
  });
});

test('launch waits for the newest entries only, and mistakes are listed without opening a session', async () => {
  const ports = createFakePorts();
  await storeSessions(createDocuments(ports.storage), [
    ...manySessions(399),
    aRecitation('last', '112:1-4', [2]),
  ]);
  const getItem = jest.spyOn(ports.storage, 'getItem');
  const app = build(ports);
  await app.records.load();
  expect(app.listed()).toHaveLength(SHEET_ENTRIES);
  expect(app.listed()[0]).toBe('last');

  const recitations = await app.records.entries('recitation');
  expect(recitations).toHaveLength(200);
  expect(recitations[0].mistakes).toEqual([wordsIn('112:1')[2]]);
  expect(
    getItem.mock.calls.filter(([key]) => !key.startsWith('catalogue/')),
  ).toEqual([]);
});

test('a live session is unlisted, is handed back after a kill, and finishes once', async () => {
  const app = await launch();
  const live = aRecitation('r', '112:1-4', [], {state: 'live'});
  await app.records.save(live);
  expect(app.listed()).toEqual([]);
  expect(await app.records.interrupted('recitation')).toEqual([]);

  const {records, listed} = await launch(afterKill(app));
  const finished = jest.fn();
  records.onFinished(finished);
  expect(await records.interrupted('prayer')).toEqual([]);
  expect(await records.interrupted('recitation')).toEqual([live]);
  await records.save({...live, state: 'checking'});
  await records.save({...live, state: 'final'});
  expect(finished).toHaveBeenCalledTimes(1);
  expect(listed()).toEqual(['r']);
  expect(await records.interrupted('recitation')).toEqual([]);
});

test('two updates at once both hold, and a watcher sees the result', async () => {
  const {records} = await launch();
  await records.save(aPrayer('p', ['67:1']));
  const show = jest.fn();
  records.watch('prayer', 'p', show);
  await Promise.all([
    records.update('prayer', 'p', prayer => ({...prayer, uploaded: true})),
    records.update('prayer', 'p', prayer => ({...prayer, recovered: true})),
  ]);
  const stored = await records.get('prayer', 'p');
  expect(stored).toMatchObject({uploaded: true, recovered: true});
  expect(show).toHaveBeenLastCalledWith(stored);
});

describe('deleting', () => {
  test('removes the results and the audio, after the hooks, even a failing one', async () => {
    const app = await launch();
    await app.records.save(aRecitation('r', '112:1-4'));
    await app.addAudio('r');
    const filesAtHook: number[] = [];
    app.records.onDeleted(() => Promise.reject(new Error('offline')));
    app.records.onDeleted(() =>
      settle().then(() => filesAtHook.push(app.files.pieces.size)),
    );
    await app.records.delete('recitation', 'r');
    expect(filesAtHook).toEqual([1]);
    expect([
      app.listed(),
      app.storage.items.size,
      app.files.pieces.size,
    ]).toEqual([[], 0, 0]);
  });

  test('wins against a save that is under way or comes later', async () => {
    const app = await launch();
    const session = aRecitation('r', '112:1-4');
    await Promise.all([
      app.records.save(session),
      app.records.delete('recitation', 'r'),
    ]);
    await app.records.save(session);
    expect(
      await app.records.update('recitation', 'r', same => same),
    ).toBeNull();
    expect([app.listed(), app.storage.items.size]).toEqual([[], 0]);
  });

  test('works on a full disk', async () => {
    const app = await launch();
    await app.records.save(aPrayer('a', ['67:1']));
    await app.records.save(aPrayer('b', ['67:2']));
    await app.addAudio('a');
    app.storage.fault = app.files.fault = 'full';
    await app.records.delete('prayer', 'a');
    expect(app.files.pieces.size).toBe(0);
    expect((await launch(afterKill(app))).listed()).toEqual(['b']);
  });
});

test('a kill after any write loses no stored session, lists no removed one, and orphans no audio', async () => {
  const app = await launch();
  const kills: ReturnType<typeof afterKill>[] = [];
  for (const method of ['setItem', 'removeItem'] as const) {
    const real = app.storage[method].bind(app.storage);
    app.storage[method] = async (key: string, value = '') => {
      await real(key, value);
      kills.push(afterKill(app));
    };
  }
  for (const id of ['a', 'b']) {
    await app.addAudio(id);
    for (const state of ['checking', 'final'] as const) {
      await app.records.save(aRecitation(id, '112:1-4', [], {state}));
    }
  }
  await app.records.delete('recitation', 'a');

  expect(kills).toHaveLength(10);
  for (const ports of kills) {
    const {records, storage, files} = await launch(ports);
    const stored = ['a', 'b'].filter(id =>
      storage.items.has(`recitation/${id}`),
    );
    const entries = await records.entries('recitation');
    expect(entries.map(entry => entry.id).sort()).toEqual(stored);
    expect([...files.pieces.keys()]).toEqual(stored.map(recordingPath));
    for (const {id, checking} of entries) {
      expect(checking).toBe(
        (await records.get('recitation', id))?.state === 'checking',
      );
    }
  }
});

test.each([
  ['damaged', (text: string) => text.slice(0, 40)],
  ['damaged', (text: string) => text.replace('"toAyah":5', '"toAyah":31')],
  ['newer', (text: string) => text.replace('"version":1', '"version":99')],
])(
  'a %s session is kept with its audio and reported, and the others open',
  async (fault, spoil) => {
    const app = await launch();
    await app.records.save(aPrayer('bad', ['67:1-5']));
    await app.records.save(aPrayer('good', ['68:1-5']));
    await app.addAudio('bad');
    const spoilt = spoil(app.storage.items.get('prayer/bad')!);
    app.storage.items.set('prayer/bad', spoilt);

    const {records, documents, storage, files} = await launch(afterKill(app));
    expect(await records.get('prayer', 'bad')).toBeNull();
    expect(await records.get('prayer', 'good')).toMatchObject({id: 'good'});
    expect(documents.store.getState().unreadable).toEqual({
      'prayer/bad': fault,
    });
    expect([storage.items.get('prayer/bad'), files.pieces.size]).toEqual([
      spoilt,
      1,
    ]);
  },
);

test('a damaged catalogue is made again from the sessions, without a word', async () => {
  const ports = createFakePorts();
  await storeSessions(createDocuments(ports.storage), manySessions(100));
  const before = (await launch(ports)).listed();
  ports.storage.items.set('catalogue/1', '{');
  const app = await launch(ports);
  expect(app.listed()).toEqual(before);
  expect(app.documents.store.getState().unreadable).toEqual({});
  expect((await launch(afterKill(app))).listed()).toEqual(before);
});

test('when the storage can’t be listed, no audio is swept, and a later try opens it', async () => {
  const first = await launch();
  await first.records.save(aPrayer('p', ['67:1']));
  await first.addAudio('p');
  const app = build(afterKill(first));
  app.storage.fault = 'broken';
  await app.records.load();
  expect(app.records.store.getState().status).toBe('failed');

  await app.addAudio('running');
  app.storage.fault = null;
  await app.records.load();
  expect(app.listed()).toEqual(['p']);
  expect(app.files.pieces.size).toBe(2);
});
