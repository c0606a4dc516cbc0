import {Platform} from 'react-native';
import {
  AudioManager,
  AudioRecorder,
  type SessionOptions,
} from 'react-native-audio-api';
import {FRAME_SAMPLES, SAMPLE_RATE} from '../src/model/audio/frame';
import {
  type Microphone,
  MicrophoneError,
  type MicrophoneFault,
  type MicrophoneListener,
  type OpenMicrophone,
} from '../src/ports/Microphone';
import type {AudioSession} from './audioSession';

/** The other modes' voice processing takes a distant imam for noise. */
const UNPROCESSED: SessionOptions = {
  iosCategory: 'record',
  iosMode: 'measurement',
};
const WISHED_FORMAT = {
  sampleRate: SAMPLE_RATE,
  bufferLength: FRAME_SAMPLES,
  channelCount: 1,
};
const INPUTS_POLL_MS = 1000;

/** The recorder returns its failures. */
function throwIfFailed(
  result: {status: 'success'} | {status: 'error'; message: string},
): void {
  if (result.status === 'error') {
    throw new Error(result.message);
  }
}

function watchInterruptions(onInterrupted: () => void): () => void {
  // On Android this kind of focus also holds back other apps' notification sounds.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  const subscription = AudioManager.addSystemEventListener(
    'interruption',
    ({type}) => {
      if (type === 'began') {
        onInterrupted();
      }
    },
  );
  return () => {
    subscription.remove();
    AudioManager.observeAudioInterruptions(false);
  };
}

/**
 * When a headset comes or goes, Android's recorder moves to the new input, keeps the old one's
 * rate and channel count, and sends no event. Only a new recorder reads them afresh.
 */
function watchInputs(onChanged: () => void): () => void {
  let known: string | undefined;

  async function look(): Promise<void> {
    const {availableInputs} = await AudioManager.getDevicesInfo();
    const inputs = availableInputs
      .map(({id}) => id)
      .sort()
      .join();
    if (inputs !== (known ?? inputs)) {
      onChanged();
    }
    known = inputs;
  }

  look();
  const timer = setInterval(look, INPUTS_POLL_MS);
  return () => clearInterval(timer);
}

async function record(
  session: AudioSession,
  listener: MicrophoneListener,
): Promise<OpenMicrophone> {
  const releaseSession = await session.claim(UNPROCESSED);
  const recorder = new AudioRecorder();
  const onLost = (): void => listener.onLost();
  const watches = [watchInterruptions(onLost)];
  if (Platform.OS === 'android') {
    watches.push(watchInputs(onLost));
  }

  async function close(): Promise<void> {
    watches.forEach(stop => stop());
    await recorder.stop();
    recorder.clearOnAudioReady();
    recorder.clearOnError();
    await releaseSession();
  }

  try {
    recorder.onError(onLost);
    throwIfFailed(
      recorder.onAudioReady(WISHED_FORMAT, ({buffer}) =>
        listener.onSamples(buffer.getChannelData(0), buffer.sampleRate),
      ),
    );
    throwIfFailed(await recorder.start());
  } catch (error) {
    await close();
    throw error;
  }
  return {close};
}

async function findFault(): Promise<MicrophoneFault> {
  const {availableInputs} = await AudioManager.getDevicesInfo();
  return availableInputs.length === 0 ? 'missing' : 'busy';
}

export function createMicrophone(session: AudioSession): Microphone {
  let question: Promise<unknown> | undefined;

  /**
   * Asks once a launch. Android calls a final refusal 'Undetermined' too, and every request sends
   * the app to the background and back, which opens the microphone again, without end.
   */
  async function isPermitted(): Promise<boolean> {
    if ((await AudioManager.checkRecordingPermissions()) === 'Undetermined') {
      await (question ??= AudioManager.requestRecordingPermissions());
    }
    return (await AudioManager.checkRecordingPermissions()) === 'Granted';
  }

  return {
    async open(listener) {
      if (!(await isPermitted())) {
        throw new MicrophoneError('denied');
      }
      try {
        return await record(session, listener);
      } catch {
        throw new MicrophoneError(await findFault());
      }
    },
  };
}
