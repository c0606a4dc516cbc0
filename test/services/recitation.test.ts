import {SAMPLE_RATE} from '../../src/model/audio/frame';
import {MOST_IDLE_SECONDS} from '../../src/services/recitation/RecitationRun';
import {RETRY_MS} from '../../src/services/storage/writeQueue';
import {wordAt} from '../model/memorisation/student';
import {ikhlasWithSlip, WRONG} from '../standins/ikhlas';
import {afterKill, createFakePorts} from '../standins/ports';
import {Script, wordsIn} from '../standins/script';
import {segment} from '../standins/sessions';
import {launch, portsWithEngine, rest} from './reciting';

const opening = (passage: string) => new Script().pause(1).recite(passage);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the setup', () => {
  const chosen = {
    ...segment('67:3-5'),
    strictness: 'strict',
    blockUntilCorrected: true,
    isChild: true,
  } as const;

  test('is remembered', async () => {
    const app = await launch();
    expect(app.recitation.choose(chosen)).toBe(true);
    await rest();
    const next = await launch(afterKill(app));
    expect(next.recitation.setup.getState()).toEqual(chosen);
  });

  test('of version 1 opens', async () => {
    const ports = createFakePorts();
    const text = JSON.stringify({version: 1, data: chosen});
    await ports.storage.setItem('recite', text);
    expect((await launch(ports)).recitation.setup.getState()).toEqual(chosen);
  });

  test.each([
    {fromAyah: 6},
    {fromAyah: 0},
    {toAyah: 31},
    {toAyah: NaN},
    {toAyah: 4.5},
    {surah: 108},
    {surah: 115},
  ])('refuses %j', async changes => {
    const {recitation} = await launch();
    recitation.choose(chosen);
    expect(recitation.choose(changes)).toBe(false);
    expect(recitation.setup.getState()).toEqual(chosen);
  });
});

describe('a recitation', () => {
  test('shows words as they are said, and ends by itself after the last', async () => {
    const app = await launch();
    const run = await app.begin('112:1-2');
    const marks = (passage: string) => [
      ...new Set(wordsIn(passage).map(run.marks.get)),
    ];
    await app.say(opening('112:1'));
    expect(['112:1', '112:2', '112:3'].flatMap(marks)).toEqual([
      'green',
      'hidden',
      'faint',
    ]);
    expect(await app.listed()).toEqual([]);

    await app.say(new Script().recite('112:2'));
    await rest();
    expect(run.view.getState().ended).toBe(true);
    expect([app.microphone.isOpen, app.device.awake]).toEqual([false, false]);
    expect(await app.listed()).toMatchObject([{score: 100, checking: false}]);
  });

  test('streams its audio to the disk, and keeps all that the model heard', async () => {
    const app = await launch();
    const run = await app.begin('67:1-5');
    const script = opening('67:1-2');
    await app.say(script);
    const [id] = await app.recordings.sessionIds();
    expect(await app.recordings.length(id)).toBeGreaterThan(
      (script.seconds - 2) * SAMPLE_RATE,
    );

    const session = (await run.end())!;
    expect(session.results).toHaveLength(wordsIn('67:1-2').length);
    expect(await app.recordings.length(id)).toBeCloseTo(
      session.seconds * SAMPLE_RATE,
    );
  });

  test('takes Hint and Skip', async () => {
    const app = await launch();
    const run = await app.begin('112:1-4');
    await app.say(opening('112:1'));
    run.skip();
    run.hint();
    expect(wordsIn('112:2').map(run.marks.get)).toEqual(['red', 'amber']);
    expect(await run.end()).toMatchObject({score: 67});
  });

  test('ended before a word is kept without a score, but leaving keeps nothing', async () => {
    const app = await launch();
    const left = await app.begin('112:1-4');
    await app.say(new Script().pause(3));
    expect(await left.stop()).toBeNull();
    expect(await app.listed()).toEqual([]);
    expect(await app.recordings.sessionIds()).toEqual([]);

    const ended = await app.begin('112:1-4');
    await app.say(new Script().pause(3));
    expect(await ended.end()).toMatchObject({state: 'final', score: null});
  });

  test('without the microphone leaves nothing behind', async () => {
    const app = await launch();
    app.microphone.fault = 'denied';
    const run = await app.begin('112:1-4');
    await rest();
    expect(await run.end()).toBeNull();
    expect(await app.listed()).toEqual([]);
  });

  test('goes on as one session after the background', async () => {
    const app = await launch();
    await app.begin('112:1-4');
    await app.say(opening('112:1-2'));
    app.device.foreground.set(false);
    await rest();
    expect(app.microphone.isOpen).toBe(false);

    app.device.foreground.set(true);
    await app.say(opening('112:3-4'));
    await rest();
    expect(await app.listed()).toMatchObject([{score: 100, mistakes: []}]);
  });

  test('that is walked away from ends, and closes the microphone', async () => {
    const app = await launch();
    await app.begin('112:1-4');
    await app.say(opening('112:1').pause(MOST_IDLE_SECONDS - 5));
    expect(app.microphone.isOpen).toBe(true);
    await app.say(new Script().pause(10));
    await rest();
    expect(app.microphone.isOpen).toBe(false);
    expect(await app.listed()).toMatchObject([{score: 100}]);
  });

  test('that is killed keeps what was recited, once', async () => {
    const app = await launch();
    await app.begin('67:1-30');
    await app.say(opening('67:1-3'));

    const next = await launch(afterKill(app));
    const [{id}] = await next.listed();
    const session = await next.stored(id);
    expect(session).toMatchObject({state: 'final', recovered: true});
    expect(session.results.map(({wordId}) => wordId)).toEqual(
      wordsIn('67:1-3'),
    );
    expect(await (await launch(afterKill(next))).listed()).toHaveLength(1);
  });

  test('on a full disk gives up its audio and its second pass, but not its results', async () => {
    const app = await launch(await portsWithEngine());
    const run = await app.begin('67:1-5');
    await app.say(opening('67:1'));
    app.storage.fault = app.files.fault = 'full';
    await app.say(new Script().recite('67:2'));
    const {id} = (await run.end())!;
    expect(await app.recordings.sessionIds()).toEqual([]);

    app.storage.fault = app.files.fault = null;
    await jest.advanceTimersByTimeAsync(RETRY_MS);
    const session = await (await launch(afterKill(app))).stored(id);
    expect(session).toMatchObject({state: 'final', audioPath: null});
    expect(session.results).toHaveLength(wordsIn('67:1-2').length);
  });
});

