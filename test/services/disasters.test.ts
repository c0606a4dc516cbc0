import {recordingPath} from '../../src/services/recording';
import {ikhlasWithSlip} from '../standins/ikhlas';
import {afterKill, type FakePorts} from '../standins/ports';
import {Script} from '../standins/script';
import {aRecitation} from '../standins/sessions';
import {launch, portsWithEngine, rest} from './reciting';

const YES = {agreed: true, childAgreed: false};
const NO = {agreed: false, childAgreed: false};
const A_DAY = 24 * 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

/** What the user has been shown as done. */
const nothingYet = () => ({
  kept: [] as string[],
  deleted: [] as string[],
  withdrawn: false,
});
type Promised = ReturnType<typeof nothingYet>;

/** The engine arrives, a prayer is sent, another waits, a recitation is checked and deleted, and sharing is turned off. */
async function spendAnEvening(ports: FakePorts, promised: Promised) {
  const app = await launch(ports);
  async function pray(passage: string) {
    const live = await app.prayer.start();
    await app.say(new Script().recite(passage).say('takbir'));
    promised.kept.push((await live.stop())!.id);
    await rest();
  }

  await app.consent.decide(YES);
  await app.khatmas.setPosition('tarawih', {surah: 91, ayah: 1});
  await app.khatmas.lock('tarawih');
  await pray('91:1-4');
  app.device.network.set('offline');
  await pray('91:5-8');

  const run = await app.begin('112:1-4');
  app.checker.play(ikhlasWithSlip().frames);
  await app.say(ikhlasWithSlip());
  const {id} = (await run.end())!;
  promised.kept.push(id);
  await rest();
  promised.kept.pop();
  await app.records.delete('recitation', id);
  promised.deleted.push(id);

  await app.consent.decide(NO);
  promised.withdrawn = true;
  await rest();
}

function afterEachWrite({storage, files}: FakePorts, then: (write) => void) {
  const writes = [
    [storage, 'setItem'],
    [storage, 'removeItem'],
    [files, 'append'],
    [files, 'remove'],
  ] as const;
  for (const [disk, name] of writes) {
    const write = disk[name].bind(disk);
    disk[name] = (place, value) =>
      write(place, value).then(() => then(`${name} ${place}`));
  }
}

async function findHarm(ports: FakePorts, promised: Promised) {
  await ports.backend.engine.publish(new Uint8Array(100));
  const app = await launch(ports);
  await jest.advanceTimersByTimeAsync(A_DAY);

  const {entries} = app.records.store.getState();
  const listed = entries.map(({id}) => id);
  const sessions = [...ports.storage.items]
    .filter(([key]) => /^(prayer|recitation)\//.test(key))
    .map(([, text]) => JSON.parse(text).data);
  const needed = entries
    .filter(({kind}) => kind === 'recitation')
    .map(({id}) => `recordings/${id}.pcm`);
  const reached = sessions.map(({khatmaUpdate}) => khatmaUpdate?.to.ayah ?? 1);
  const harm = {
    lost: promised.kept.some(id => !listed.includes(id)),
    undeleted: promised.deleted.some(id => listed.includes(id)),
    unlisted: sessions.length !== listed.length,
    unfinished: sessions.some(({state}) => state !== 'final'),
    strayFile: [...ports.files.pieces.keys()].some(
      path => !needed.includes(path) && !path.startsWith('engine/'),
    ),
    khatmaAstray:
      app.khatmas.store.getState().tarawih.nextAyah !== Math.max(1, ...reached),
    noEngine: (await app.engine.locate()) === null,
    sentUnasked: promised.withdrawn && ports.backend.uploads.calls.length > 0,
  };
  return Object.keys(harm).filter(name => harm[name]);
}

test('a kill after any write of an evening does no harm', async () => {
  const ports = {...(await portsWithEngine()), random: () => 0};
  const promised = nothingYet();
  const kills: [string, FakePorts, Promised][] = [];
  afterEachWrite(ports, write =>
    kills.push([write, afterKill(ports), structuredClone(promised)]),
  );
  await spendAnEvening(ports, promised);
  expect(ports.backend.uploads.sent).toHaveLength(1);
  expect(kills.length).toBeGreaterThan(50);

  const harmful: string[] = [];
  for (const [write, disk, promisedThen] of kills) {
    const harm = await findHarm(disk, promisedThen);
    harmful.push(...harm.map(name => `${name} after ${write}`));
  }
  expect(harmful).toEqual([]);
});

test.each(['before', 'after'])(
  'a launch that can’t read the storage loses nothing, when it is back %s the user’s changes',
  async when => {
    const first = await launch();
    await first.consent.decide(YES);
    await first.settings.change({theme: 'dark'});
    await first.khatmas.setPosition('tarawih', {surah: 18, ayah: 75});

    const ports = afterKill(first);
    ports.storage.fault = 'broken';
    const blind = await launch(ports);
    ports.storage.fault = when === 'before' ? null : 'broken';
    await blind.consent.decide(NO);
    await Promise.all([
      blind.settings.change({lastPage: 2}),
      blind.settings.change({language: 'ar'}),
      blind.khatmas.lock('tarawih'),
    ]);
    ports.storage.fault = null;
    await blind.documents.flush();

    for (const app of [blind, await launch(afterKill(blind))]) {
      expect(app.settings.store.getState()).toMatchObject({
        theme: 'dark',
        lastPage: 2,
        language: 'ar',
      });
      expect(app.khatmas.store.getState().tarawih).toMatchObject({
        nextSurah: 18,
        locked: true,
      });
      expect(app.consent.store.getState()).toMatchObject({
        installId: first.consent.store.getState().installId,
        agreed: false,
      });
    }
  },
);

test('a full phone can drop its recitations’ audio, and keeps every result and what awaits a check', async () => {
  const app = await launch();
  for (const session of [
    aRecitation('unchecked', '112:1-4', [], {state: 'checking'}),
    aRecitation('first', '112:1-4', [2]),
    aRecitation('second', '112:1-4'),
  ]) {
    const audioPath = recordingPath(session.id);
    await app.files.append(audioPath, new Uint8Array(100));
    await app.records.save({...session, audioPath});
  }
  app.files.fault = app.storage.fault = 'full';
  expect(await app.recitationAudio.bytes()).toBe(200);
  await app.recitationAudio.remove();

  expect(await app.recordings.sessionIds()).toEqual(['unchecked']);
  expect(await app.listed()).toHaveLength(3);
  expect(await app.stored('first')).toMatchObject({score: 93, audioPath: null});
});
