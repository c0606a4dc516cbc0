import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {
  MATCHED,
  MISSED,
  type Verdict,
} from '../../src/model/memorisation/result';
import {ayahId, ayahText, getAyah, wordText} from '../../src/model/quran';
import type {Session} from '../../src/model/records/entry';
import {createListening} from '../../src/services/listening';
import {createRecordings, recordingPath} from '../../src/services/recording';
import {createRecords} from '../../src/services/records';
import {createConsent} from '../../src/services/sharing/consent';
import {
  FIRST_WAIT_MS,
  LONGEST_WAIT_MS,
  MOST_AUDIO_BYTES,
} from '../../src/services/sharing/jobs';
import {MOST_WAITING_BYTES} from '../../src/services/sharing/prayerAudio';
import {createSharing} from '../../src/services/sharing/sharing';
import {createDocuments} from '../../src/services/storage';
import {type Behaviour, TIMEOUT_MS} from '../standins/backend';
import {settle} from '../standins/microphone';
import {afterKill, createFakePorts} from '../standins/ports';
import * as sessions from '../standins/sessions';

const YES = {agreed: true, childAgreed: false};
const WITH_CHILD = {agreed: true, childAgreed: true};
const NO = {agreed: false, childAgreed: false};
const FIRST_WORD = getAyah(ayahId(112, 1)).firstWord;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function begunNow() {
  const id = randomUUID();
  return {
    id,
    startedAt: new Date().toISOString(),
    audioPath: recordingPath(id),
  };
}

function aRecitation(isChild = false, verdicts = [MATCHED]) {
  const session = sessions.aRecitation('', '112:1-4', [], {
    ...begunNow(),
    isChild,
  });
  const results = verdicts.map((verdict, i) => ({
    ...session.results[i],
    ...verdict,
  }));
  return {...session, results};
}

const aPrayer = () => sessions.aPrayer('', ['103:1-2'], begunNow());

async function launch(ports = createFakePorts(), random = () => 0) {
  const client = ports.backend.uploads;
  const documents = createDocuments(ports.storage);
  const recordings = createRecordings(ports.files);
  const records = createRecords({documents, recordings});
  const listening = createListening(ports);
  const consent = createConsent({documents, random});
  const sharing = createSharing({
    ...ports,
    consent,
    records,
    recordings,
    listening,
    documents,
    client,
  });
  await Promise.all([consent.load(), records.load()]);
  await sharing.load();
  await pass();

  async function finish(session: Session = aRecitation()) {
    await ports.files.append(session.audioPath!, new Uint8Array(64));
    await records.save(session);
    await pass();
    return session;
  }
  const jobs = () => sharing.store.getState().jobs.map(job => job.state);
  const deletion = () => sharing.store.getState().deletion;
  return {
    ...ports,
    client,
    records,
    listening,
    consent,
    sharing,
    finish,
    jobs,
    deletion,
  };
}

async function agreed(behaviour: Behaviour = 'ok', choice = YES) {
  const app = await launch();
  app.client.behaviour = behaviour;
  await app.consent.decide(choice);
  return app;
}

describe('consent', () => {
  it('starts with nothing ticked, and is asked once', async () => {
    const app = await launch();
    expect(app.consent.store.getState()).toMatchObject({asked: false, ...NO});
    await app.consent.decide({agreed: false, childAgreed: true});
    expect(
      (await launch(afterKill(app))).consent.store.getState(),
    ).toMatchObject({asked: true, ...NO});
  });

  it.each([
    [0.0499, true],
    [0.05, false],
  ])(
    'draws %d once, and keeps it and the install ID',
    async (draw, sampled) => {
      const random = jest.fn(() => draw);
      const app = await launch(undefined, random);
      await app.consent.decide(NO);
      const next = await launch(afterKill(app), random);
      await next.consent.decide(YES);
      const {installId} = app.consent.store.getState();
      expect(next.consent.store.getState()).toMatchObject({installId, sampled});
      expect(random).toHaveBeenCalledTimes(1);
    },
  );

  it("keeps the install ID through a launch that couldn't read it", async () => {
    const app = await agreed();
    const ports = afterKill(app);
    ports.storage.fault = 'broken';
    const next = await launch(ports);
    expect(next.consent.shares()).toBe(false);
    ports.storage.fault = null;
    await next.consent.decide(NO);
    expect(next.consent.store.getState().installId).toBe(
      app.consent.store.getState().installId,
    );
  });

  it('sends nothing under an install ID that a kill would lose', async () => {
    const app = await launch();
    app.storage.fault = 'full';
    await app.consent.decide(YES);
    await app.finish();
    expect(app.client.calls).toEqual([]);
    app.storage.fault = null;
    await pass(FIRST_WAIT_MS);
    expect(app.jobs()).toEqual(['sent']);
  });

  it.each([
    ['after "No, thanks"', NO, 0, false],
    ["on a phone that isn't sampled", WITH_CHILD, 0.5, false],
    ["for a child without the parent's consent", YES, 0, true],
  ])(
    'makes no job %s, nor once consent is given later',
    async (_, choice, draw, isChild) => {
      const app = await launch(undefined, () => draw);
      await app.consent.decide(choice);
      await app.finish(aRecitation(isChild));
      const underWay = aRecitation(isChild);
      await pass(1000);
      await app.consent.decide(WITH_CHILD);
      await app.finish(underWay);
      expect([app.jobs(), app.client.calls]).toEqual([[], []]);
      expect(app.storage.items.has('uploads')).toBe(false);
    },
  );
});

