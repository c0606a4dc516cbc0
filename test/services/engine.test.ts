import {randomBytes} from 'node:crypto';
import {createEngine} from '../../src/services/engine/engine';
import {enginePath, PIECE_BYTES} from '../../src/services/engine/engineFiles';
import {createListening} from '../../src/services/listening';
import {createDocuments} from '../../src/services/storage';
import {settle} from '../standins/microphone';
import {afterKill, createFakePorts, type FakePorts} from '../standins/ports';

const anEngine = () => new Uint8Array(randomBytes(3 * PIECE_BYTES + 100));
const FILE = anEngine();

async function launch(
  prepare: (ports: FakePorts) => unknown = () => {},
  ports = createFakePorts(),
) {
  const source = ports.backend.engine;
  const path = enginePath(await source.publish(FILE));
  await prepare(ports);
  const listening = createListening(ports);
  const engine = createEngine({
    ...ports,
    listening,
    documents: createDocuments(ports.storage),
    source,
  });
  await engine.load();
  await settle();

  /** Answers so many of the held calls. */
  async function step(calls: number) {
    for (let i = 0; i < calls; i++) {
      source.release();
      await settle();
    }
  }
  const offsets = () =>
    source.calls.flatMap(call =>
      'offset' in call ? [call.offset / PIECE_BYTES] : [],
    );
  return {
    ...ports,
    source,
    listening,
    engine,
    path,
    step,
    offsets,
    state: engine.store.getState,
  };
}

const hold = (ports: FakePorts) => (ports.backend.engine.behaviour = 'hold');
const offline = (ports: FakePorts) => ports.device.network.set('offline');

it('downloads once, with progress, and then works offline', async () => {
  const app = await launch(hold);
  await app.step(3);
  expect(app.state()).toMatchObject({
    status: 'downloading',
    bytes: 2 * PIECE_BYTES,
    totalBytes: FILE.length,
  });
  expect(await app.engine.locate()).toBeNull();
  await app.step(2);
  expect(app.state()).toMatchObject({
    status: 'ready',
    bytes: FILE.length,
    version: '1',
  });
  expect(Buffer.compare(app.files.bytes(app.path), FILE)).toBe(0);

  expect((await launch(undefined, afterKill(app))).offsets()).toEqual([]);
  const next = await launch(offline, afterKill(app));
  expect(await next.engine.locate()).toBe(await next.files.locate(app.path));
  expect(next.source.calls).toEqual([]);
});

it.each([
  [3 * 1024 ** 3, {status: 'ineligible', lacks: 'memory'}, 0],
  [3.6e9, {status: 'ready', lacks: null}, 5],
])('with %d bytes of memory is %o', async (memory, state, requests) => {
  const app = await launch(({device}) => (device.memory = memory));
  expect(app.state()).toMatchObject(state);
  expect(app.source.calls).toHaveLength(requests);
});

it('is absent in a build without a backend', async () => {
  const ports = createFakePorts();
  const documents = createDocuments(ports.storage);
  const engine = createEngine({
    ...ports,
    listening: createListening(ports),
    documents,
    source: null,
  });
  await engine.load();
  expect([engine.store.getState().status, await engine.locate()]).toEqual([
    'absent',
    null,
  ]);
});

it('waits for Wi-Fi, stops when it goes, and resumes where it stopped', async () => {
  const app = await launch(
    ports => hold(ports) && ports.device.network.set('cellular'),
  );
  expect(app.state()).toMatchObject({status: 'ineligible', lacks: 'wifi'});
  expect(app.source.calls).toEqual([]);

  app.device.network.set('wifi');
  await app.step(3);
  app.device.network.set('cellular');
  await app.step(3);
  expect(app.state()).toMatchObject({lacks: 'wifi', bytes: 2 * PIECE_BYTES});
  expect(app.offsets()).toEqual([0, 1, 2]);

  app.device.network.set('wifi');
  await app.step(3);
  expect([app.state().status, app.offsets()]).toEqual([
    'ready',
    [0, 1, 2, 2, 3],
  ]);
});

