import {setAppState, settle} from './support/natives';
import {writeFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {createAudioSession} from '../../phone/audioSession';
import {createDevice} from '../../phone/device';
import {createMicrophone} from '../../phone/microphone';
import {createPlayer} from '../../phone/player';
import {
  audio,
  emitAudio,
  handlers,
  nativeBuffer,
  resetAudio,
} from './support/nativeAudio';
import {BUNDLE} from './support/nativeFiles';

jest.mock('react-native-worklets', () => ({createWorkletRuntime() {}}));

function setUp() {
  const session = createAudioSession();
  return {
    microphone: createMicrophone(session),
    player: createPlayer(session, createDevice().foreground),
    listener: {onSamples: jest.fn(), onLost: jest.fn()},
  };
}

function expectReleased() {
  expect(audio).toMatchObject({
    recording: false,
    session: null,
    observed: false,
  });
  expect(handlers.size).toBe(0);
}

// The library logs each error that it parses.
jest.spyOn(console, 'log').mockImplementation();
beforeEach(resetAudio);

describe('the microphone', () => {
  it('gives unprocessed samples at each buffer’s own rate, and releases everything', async () => {
    const {microphone, listener} = setUp();
    const open = await microphone.open(listener);
    expect(audio).toMatchObject({
      recording: true,
      session: 'record/measurement',
      questions: 0,
    });

    const samples = Float32Array.of(0.5, -0.5);
    emitAudio('audioReady', {buffer: nativeBuffer(samples, 16000)});
    emitAudio('audioReady', {buffer: nativeBuffer(samples, 44100)});
    expect(listener.onSamples.mock.calls).toEqual([
      [samples, 16000],
      [samples, 44100],
    ]);

    await open.close();
    expectReleased();
  });

  it('asks when the permission is undecided', async () => {
    const {microphone, listener} = setUp();
    audio.permission = 'Undetermined';
    await microphone.open(listener);
    expect(audio).toMatchObject({questions: 1, recording: true});
  });

  it('asks once though Android calls a refusal undecided, and sees a later yes', async () => {
    const {microphone, listener} = setUp();
    audio.permission = audio.answer = 'Undetermined';
    await expect(microphone.open(listener)).rejects.toMatchObject({
      fault: 'denied',
    });
    await expect(microphone.open(listener)).rejects.toMatchObject({
      fault: 'denied',
    });
    expect(audio.questions).toBe(1);

    audio.permission = 'Granted';
    await microphone.open(listener);
    expect(audio.recording).toBe(true);
  });

  it.each([
    ['denied', {permission: 'Denied'}],
    ['busy', {inCall: true}],
    ['busy', {starts: false}],
    ['missing', {starts: false, inputs: []}],
  ])('is %s with %j, and holds nothing', async (fault, state) => {
    const {microphone, listener} = setUp();
    Object.assign(audio, state);
    await expect(microphone.open(listener)).rejects.toMatchObject({fault});
    expectReleased();
  });

  it.each([
    ['interruption', {type: 'began'}, 1],
    ['interruption', {type: 'ended'}, 0],
    ['recorderError', {message: 'Disconnected'}, 1],
  ])('on %s %j reports %i losses', async (event, body, losses) => {
    const {microphone, listener} = setUp();
    await microphone.open(listener);
    emitAudio(event, body);
    expect(listener.onLost).toHaveBeenCalledTimes(losses);
  });
});

describe('the microphone on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    jest.useFakeTimers();
  });
  afterEach(() => jest.useRealTimers());

  it('leaves the resampling to the library, a frame at a time', async () => {
    const {microphone, listener} = setUp();
    await (await microphone.open(listener)).close();
    expect(audio.format).toMatchObject({sampleRate: 16000, bufferLength: 640});
  });

  it('is lost once when a headset comes, and not after it is closed', async () => {
    const {microphone, listener} = setUp();
    const open = await microphone.open(listener);
    await jest.advanceTimersByTimeAsync(3000);
    expect(listener.onLost).not.toHaveBeenCalled();

    audio.inputs.push({id: '2', name: 'Headset'});
    await jest.advanceTimersByTimeAsync(3000);
    await open.close();
    audio.inputs.pop();
    await jest.advanceTimersByTimeAsync(3000);
    expect(listener.onLost).toHaveBeenCalledTimes(1);
  });
});

describe.each(['android', 'ios'] as const)('the player on %s', os => {
  beforeEach(() => {
    Platform.OS = os;
    setAppState('active');
    writeFileSync(`${BUNDLE}/reciter/112.json`, '["قُلْ"]');
    writeFileSync(`${BUNDLE}/reciter/112001.opus`, 'first');
    writeFileSync(`${BUNDLE}/reciter/112002.opus`, 'second');
  });

  it('reads the pack’s text, and null for what the build lacks', async () => {
    const {player} = setUp();
    expect(await player.readText('112.json')).toBe('["قُلْ"]');
    expect(await player.readText('113.json')).toBeNull();
    await expect(player.play('113001.opus', 0, 1)).rejects.toThrow();
  });

  it('plays a stretch to its end and lets the speaker go', async () => {
    const done = setUp().player.play('112001.opus', 1.5, 2.25);
    await settle();
    expect(audio).toMatchObject({
      played: [['first', 1.5, 0.75]],
      session: 'playback/spokenAudio',
    });
    emitAudio('ended');
    await done;
    expect(audio).toMatchObject({running: false, session: null});
  });

  it('stays silent when stopped while decoding', async () => {
    const {player} = setUp();
    const done = player.play('112001.opus', 0, 1);
    player.stop();
    await done;
    expect(audio.played).toEqual([]);
  });

  it('ends one stretch for the next, and that one in the background', async () => {
    const {player} = setUp();
    const first = player.play('112001.opus', 0, 1);
    await settle();
    const second = player.play('112002.opus', 0, 1);
    await first;
    await settle();
    expect(audio.played.map(([file]) => file)).toEqual(['first', 'second']);
    setAppState('background');
    await second;
    expect(audio).toMatchObject({running: false, contexts: 1});
  });

  it('leaves the session to a microphone that opens as it stops', async () => {
    const {player, microphone, listener} = setUp();
    const done = player.play('112001.opus', 0, 1);
    await settle();
    const open = await microphone.open(listener);
    player.stop();
    await done;
    expect(audio.session).toBe('record/measurement');
    await open.close();
  });
});
