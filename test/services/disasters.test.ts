import {recordingPath} from '../../src/services/recording';
import unfinished from '../fixtures/app-1.0.0-unfinished.json';
import stored from '../fixtures/app-1.0.0.json';
import {ikhlasWithSlip} from '../standins/ikhlas';
import {afterKill, type FakePorts} from '../standins/ports';
import {Script} from '../standins/script';
import {aRecitation} from '../standins/sessions';
import {findHarm, nothingYet, sampledPhone, type Promised} from './harm';
import {launch, rest} from './reciting';

const YES = {agreed: true, childAgreed: false};
const NO = {agreed: false, childAgreed: false};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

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
  await app.settings.change({theme: 'dark'});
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

function afterEachWrite(
  {storage, files}: FakePorts,
  then: (place: string) => void,
) {
  const writes = [
    [storage, 'setItem'],
    [storage, 'removeItem'],
    [files, 'append'],
    [files, 'remove'],
  ] as const;
  for (const [disk, name] of writes) {
    const write = disk[name].bind(disk);
    disk[name] = (place, value) => write(place, value).then(() => then(place));
  }
}

test('a kill after any write of an evening does no harm', async () => {
  const ports = await sampledPhone();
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

test('the fixtures of stored data have every kind of key and file that an evening writes', async () => {
  const kindOf = (place: string) => place.split('/')[0];
  const ports = await sampledPhone();
  const written = new Set<string>();
  afterEachWrite(ports, place => written.add(kindOf(place)));
  await spendAnEvening(ports, nothingYet());

  const kept = [stored, unfinished].flatMap(Object.values).flatMap(Object.keys);
  expect(written).toEqual(new Set(kept.map(kindOf)));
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