describe('"Say it again slowly"', () => {
  const word = wordAt('112:1:3');

  async function retrying() {
    const app = await launch();
    const run = await app.begin('112:1-4');
    await app.say(ikhlasWithSlip());
    const session = (await run.end())!;
    const retry = app.recitation.sayAgain(session, word);
    await rest();
    expect(app.microphone.isOpen).toBe(true);
    return {...app, session, retry};
  }
  const saying = () => new Script().pause(1);

  test('puts a word right, updates the score and closes the microphone', async () => {
    const {session, retry, ...app} = await retrying();
    await app.say(saying().words(word, word).pause(3));
    expect(await retry.outcome).toBe('right');
    expect(app.microphone.isOpen).toBe(false);
    expect([session.score, (await app.stored(session.id)).score]).toEqual([
      93, 100,
    ]);
    expect(await app.listed()).toMatchObject([{score: 100, mistakes: [word]}]);
  });

  test.each([
    ['wrong', saying().sounds(WRONG).pause(3)],
    ['unclear', saying().sounds(WRONG, {confidence: 0.3}).pause(3)],
    ['nothing', saying().pause(8)],
  ])('leaves the score when it hears %s', async (outcome, script) => {
    const {session, retry, ...app} = await retrying();
    await app.say(script);
    expect(await retry.outcome).toBe(outcome);
    expect(app.microphone.isOpen).toBe(false);
    expect((await app.stored(session.id)).score).toBe(93);
  });

  test("is given up in the background, and doesn't open the microphone again", async () => {
    const {session, retry, ...app} = await retrying();
    await app.say(saying().sounds('ءaل'));
    app.device.foreground.set(false);
    expect(await retry.outcome).toBeNull();
    app.device.foreground.set(true);
    await rest();
    expect(app.microphone.isOpen).toBe(false);
    expect(await app.stored(session.id)).toEqual(session);
  });
});