describe('what is sent', () => {
  it('is a recitation as it was heard, once, and its audio stays for the student', async () => {
    const app = await agreed('ok', WITH_CHILD);
    const wrong: Verdict = {
      status: 'red',
      heard: 'وَاحِد',
      reason: {code: 'different', percent: 40},
    };
    const session = await app.finish(
      aRecitation(true, [MATCHED, MISSED, MATCHED, wrong, MATCHED]),
    );
    await app.records.save({...session});
    const word = (i: number) => wordText(FIRST_WORD + i);
    expect(app.client.sent).toEqual([
      {
        remoteKey: expect.not.stringContaining(session.id),
        installId: app.consent.store.getState().installId,
        audioPath: session.audioPath,
        recognisedText: [word(0), word(2), 'وَاحِد', word(4)].join(' '),
        passages: [{surah: 112, fromAyah: 1, toAyah: 2}],
        phoneModel: 'Test phone',
      },
    ]);
    const next = await launch(afterKill(app));
    expect([next.jobs(), next.client.calls]).toEqual([['sent'], []]);
    expect(await next.files.size(session.audioPath!)).toBe(64);
  });

  it("is a prayer's passages in order, and its audio then leaves the phone", async () => {
    const app = await agreed();
    const {id} = await app.finish(aPrayer());
    const [{passages, recognisedText}] = app.client.sent;
    expect(passages).toEqual([
      {surah: 1, fromAyah: 2, toAyah: 7},
      {surah: 103, fromAyah: 1, toAyah: 2},
    ]);
    expect(recognisedText).toContain(
      `${ayahText(ayahId(1, 7))} ${ayahText(ayahId(103, 1))}`,
    );
    expect(await app.records.get('prayer', id)).toMatchObject({
      uploaded: true,
      audioPath: null,
    });
    expect(await app.files.list('recordings')).toEqual([]);
  });

  it("isn't a session with no Quran in it, no audio or too much", async () => {
    const app = await agreed();
    await app.finish({...aPrayer(), rakahs: []});
    await app.finish(aRecitation(false, [MISSED]));
    for (const size of [null, MOST_AUDIO_BYTES + 2]) {
      jest.spyOn(app.files, 'size').mockResolvedValueOnce(size);
      await app.finish();
    }
    expect([app.jobs(), app.client.calls]).toEqual([
      Array(4).fill('failed'),
      [],
    ]);
  });
});

