import {
  type AudioBuffer,
  AudioContext,
  type SessionOptions,
} from 'react-native-audio-api';
import type {Watched} from '../src/ports/Device';
import type {Player} from '../src/ports/Player';
import {createSerial} from '../src/services/serial';
import type {AudioSession} from './audioSession';
import {readBundledBytes, readBundledText} from './bundled';

/** Heard with the ring switch on silent too: the user asked for it. */
const SPOKEN: SessionOptions = {
  iosCategory: 'playback',
  iosMode: 'spokenAudio',
};

interface Stretch {
  buffer: AudioBuffer;
  fromSeconds: number;
  toSeconds: number;
}

async function sound(
  context: AudioContext,
  {buffer, fromSeconds, toSeconds}: Stretch,
  stopped: AbortSignal,
): Promise<void> {
  await context.resume();
  if (stopped.aborted) {
    return;
  }
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.connect(context.destination);
  await new Promise(resolve => {
    source.onEnded = resolve;
    stopped.addEventListener('abort', resolve);
    source.start(0, fromSeconds, toSeconds - fromSeconds);
  });
  source.stop();
  source.disconnect();
}

export function createPlayer(
  session: AudioSession,
  foreground: Watched<boolean>,
): Player {
  const inTurn = createSerial();
  let playing: AbortController | undefined;
  // Each context starts a JavaScript runtime of its own, so one is kept and suspended.
  let context: AudioContext | undefined;

  const stop = (): void => playing?.abort();
  // iOS cuts the sound in the background and never says that it ended.
  foreground.subscribe(stop);

  return {
    readText: file => readBundledText(`reciter/${file}`),
    stop,
    play(file, fromSeconds, toSeconds) {
      stop();
      const {signal} = (playing = new AbortController());
      return inTurn(async () => {
        context ??= new AudioContext();
        const buffer = await context.decodeAudioData(
          await readBundledBytes(`reciter/${file}`),
        );
        if (signal.aborted) {
          return;
        }
        const releaseSession = await session.claim(SPOKEN);
        try {
          await sound(context, {buffer, fromSeconds, toSeconds}, signal);
        } finally {
          await context.suspend();
          await releaseSession();
        }
      });
    },
  };
}
