import fc from 'fast-check';
import {firstAyahWithSlip, SLIP} from '../standins/ikhlas';
import {settle} from '../standins/microphone';
import {afterKill} from '../standins/ports';
import {Script} from '../standins/script';
import {A_DAY, findHarm, nothingYet, sampledPhone} from './harm';
import {launch} from './reciting';

const SEED = Number(process.env.MASMA_SEED ?? 1);
const PRAYED = new Script().recite('91:1-3');
const RECITED = firstAyahWithSlip().pause(1);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** Nothing that the user does waits for what came before. */
async function hastyUser() {
  const app = await launch(await sampledPhone());
  const {device, microphone, records, consent, backend} = app;
  const promised = nothingYet();
  const doomed = new Set<string>();
  let script: Script = PRAYED;
  let leave = (): unknown => null;

  function enter(starting: Promise<{stop(): Promise<{id: string} | null>}>) {
    leave();
    leave = async () => {
      const session = await (await starting).stop();
      promised.kept.push(...(session ? [session.id] : []));
    };
  }
  const pray = () => enter(app.prayer.start().finally(() => (script = PRAYED)));
  const recite = pick =>
    enter(
      app
        .begin('112:1-4', {isChild: pick(true, false)})
        .finally(() => (script = RECITED)),
    );
  const anEntry = pick => pick(...records.store.getState().entries);

  async function deleteOne(pick) {
    const entry = anEntry(pick);
    if (entry) {
      doomed.add(entry.id);
      await records.delete(entry.kind, entry.id);
    }
  }
  function sayAgain(pick) {
    leave();
    const session = {...anEntry(pick), strictness: 'normal'};
    leave = app.recitation.sayAgain(session, SLIP).cancel;
  }

  const acts = [
    pray,
    recite,
    () => leave(),
    deleteOne,
    sayAgain,
    pick =>
      consent.decide({
        agreed: pick(true, true, false),
        childAgreed: pick(true, false),
      }),
    pick =>
      pick(app.sharing.deleteSent, app.recitationAudio.remove)().catch(
        () => {},
      ),
    pick => device.network.set(pick('wifi', 'offline')),
    pick => device.foreground.set(pick(true, true, false)),
    pick =>
      (microphone.fault = pick(null, null, 'denied', 'busy')) &&
      microphone.lose(),
    pick => {
      app.storage.fault = app.files.fault = pick(null, 'full', 'broken');
    },
    pick => (backend.uploads.behaviour = pick('ok', 'fail', 'timeout')),
    pick => jest.setSystemTime(Date.now() + pick(-A_DAY, A_DAY)),
    pick => jest.advanceTimersByTime(pick(1000, 20_000)),
  ];

  async function act({which, choice, turns, speaks}) {
    acts[which % acts.length]((...options) => options[choice % options.length]);
    await (speaks && microphone.isOpen ? app.say(script) : settle(turns));
  }
  async function putDown() {
    leave();
    app.storage.fault = app.files.fault = null;
    await jest.advanceTimersByTimeAsync(20_000);
    const kept = promised.kept.filter(id => !doomed.has(id));
    return {kept, deleted: [...doomed], withdrawn: !consent.shares()};
  }
  await consent.decide({agreed: true, childAgreed: false});
  return {app, act, putDown};
}

const step = fc.record({
  which: fc.nat(),
  choice: fc.nat(),
  turns: fc.constantFrom(0, 2, 5, 15, 50, 2000),
  speaks: fc.boolean(),
});

test('hurried taps among calls, failing disks, lost Wi-Fi and clock changes do no harm', async () => {
  let sessions = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {maxLength: 80, size: 'max'}),
      async steps => {
        jest.clearAllTimers();
        const {app, act, putDown} = await hastyUser();
        for (const each of steps) {
          await act(each);
          expect(app.microphone.listeners.size).toBeLessThan(2);
        }
        const promised = await putDown();
        sessions += promised.kept.length;
        expect([app.microphone.isOpen, app.device.awake]).toEqual([
          false,
          false,
        ]);
        expect(await findHarm(afterKill(app), promised)).toEqual([]);
      },
    ),
    {seed: SEED, numRuns: 25, unbiased: true},
  );
  expect(sessions).toBeGreaterThan(10);
});
