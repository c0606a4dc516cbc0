import {SAMPLE_RATE} from '../../src/model/audio/frame';
import {ayahId} from '../../src/model/quran';
import {createListening} from '../../src/services/listening';
import {createPrayer} from '../../src/services/prayer';
import {createKhatmas, lockedKhatma} from '../../src/services/prayer/khatmas';
import {createRecordings} from '../../src/services/recording';
import {createRecords} from '../../src/services/records';
import {createConsent} from '../../src/services/sharing/consent';
import {createDocuments} from '../../src/services/storage';
import {RETRY_MS} from '../../src/services/storage/writeQueue';
import {afterKill, createFakePorts} from '../standins/ports';
import {Script, wordsIn} from '../standins/script';
import {segment} from '../standins/sessions';

async function launch(ports = createFakePorts()) {
  const documents = createDocuments(ports.storage);
  const recordings = createRecordings(ports.files);
  const records = createRecords({documents, recordings});
  const khatmas = createKhatmas({documents});
  const consent = createConsent({documents, random: ports.random});
  const prayer = createPrayer({
    listening: createListening(ports),
    records,
    recordings,
    khatmas,
    consent,
  });
  await Promise.all([records.load(), khatmas.load(), consent.load()]);
  await prayer.recover();

  async function say(script: Script, rate?: number) {
    ports.recogniser.play(script.frames);
    await ports.microphone.play(script.seconds, {rate});
  }
  async function pray(passage: string) {
    const live = await prayer.start();
    await say(new Script().recite('1:2-7').recite(passage).say('takbir'));
    return (await live.stop())!;
  }
  async function lockAt(
    surah: number,
    ayah: number,
    kind: 'tarawih' | 'qiyam' = 'tarawih',
  ) {
    await khatmas.setPosition(kind, {surah, ayah});
    await khatmas.lock(kind);
  }
  function position(kind: 'tarawih' | 'qiyam' = 'tarawih') {
    const {nextSurah, nextAyah} = khatmas.store.getState()[kind];
    return `${nextSurah}:${nextAyah}`;
  }
  return {
    ...ports,
    documents,
    recordings,
    records,
    khatmas,
    consent,
    prayer,
    say,
    pray,
    lockAt,
    position,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a prayer', () => {
  test('colours what is heard, and is listed once it is stopped', async () => {
    const app = await launch();
    const live = await app.prayer.start();
    await app.say(new Script().recite('67:1-2'));
    expect(live.view.getState()).toMatchObject({
      status: 'following',
      page: 562,
    });
    expect(new Set(wordsIn('67:1-2').map(live.marks.get))).toEqual(
      new Set(['green']),
    );
    expect(new Set(wordsIn('67:3').map(live.marks.get))).toEqual(
      new Set(['plain']),
    );
    expect(await app.records.entries('prayer')).toEqual([]);

    const [session, again] = await Promise.all([live.stop(), live.stop()]);
    expect(again).toBe(session);
    expect(session).toMatchObject({
      state: 'final',
      khatmaId: null,
      rakahs: [{segments: [segment('67:1-2')]}],
    });
    expect(await app.records.entries('prayer')).toHaveLength(1);
    expect([app.microphone.isOpen, app.device.awake]).toEqual([false, false]);
  });

  test('that never got the microphone leaves no record', async () => {
    const app = await launch();
    app.microphone.fault = 'denied';
    const live = await app.prayer.start();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await live.stop()).toBeNull();
    expect(app.storage.items.size).toBe(0);
  });

  test.each(['an alarm', 'zeros', 'the background'])(
    'is one session with no red after 20 seconds lost to %s',
    async cause => {
      const app = await launch();
      const live = await app.prayer.start();
      await app.say(new Script().recite('67:1-2'), 48000);
      app.device.foreground.set(cause !== 'the background');
      if (cause === 'an alarm') {
        app.microphone.fault = 'busy';
        app.microphone.lose();
      }
      await app.microphone.play(3, {amplitude: 0});
      await jest.advanceTimersByTimeAsync(20000);
      app.microphone.fault = null;
      app.device.foreground.set(true);
      await jest.advanceTimersByTimeAsync(1000);
      await app.say(new Script().recite('67:5-6'), 16000);

      expect(live.view.getState().status).toBe('following');
      expect(wordsIn('67:1-6').map(live.marks.get)).not.toContain('red');
      expect(await live.stop()).toMatchObject({rakahs: [{slips: []}]});
      expect(await app.records.entries('prayer')).toHaveLength(1);
    },
  );

  test('goes on when the disk fills, and is saved with its khatma once there is room', async () => {
    const app = await launch();
    await app.lockAt(67, 1);
    app.storage.fault = 'full';
    const {id} = await app.pray('67:1-3');
    expect(app.documents.store.getState().unsaved).toContain(`prayer/${id}`);
    expect(await app.records.get('prayer', id)).toMatchObject({state: 'final'});

    app.storage.fault = null;
    await jest.advanceTimersByTimeAsync(RETRY_MS);
    const next = await launch(afterKill(app));
    expect(await next.records.get('prayer', id)).toMatchObject({
      recovered: false,
    });
    expect(next.position()).toBe('67:4');
  });

  test.each([
    [false, false, false],
    [false, true, false],
    [true, false, false],
    [true, true, true],
  ])(
    'with agreed %s and sampled %s has audio on the disk: %s',
    async (agreed, sampled, recorded) => {
      const app = await launch({
        ...createFakePorts(),
        random: () => (sampled ? 0 : 0.5),
      });
      const append = jest.spyOn(app.files, 'append');
      await app.consent.decide({agreed, childAgreed: false});
      const {audioPath} = await app.pray('112:1-4');
      expect(append.mock.calls.length > 0).toBe(recorded);
      expect([...app.files.pieces.keys()]).toEqual(
        audioPath ? [audioPath] : [],
      );
    },
  );

  test('a phone left listening records five minutes of the room, and no more until the Quran is recited', async () => {
    const app = await launch({...createFakePorts(), random: () => 0});
    await app.consent.decide({agreed: true, childAgreed: false});
    const live = await app.prayer.start();
    const recitation = new Script().recite('67:1-5');
    await app.say(new Script().pause(360));
    await app.say(recitation);
    const {id} = (await live.stop())!;
    const seconds = (await app.recordings.length(id))! / SAMPLE_RATE;
    expect(seconds).toBeGreaterThan(300 + recitation.seconds - 5);
    expect(seconds).toBeLessThan(300 + recitation.seconds);
  });

  test('a recording that a full disk cut short is dropped, and the prayer is kept', async () => {
    const app = await launch({...createFakePorts(), random: () => 0});
    await app.consent.decide({agreed: true, childAgreed: false});
    const live = await app.prayer.start();
    await app.say(new Script().recite('1:2-7'));
    app.files.fault = 'full';
    await app.say(new Script().recite('112:1-4'));
    app.files.fault = null;
    expect(app.files.pieces.size).toBe(1);
    expect(await live.stop()).toMatchObject({
      audioPath: null,
      rakahs: [{segments: [segment('112:1-4')]}],
    });
    expect(app.files.pieces.size).toBe(0);
  });
});

