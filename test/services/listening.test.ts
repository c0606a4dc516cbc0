import fc from 'fast-check';
import {BACKLOG_SAMPLES, CATCH_UP_BLOCKS} from '../../src/model/audio/Backlog';
import {
  BLOCK_SAMPLES,
  FRAME_SAMPLES,
  SAMPLE_RATE,
} from '../../src/model/audio/frame';
import {createListening} from '../../src/services/listening';
import {FakeDevice} from '../standins/device';
import {FakeMicrophone, settle, tone} from '../standins/microphone';
import {frameOf} from '../standins/script';

const VOICE = frameOf(0, 0.9, 1);

function gate() {
  let open!: () => void;
  return {closed: new Promise<void>(resolve => (open = resolve)), open};
}

function build() {
  const microphone = new FakeMicrophone();
  const device = new FakeDevice();
  const model = {
    blocks: [] as number[],
    streams: 0,
    loads: true,
    runs: true,
    /** So many of the next frames come late, as the real model's look-ahead makes them. */
    withholds: 0,
    delay: (_samples: Float32Array): Promise<unknown> => Promise.resolve(),
  };
  const recogniser = {
    async open() {
      if (!model.loads) {
        throw new Error('No model');
      }
      model.streams++;
      return {
        async hear(samples: Float32Array) {
          await model.delay(samples);
          if (!model.runs) {
            throw new Error('Out of memory');
          }
          model.blocks.push(samples.length);
          const frames = Array(samples.length / FRAME_SAMPLES).fill(VOICE);
          model.withholds -= frames.splice(0, model.withholds).length;
          return frames;
        },
        async finish() {
          model.streams--;
          return [VOICE];
        },
      };
    },
  };
  const listening = createListening({microphone, device, recogniser});
  const heard = {frames: 0, samples: 0, gapsAt: [] as number[]};
  const start = () =>
    listening.start({
      onFrames: frames => (heard.frames += frames.length),
      onAudio: samples => (heard.samples += samples.length),
      onGap: () => heard.gapsAt.push(heard.frames),
    });
  const state = () => ({
    ...listening.store.getState(),
    open: microphone.isOpen,
    awake: device.awake,
  });
  return {microphone, device, model, listening, heard, start, state};
}

async function listeningApp() {
  const app = build();
  const run = app.start();
  await app.microphone.play(1.2);
  return {...app, run};
}

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const LISTENING = {phase: 'listening', problem: null, open: true, awake: true};
const IDLE = {phase: 'idle', problem: null, open: false, awake: false};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the audio', () => {
  test('reaches the model in blocks, and its last frames come before stop resolves', async () => {
    const {microphone, model, heard, run, state} = await listeningApp();
    expect(model.blocks).toEqual(Array(10).fill(BLOCK_SAMPLES));
    expect(state()).toMatchObject({...LISTENING, hearing: 'good'});
    microphone.deliver(tone(0.1));
    await run.stop();
    expect(heard).toEqual({
      frames: 33,
      samples: 32 * FRAME_SAMPLES,
      gapsAt: [],
    });
    expect(state()).toMatchObject({...IDLE, level: 0});
    expect([model.streams, jest.getTimerCount()]).toEqual([0, 0]);
  });

  test('goes on when the microphone changes from 48 kHz to 16 kHz', async () => {
    const {microphone, heard} = await listeningApp();
    await microphone.play(1.2, {rate: 48000});
    await microphone.play(1.2, {rate: 16000});
    expect(heard).toMatchObject({frames: 90, gapsAt: []});
  });

  test('has its gap marked after the last frame from before it, though the model runs late', async () => {
    const {microphone, model, heard, run} = await listeningApp();
    model.withholds = 8;
    await microphone.play(1.2);
    run.setVisible(false);
    await settle();
    run.setVisible(true);
    await microphone.play(1.2);
    expect(heard).toMatchObject({frames: 82, gapsAt: [52, 60]});
  });

  test('is caught up in bigger blocks after a stall', async () => {
    const {microphone, model, heard} = await listeningApp();
    const stall = gate();
    model.delay = () => stall.closed;
    await microphone.play(2.4);
    stall.open();
    await settle();
    expect(
      model.blocks.slice(10).map(length => length / BLOCK_SAMPLES),
    ).toEqual([1, CATCH_UP_BLOCKS, CATCH_UP_BLOCKS, 3]);
    expect(heard).toMatchObject({frames: 90, gapsAt: []});
  });

  test('never queues without bound: the oldest is dropped, and the gap is reported', async () => {
    const {microphone, model, heard} = await listeningApp();
    const stall = gate();
    model.delay = () => stall.closed;
    await microphone.play(125);
    stall.open();
    await settle();
    expect(heard.gapsAt).toEqual([33]);
    expect(heard.samples).toBeLessThanOrEqual(
      33 * FRAME_SAMPLES + BACKLOG_SAMPLES,
    );
    expect(heard.samples).toBe(heard.frames * FRAME_SAMPLES);
  });

  test.each([
    ['takes 300 ms a call loses nothing', () => 300, 1, false],
    ['needs 2 s a second skips ahead', seconds => 2000 * seconds, 12, true],
  ])(
    'on a phone whose model %s, and never falls further behind',
    async (_, milliseconds, mostSeconds, skips) => {
      const {microphone, model, heard} = await listeningApp();
      let [now, longestLag] = [0, 0];
      model.delay = async samples => {
        const time = milliseconds(samples.length / SAMPLE_RATE);
        await new Promise(resolve => setTimeout(resolve, time));
        longestLag = Math.max(longestLag, now - samples.at(-1)!);
      };
      // Each sample tells the time at which it was said.
      for (now = 0.12; now < 120; now += 0.12) {
        microphone.deliver(new Float32Array(BLOCK_SAMPLES).fill(now));
        await wait(0.12);
      }
      expect(longestLag).toBeGreaterThan(0.12);
      expect(longestLag).toBeLessThan(mostSeconds);
      expect(heard.gapsAt.length > 0).toBe(skips);
    },
  );
});

