import {
  MicrophoneError,
  type Microphone,
  type MicrophoneFault,
} from '../../src/ports/Microphone';
import captureUrl from './capture.worklet?worker&url';

/** Voice processing would treat a distant imam as noise. */
const UNPROCESSED = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const FAULTS: Record<string, MicrophoneFault | undefined> = {
  NotAllowedError: 'denied',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

async function openStream(): Promise<MediaStream> {
  try {
    return await navigator.mediaDevices.getUserMedia({audio: UNPROCESSED});
  } catch (error) {
    throw new MicrophoneError(FAULTS[(error as Error).name] ?? 'missing');
  }
}

export const browserMicrophone: Microphone = {
  async open(listener) {
    const stream = await openStream();
    const [track] = stream.getAudioTracks();
    track.onended = () => listener.onLost();

    const context = new AudioContext();
    await context.audioWorklet.addModule(captureUrl);
    const capture = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });
    capture.port.onmessage = ({data}) =>
      listener.onSamples(data, context.sampleRate);
    context.createMediaStreamSource(stream).connect(capture);

    return {
      async close() {
        capture.port.close();
        track.stop();
        await context.close();
      },
    };
  },
};