test('a skipped ayah stays red while the next rak’ah runs up to it', async () => {
  const app = await launch();
  const live = await app.prayer.start();
  const script = new Script().recite('1:2-7').recite('67:1-2').recite('67:4');
  await app.say(
    script.say('takbir').say('tasmi').recite('1:2-7').recite('67:2'),
  );
  const colours = ['67:2', '67:3', '67:4'].map(ayah =>
    live.marks.get(wordsIn(ayah)[0]),
  );
  expect(colours).toEqual(['green', 'red', 'plain']);
  await live.stop();
});

describe('after a kill', () => {
  test('the prayer is recovered up to its last ayah, and its khatma moves', async () => {
    const app = await launch();
    await app.lockAt(2, 21);
    await app.prayer.start();
    await app.say(new Script().recite('1:2-7').recite('2:21-23'));

    const next = await launch(afterKill(app));
    const [{id}] = await next.records.entries('prayer');
    expect(await next.records.get('prayer', id)).toMatchObject({
      state: 'final',
      recovered: true,
      rakahs: [{fatihaComplete: true, segments: [segment('2:21-23')]}],
    });
    expect(next.position()).toBe('2:24');
  });

  test('between the khatma’s write and the prayer’s, a completion counts once', async () => {
    const app = await launch();
    await app.lockAt(114, 1);
    const live = await app.prayer.start();
    await app.say(new Script().recite('1:2-7').recite('114:1-6'));
    const killed = afterKill(app);
    await live.stop();
    killed.storage.items.set('khatmas', app.storage.items.get('khatmas')!);

    const next = await launch(killed);
    expect(next.khatmas.store.getState().tarawih.completions).toBe(1);
    expect(await next.records.entries('prayer')).toHaveLength(1);
  });
});

