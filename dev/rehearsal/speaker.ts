import {SAMPLE_RATE} from '../../src/model/audio/frame';

/** Room for a late timer, so that the pieces join without a click. */
const LEAD_SECONDS = 0.1;

/** Gives a function that plays 16 kHz pieces aloud, each straight after the last. */
export function createSpeaker(): (samples: Float32Array) => void {
  let context: AudioContext | undefined;
  let end = 0;
  return samples => {
    context ??= new AudioContext({sampleRate: SAMPLE_RATE});
    const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
    buffer.getChannelData(0).set(samples);
    const source = new AudioBufferSourceNode(context, {buffer});
    const start =
      end > context.currentTime ? end : context.currentTime + LEAD_SECONDS;
    source.connect(context.destination);
    source.start(start);
    end = start + buffer.duration;
  };
}