describe('the queue', () => {
  it.each(['fail', 'refuse', 'timeout'] as const)(
    'backs off while the server answers "%s"',
    async behaviour => {
      const app = await agreed(behaviour);
      await app.finish();
      for (let attempts = 1; attempts < 15; attempts++) {
        await pass(behaviour === 'timeout' ? TIMEOUT_MS : 0);
        await pass(
          Math.min(FIRST_WAIT_MS * 2 ** (attempts - 1), LONGEST_WAIT_MS) - 1,
        );
        expect([app.jobs(), app.client.calls.length]).toEqual([
          ['queued'],
          attempts,
        ]);
        await pass(1);
        expect(app.client.calls[attempts]).toEqual(app.client.calls[0]);
      }
    },
  );

  it("keeps its jobs and their backoff through a kill, and a refused one doesn't block the next", async () => {
    const app = await agreed('hold');
    await app.finish();
    const next = await launch(afterKill(app));
    await next.finish();
    expect(next.jobs()).toEqual(['queued', 'sent']);
    await pass(FIRST_WAIT_MS);
    expect(next.jobs()).toEqual(['sent', 'sent']);
    expect(next.client.calls[1]).toEqual(app.client.calls[0]);
  });

  it.each(['offline', 'cellular'] as const)(
    'waits for Wi-Fi while %s',
    async network => {
      const app = await agreed();
      app.device.network.set(network);
      await app.finish();
      await pass(LONGEST_WAIT_MS);
      expect([app.jobs(), app.client.calls]).toEqual([['queued'], []]);
      app.device.network.set('wifi');
      await pass();
      expect(app.jobs()).toEqual(['sent']);
    },
  );

  it('gives up the oldest prayers, and no recitation, before they fill a phone without Wi-Fi', async () => {
    const app = await agreed();
    app.device.network.set('cellular');
    jest.spyOn(app.files, 'size').mockResolvedValue(0.4 * MOST_WAITING_BYTES);
    const ids: string[] = [];
    for (const aSession of [aRecitation, aPrayer, aPrayer, aPrayer]) {
      ids.push((await app.finish(aSession())).id);
      await pass(1000);
    }
    expect(await app.records.entries('prayer')).toHaveLength(3);
    expect(app.jobs()).toHaveLength(3);
    expect([...app.files.pieces.keys()]).toEqual(
      [ids[0], ids[2], ids[3]].map(recordingPath),
    );
  });

  it('breaks off when listening starts, and goes on as soon as it ends', async () => {
    const app = await agreed('hold');
    await app.finish();
    const run = app.listening.start({onFrames() {}});
    await pass();
    app.client.behaviour = 'ok';
    app.client.release();
    await pass(1000);
    expect([app.client.calls.length, app.client.sent]).toEqual([1, []]);
    await run.stop();
    await pass();
    expect(app.jobs()).toEqual(['sent']);
  });

  it("is cancelled by withdrawing consent, on a full disk too, and prayers' audio goes", async () => {
    const app = await agreed('hold');
    await app.finish(aPrayer());
    await app.finish(aPrayer());
    app.storage.fault = 'full';
    await app.consent.decide(NO);
    await pass();
    app.client.release();
    await app.consent.decide(YES);
    await pass(FIRST_WAIT_MS);
    expect([app.jobs(), app.client.calls.length, app.client.sent]).toEqual([
      [],
      1,
      [],
    ]);
    expect(await app.files.list('recordings')).toEqual([]);
  });

  it("doesn't send at the next launch when a withdrawal met a full disk", async () => {
    const app = await agreed('fail');
    await app.finish();
    app.storage.fault = 'full';
    await app.consent.decide(NO);
    await pass();
    const next = await launch(afterKill(app));
    await pass(LONGEST_WAIT_MS);
    expect([next.consent.shares(), next.client.calls]).toEqual([false, []]);
    expect(next.consent.store.getState().installId).toBe(
      app.consent.store.getState().installId,
    );
  });

  it("drops only the child's jobs when the parent withdraws", async () => {
    const app = await agreed('hold', WITH_CHILD);
    await app.finish(aRecitation(true));
    const own = await app.finish();
    app.client.behaviour = 'ok';
    await app.consent.decide(YES);
    await pass();
    expect(app.client.sent.map(upload => upload.audioPath)).toEqual([
      own.audioPath,
    ]);
    expect(app.jobs()).toEqual(['sent']);
  });

  it("drops a deleted session's job, in flight too", async () => {
    const app = await agreed('hold');
    const {id} = await app.finish();
    await app.records.delete('recitation', id);
    app.client.release();
    await pass(LONGEST_WAIT_MS);
    expect([app.jobs(), app.client.sent]).toEqual([[], []]);
  });

  it('never calls the server against the consent of that moment, however close the timing', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(60),
        fc.constantFrom(NO, YES),
        async (turns, choice) => {
          const app = await agreed('ok', WITH_CHILD);
          const allowed: boolean[] = [];
          app.client.send = async () => {
            allowed.push(app.consent.shares({isChild: true}));
          };
          app.device.network.set('offline');
          await app.finish(aRecitation(true));
          app.device.network.set('wifi');
          await settle(turns);
          await app.consent.decide(choice);
          await pass(LONGEST_WAIT_MS);
          expect(allowed).not.toContain(false);
          expect(app.jobs()).not.toContain('queued');
        },
      ),
      {seed: 7},
    ));
});

describe('"Delete my sent recordings"', () => {
  it('cancels what is queued or in flight first, and later sessions are still shared', async () => {
    const app = await agreed();
    const prayer = await app.finish(aPrayer());
    app.client.behaviour = 'hold';
    await app.finish();
    await app.finish();
    app.sharing.deleteSent();
    await pass();
    expect([app.deletion(), app.jobs()]).toEqual(['deleting', ['sent']]);

    app.client.behaviour = 'ok';
    app.client.release();
    await pass(LONGEST_WAIT_MS);
    expect([app.deletion(), app.jobs(), app.client.sent]).toEqual([
      'deleted',
      [],
      [],
    ]);
    expect(await app.records.get('prayer', prayer.id)).toMatchObject({
      uploaded: false,
    });
    await app.finish();
    expect([app.deletion(), app.jobs()]).toEqual(['idle', ['sent']]);
  });

  it('works after consent is withdrawn, and can be tried again', async () => {
    const first = await agreed();
    await first.finish();
    await first.consent.decide(NO);
    const app = await launch({...afterKill(first), backend: first.backend});
    app.client.behaviour = 'fail';
    await app.sharing.deleteSent();
    expect([app.deletion(), app.jobs(), app.client.sent.length]).toEqual([
      'failed',
      ['sent'],
      1,
    ]);
    app.client.behaviour = 'ok';
    await app.sharing.deleteSent();
    expect([app.deletion(), app.client.sent]).toEqual(['deleted', []]);
  });
});