describe('the microphone', () => {
  test('keeps the screen on through ten minutes without a touch', async () => {
    const {microphone, state} = await listeningApp();
    for (let second = 0; second < 600; second += 2) {
      microphone.deliver(tone(0.12));
      await wait(2);
    }
    expect(state()).toMatchObject(LISTENING);
    expect(microphone.attempts).toBe(1);
  });

  test.each(['in the background', 'off its screen'])(
    'is released %s, and resumes on return',
    async where => {
      const {microphone, device, heard, run, state} = await listeningApp();
      const show = (on: boolean) =>
        where === 'off its screen'
          ? run.setVisible(on)
          : device.foreground.set(on);
      show(false);
      await wait(60);
      expect(state()).toMatchObject({
        phase: 'suspended',
        open: false,
        awake: false,
      });
      show(true);
      await microphone.play(1.2);
      expect(state()).toMatchObject(LISTENING);
      expect(heard).toMatchObject({frames: 60, gapsAt: [30]});
    },
  );

  test('restarts by itself after an alarm has had it for 20 seconds', async () => {
    const {microphone, heard, state} = await listeningApp();
    microphone.fault = 'busy';
    microphone.lose();
    await wait(20);
    expect(state()).toMatchObject({
      phase: 'interrupted',
      problem: 'busy',
      open: false,
      awake: true,
    });
    microphone.fault = null;
    await wait(1);
    await microphone.play(1.2);
    expect(state()).toMatchObject(LISTENING);
    expect(heard).toMatchObject({frames: 60, gapsAt: [30]});
  });

  test.each([
    ['only zeros', 0.96],
    ['nothing', 0],
  ])(
    'is reported and restarted when it delivers %s',
    async (_what, seconds) => {
      const {microphone, heard, state} = await listeningApp();
      for (let second = 0; second < 12; second++) {
        await microphone.play(seconds, {amplitude: 0});
        await wait(1);
      }
      expect(state()).toMatchObject({
        phase: 'interrupted',
        problem: 'mute',
        awake: true,
      });
      expect(microphone.attempts).toBe(3);
      await microphone.play(1.2);
      expect(state()).toMatchObject(LISTENING);
      expect(heard.gapsAt).toHaveLength(1);
    },
  );

  test('whose permission is withdrawn isn’t asked for again until the user has been to the settings', async () => {
    const {microphone, device, state} = await listeningApp();
    microphone.fault = 'denied';
    microphone.lose();
    await wait(60);
    expect(state()).toMatchObject({
      phase: 'failed',
      problem: 'denied',
      open: false,
      awake: false,
    });
    expect(microphone.attempts).toBe(2);

    device.foreground.set(false);
    microphone.fault = null;
    device.foreground.set(true);
    await microphone.play(0.12);
    expect(state()).toMatchObject(LISTENING);
  });

  test('isn’t asked for twice when Android’s permission dialog backgrounds the app', async () => {
    const {microphone, device, start, state} = build();
    const dialog = gate();
    Object.assign(microphone, {dialog: dialog.closed, fault: 'denied'});
    start();
    await settle();
    device.foreground.set(false);
    dialog.open();
    await settle();
    device.foreground.set(true);
    await wait(10);
    expect(state()).toMatchObject({phase: 'failed', problem: 'denied'});
    expect(microphone.attempts).toBe(1);
  });

  test('that is missing is named, and used once it is plugged in', async () => {
    const {microphone, start, state} = build();
    microphone.fault = 'missing';
    start();
    await wait(5);
    expect(state()).toMatchObject({problem: 'missing'});
    microphone.fault = null;
    await wait(1);
    await microphone.play(0.12);
    expect(state()).toMatchObject(LISTENING);
  });

  test('is closed if permission comes after the session was stopped', async () => {
    const {microphone, model, start, state} = build();
    const dialog = gate();
    microphone.dialog = dialog.closed;
    const run = start();
    await settle();
    await run.stop();
    dialog.open();
    await settle();
    expect(state()).toMatchObject(IDLE);
    expect(model.streams).toBe(0);
  });

  test('is open once at most, and only when wanted, whatever happens in whatever order', async () => {
    const acts = [
      'start',
      'stop',
      'hide',
      'show',
      'leave',
      'return',
      'lose',
      'sound',
      'crash',
      'mend',
      'second',
    ] as const;
    const steps = fc.array(fc.tuple(fc.constantFrom(...acts), fc.nat(25)), {
      maxLength: 30,
      size: 'max',
    });
    const property = fc.asyncProperty(steps, async sequence => {
      const {microphone, device, model, start, state} = build();
      let run = start();
      const perform = {
        start: () => (run = start()),
        stop: () => run.stop(),
        hide: () => run.setVisible(false),
        show: () => run.setVisible(true),
        leave: () => device.foreground.set(false),
        return: () => device.foreground.set(true),
        lose: () => microphone.lose(),
        sound: () => microphone.deliver(tone(0.12)),
        crash: () => (model.runs = false),
        mend: () => (model.runs = true),
        second: () => jest.advanceTimersByTime(1000),
      };
      for (const [act, turns] of sequence) {
        perform[act]();
        await settle(turns);
        expect(microphone.listeners.size).toBeLessThanOrEqual(1);
      }
      await settle(1000);
      const {phase, open} = state();
      expect(phase === 'interrupted' || open === (phase === 'listening')).toBe(
        true,
      );
      await run.stop();
      await settle();
      expect(state()).toMatchObject(IDLE);
      expect([model.streams, jest.getTimerCount()]).toEqual([0, 0]);
    });
    await fc.assert(property, {seed: 1, numRuns: 300});
  });
});

describe('the model', () => {
  test('that won’t load is named, opens no microphone, and can be tried again', async () => {
    const {microphone, model, listening, start, state} = build();
    model.loads = false;
    start();
    await wait(10);
    expect(state()).toMatchObject({
      phase: 'failed',
      problem: 'model',
      awake: false,
    });
    expect(microphone.attempts).toBe(0);
    model.loads = true;
    listening.retry();
    await microphone.play(0.12);
    expect(state()).toMatchObject(LISTENING);
  });

  test('that fails in mid-prayer is restarted without a touch', async () => {
    const {microphone, model, heard, state} = await listeningApp();
    model.runs = false;
    await microphone.play(0.12);
    expect(state()).toMatchObject({phase: 'interrupted', problem: 'model'});
    model.runs = true;
    await wait(1);
    await microphone.play(1.2);
    expect(state()).toMatchObject(LISTENING);
    expect([heard.gapsAt, model.streams]).toEqual([[30], 1]);
  });
});
