import {FRAME_SAMPLES, framesIn, type Frame} from '../../src/model/audio/frame';
import {withRetry} from '../../src/model/memorisation/WordRetry';
import type {FrameStream} from '../../src/ports/Recogniser';
import {MOST_TRIES} from '../../src/services/checks/check';
import {startServices} from '../../src/services/createServices';
import {Student, wordAt} from '../model/memorisation/student';
import {ikhlasWithSlip, WRONG} from '../standins/ikhlas';
import {afterKill, type FakePorts} from '../standins/ports';
import {Script, SILENCE} from '../standins/script';
import {ScriptedRecogniser} from '../standins/scriptedRecogniser';
import {aRecitation} from '../standins/sessions';
import {launch, portsWithEngine, rest} from './reciting';

const SLIP = wordAt('67:2:8');
/** What the checker hears. The first pass took it for right. */
const {frames: HEARD} = new Student('67:1-4')
  .recite('67:1')
  .slips('67:2', {8: WRONG})
  .recite('67:3-4');
const LEVELS = 8192;

/** Finds its place by the audio's level, and gives its frames late, as the real one does. */
class Checker extends ScriptedRecogniser {
  /** It hangs at this frame until `goOn`. */
  stopsAt = Infinity;
  goOn = () => {};
  heard = 0;
  streams = 0;

  async open(): Promise<FrameStream> {
    await super.open();
    const late: Frame[] = [];
    this.streams++;
    return {
      hear: async samples => {
        for (let at = 0; at < samples.length; at += FRAME_SAMPLES) {
          const frame = Math.round(samples[at] * LEVELS);
          if (frame === this.stopsAt) {
            this.stopsAt = Infinity;
            await new Promise<void>(resolve => (this.goOn = resolve));
          }
          late.push(HEARD[frame] ?? SILENCE);
          this.heard++;
        }
        if (this.broken) {
          throw new Error('Out of memory');
        }
        return late.splice(0, late.length - 40);
      },
      finish: async () => {
        this.streams--;
        return late;
      },
    };
  }
}

async function start(ports?: FakePorts, stopsAt = Infinity) {
  const checker = Object.assign(new Checker(), {stopsAt});
  const app = await launch({...(ports ?? (await portsWithEngine())), checker});

  async function submit(id = 'a', seconds = 60, missed: number[] = []) {
    const recorder = app.recordings.record(id);
    for (const frame of HEARD.keys()) {
      recorder.add(new Float32Array(FRAME_SAMPLES).fill(frame / LEVELS));
    }
    await recorder.close();
    await app.checks.submit(
      aRecitation(id, '67:1-4', missed, {seconds, audioPath: id}),
    );
    await rest();
  }
  async function after(act: () => unknown) {
    await act();
    await rest();
  }
  return {...app, checker, submit, after};
}

const CHECKED = [{checking: false, mistakes: [SLIP]}];
const WAITING = [{checking: true, mistakes: []}];
const FIRST_PASS = {state: 'final', checked: false, score: 100};
const LONG = 10 * 60 + 1;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a recitation goes from live through checking to final', async () => {
  const app = await launch(await portsWithEngine());
  const {mock: saves} = jest.spyOn(app.records, 'save');
  app.checker.play(new Script().pause(1).recite('112:1-4').frames);

  const run = await app.begin('112:1-4');
  await app.say(ikhlasWithSlip());
  const first = (await run.end())!;
  await rest();
  const states = new Set(saves.calls.map(([{state}]) => state));
  expect([...states]).toEqual(['live', 'checking', 'final']);
  expect(first.score).toBe(93);
  expect(await app.stored(first.id)).toMatchObject({checked: true, score: 100});
  expect(app.notifier).toMatchObject({asked: 0, posted: []});
});

test('a check is kept alive, shows its progress, and leaves nothing behind', async () => {
  const app = await start(undefined, 500);
  await app.submit();
  expect(await app.listed()).toMatchObject(WAITING);
  expect(app.background.alive.size).toBe(1);
  expect(app.checks.store.getState().percent).toBeGreaterThan(25);

  await app.after(app.checker.goOn);
  expect(await app.listed()).toMatchObject(CHECKED);
  expect(await app.files.list('checks')).toEqual([]);
  expect([app.background.alive.size, app.checker.streams]).toEqual([0, 0]);
  expect(app.background.chargingJob).toBeNull();
});

test('a word said again during the check stays put right', async () => {
  const app = await start(undefined, 500);
  await app.submit('a', 60, [SLIP - wordAt('67:1:1')]);
  await app.records.update('recitation', 'a', session =>
    withRetry(session, SLIP, {
      status: 'green',
      heard: null,
      reason: {code: 'saidAgain'},
    }),
  );
  await app.after(app.checker.goOn);
  expect(await app.stored('a')).toMatchObject({checked: true, score: 100});
});