it('stands aside while the app listens', async () => {
  const app = await launch(hold);
  await app.step(2);
  const run = app.listening.start({onFrames() {}});
  await app.step(5);
  expect(app.offsets()).toEqual([0, 1]);
  await run.stop();
  await app.step(5);
  expect(app.state().status).toBe('ready');
});

it('retries a failure at the next launch, from where it was', async () => {
  const app = await launch(hold);
  await app.step(2);
  app.source.behaviour = 'fail';
  await app.step(1);
  expect([app.state().status, app.offsets()]).toEqual(['failed', [0, 1, 2]]);

  const next = await launch(undefined, afterKill(app));
  expect([next.state().status, next.offsets()]).toEqual(['ready', [2, 3]]);
});

it.each(['before', 'after'])(
  'goes on when the user returns, whether its request failed %s that',
  async when => {
    let fail = () => {};
    const app = await launch(({backend}) =>
      jest
        .spyOn(backend.engine, 'read')
        .mockImplementationOnce(
          () => new Promise((_, reject) => (fail = reject)),
        ),
    );
    app.device.foreground.set(false);
    const events = [fail, () => app.device.foreground.set(true)];
    for (const happen of when === 'before' ? events : events.reverse()) {
      happen();
      await settle();
    }
    expect(app.state().status).toBe('ready');
  },
);

it('gives its room back when it fills the disk, and can be tried again', async () => {
  const app = await launch(hold);
  await app.step(3);
  app.files.fault = 'full';
  app.source.behaviour = 'ok';
  await app.step(1);
  expect([app.state().status, app.files.pieces.size]).toEqual(['failed', 0]);
  app.files.fault = null;
  app.engine.retry();
  await settle();
  expect(app.state().status).toBe('ready');
});

it('keeps the engine through a read that fails', async () => {
  const app = await launch();
  jest.spyOn(app.files, 'sha256').mockRejectedValueOnce(new Error('EIO'));
  await expect(app.engine.locate()).rejects.toThrow('EIO');
  expect(await app.engine.locate()).toBe(await app.files.locate(app.path));
});

describe.each([
  ['truncated', FILE.slice(0, -1)],
  ['altered', FILE.with(PIECE_BYTES, FILE[PIECE_BYTES] + 1)],
])('a %s engine is never used', (_, damaged) => {
  it('when it arrives so', async () => {
    const app = await launch(({backend}) => (backend.engine.file = damaged));
    expect([app.state().status, await app.engine.locate()]).toEqual([
      'failed',
      null,
    ]);
    expect(
      await (await launch(undefined, afterKill(app))).engine.locate(),
    ).not.toBeNull();
  });

  it('when it becomes so on the phone', async () => {
    const app = await launch();
    app.files.pieces.set(app.path, [damaged]);
    expect(
      await (await launch(offline, afterKill(app))).engine.locate(),
    ).toBeNull();
    expect([await app.engine.locate(), app.state().status]).toEqual([
      null,
      'failed',
    ]);
    expect(
      await (await launch(undefined, afterKill(app))).engine.locate(),
    ).not.toBeNull();
  });
});

it('keeps the old engine in use until a new one is whole and verified', async () => {
  const newer = anEngine();
  const publish = ({backend}: FakePorts) => backend.engine.publish(newer, '2');
  const first = await launch();
  const old = await first.engine.locate();

  const spoiled = await launch(async ports => {
    await publish(ports);
    ports.backend.engine.file = anEngine();
  }, afterKill(first));
  expect([spoiled.state().status, await spoiled.engine.locate()]).toEqual([
    'ready',
    old,
  ]);

  const app = await launch(
    ports => hold(ports) && publish(ports),
    afterKill(spoiled),
  );
  await app.step(4);
  expect([app.state().version, await app.engine.locate()]).toEqual(['1', old]);
  await app.step(1);
  expect(app.state().version).toBe('2');

  const next = await launch(publish, afterKill(app));
  expect([null, old]).not.toContain(await next.engine.locate());
  expect(await next.files.list('engine')).toHaveLength(1);
});