describe('the khatma', () => {
  test('that is locked moves, and the next prayer opens there; the other stays', async () => {
    const app = await launch();
    await app.lockAt(36, 1, 'qiyam');
    await app.lockAt(2, 24);
    expect(app.khatmas.store.getState().qiyam.locked).toBe(false);
    const session = await app.pray('2:24-25');
    expect(session.khatmaId).toBe(
      lockedKhatma(app.khatmas.store.getState())?.id,
    );

    const next = await launch(afterKill(app));
    expect([next.position(), next.position('qiyam')]).toEqual(['2:26', '36:1']);
    expect((await next.prayer.start()).view.getState()).toMatchObject({
      page: 5,
      awaited: ayahId(2, 26),
    });
  });

  test('stays while unlocked', async () => {
    const app = await launch();
    expect((await app.pray('2:1-5')).khatmaUpdate).toBeNull();
    expect(app.position()).toBe('2:1');
  });

  test('can’t be set to an ayah that doesn’t exist', async () => {
    const app = await launch();
    await expect(app.lockAt(67, 31)).rejects.toThrow();
    expect(app.position()).toBe('2:1');
  });

  test('follows a jump, which can be undone and done again', async () => {
    const app = await launch();
    await app.lockAt(2, 26);
    const {id, khatmaUpdate} = await app.pray('67:1-3');
    expect(khatmaUpdate?.jumpedTo).toEqual({surah: 67, ayah: 1});
    await app.prayer.setKhatmaUndone(id, true);
    expect(app.position()).toBe('2:26');
    await app.prayer.setKhatmaUndone(id, false);
    expect(app.position()).toBe('67:4');
  });

  test('isn’t undone from an old prayer, nor after it was set by hand', async () => {
    const app = await launch();
    await app.lockAt(67, 1);
    const first = await app.pray('67:1-2');
    const second = await app.pray('67:3-4');
    await app.prayer.setKhatmaUndone(first.id, true);
    expect(app.position()).toBe('67:5');
    await app.lockAt(68, 1);
    await app.prayer.setKhatmaUndone(second.id, true);
    expect(app.position()).toBe('68:1');
  });

  test('completes after 114:6 and begins again; a double tap on Undo takes back one completion', async () => {
    const app = await launch();
    const completions = () => app.khatmas.store.getState().tarawih.completions;
    await app.lockAt(114, 1);
    await app.pray('114:1-6');
    await app.lockAt(114, 1);
    const {id} = await app.pray('114:1-6');
    expect([app.position(), completions()]).toEqual(['2:1', 2]);
    await Promise.all([
      app.prayer.setKhatmaUndone(id, true),
      app.prayer.setKhatmaUndone(id, true),
    ]);
    expect([app.position(), completions()]).toEqual(['114:1', 1]);
  });
});