describe('the first pass stands', () => {
  test('without the engine', async () => {
    const ports = await portsWithEngine();
    ports.device.memory = 3e9;
    const app = await start(ports);
    await app.submit();
    expect(await app.stored('a')).toMatchObject(FIRST_PASS);
    expect(app.checker.heard).toBe(0);
  });

  test("when the engine won't load", async () => {
    const app = await start();
    app.checker.broken = true;
    await app.submit();
    expect(await app.stored('a')).toMatchObject(FIRST_PASS);
  });

  test.each<[string, (app: Awaited<ReturnType<typeof start>>) => unknown]>([
    ['the model fails', app => (app.checker.broken = true)],
    ['the disk fills', app => (app.files.fault = 'full')],
    ['the audio goes', app => app.recordings.remove('a')],
  ])('when %s midway', async (_, fail) => {
    const app = await start(undefined, 500);
    await app.submit();
    await fail(app);
    await app.after(app.checker.goOn);
    expect(await app.stored('a')).toMatchObject(FIRST_PASS);
    expect(app.checker.streams).toBe(0);
  });

  test('when the engine kills the app at every launch', async () => {
    let app = await start(undefined, 0);
    await app.submit();
    for (let tries = 1; tries <= MOST_TRIES; tries++) {
      expect(await app.listed()).toMatchObject(WAITING);
      app = await start(afterKill(app), 0);
    }
    expect(await app.stored('a')).toMatchObject(FIRST_PASS);
  });
});

describe('a check that is cut short', () => {
  test('goes on where it was, through many kills and a torn write', async () => {
    let app = await start(undefined, 150);
    await app.submit();
    for (const stopsAt of [300, 450, 600, 750, Infinity]) {
      expect(await app.listed()).toMatchObject(WAITING);
      const ports = afterKill(app);
      const path = 'checks/a.v1.frames';
      ports.files.pieces.set(path, [ports.files.bytes(path).slice(0, -61)]);
      app = await start(ports, stopsAt);
    }
    expect(app.checker.heard).toBeLessThan(HEARD.length - 750 + framesIn(5));

    const whole = await start();
    await whole.submit();
    expect(await app.listed()).toMatchObject(CHECKED);
    expect((await app.stored('a')).results).toEqual(
      (await whole.stored('a')).results,
    );
  });

  test('by listening frees the model, and waits until listening ends', async () => {
    const app = await start(undefined, 500);
    await app.submit();
    const run = app.listening.start({onFrames() {}});
    await app.after(app.checker.goOn);
    expect(await app.listed()).toMatchObject(WAITING);
    expect(app.checker.streams).toBe(0);

    await app.after(() => run.stop());
    expect(await app.listed()).toMatchObject(CHECKED);
  });

  test('by deleting the session leaves no file and brings nothing back', async () => {
    const app = await start(undefined, 500);
    app.device.charging.set(true);
    await app.submit('a', LONG);
    await app.records.delete('recitation', 'a');
    await app.after(app.checker.goOn);
    expect(await app.stored('a')).toBeNull();
    expect(await app.files.list('checks')).toEqual([]);
    expect(app.notifier.posted).toEqual([]);
  });
});

describe('a session over ten minutes', () => {
  test('waits for the charger, and ends in a notification', async () => {
    const app = await start();
    await app.submit('a', LONG);
    expect(await app.listed()).toMatchObject(WAITING);
    expect([app.checker.heard, app.notifier.asked]).toEqual([0, 1]);

    await app.after(() => app.device.charging.set(true));
    expect(await app.listed()).toMatchObject(CHECKED);
    expect(app.notifier.posted).toEqual([
      {
        sessionId: 'a',
        notice: {
          title: 'Certificate check complete',
          body: 'Al-Mulk 1–4 · 98%',
        },
      },
    ]);
  });

  test("doesn't hold up one of ten minutes", async () => {
    const app = await start();
    await app.submit('long', LONG);
    await app.submit('short', LONG - 1);
    expect((await app.stored('long')).state).toBe('checking');
    expect((await app.stored('short')).checked).toBe(true);
  });

  test('stops when the charger is pulled', async () => {
    const app = await start(undefined, 500);
    app.device.charging.set(true);
    await app.submit('a', LONG);
    app.device.charging.set(false);
    await app.after(app.checker.goOn);
    expect(await app.listed()).toMatchObject(WAITING);
    expect([app.background.alive.size, app.checker.streams]).toEqual([0, 0]);
  });

  test('is checked when the system wakes a closed app, in its language', async () => {
    const app = await start();
    await app.settings.change({language: 'ar'});
    await app.submit('a', LONG);

    const ports = {...afterKill(app), checker: new Checker()};
    ports.device.foreground.set(false);
    ports.device.charging.set(true);
    await startServices(ports);
    await ports.background.chargingJob!();
    expect(ports.notifier.posted[0].notice.title).toBe('اكتمل تدقيق الشهادة');
    expect(ports.background.chargingJob).toBeNull();
  });

  test("doesn't claim a check that failed", async () => {
    const app = await start();
    app.checker.broken = true;
    app.device.charging.set(true);
    await app.submit('a', LONG);
    expect(app.notifier.posted[0].notice.title).toBe(
      'Your certificate stands as it was',
    );
  });
});
