import type {InferenceSession, Tensor} from 'onnxruntime-common';
import {FRAME_SAMPLES, type Frame} from '../src/model/audio/frame';
import type {FrameStream, Recogniser} from '../src/ports/Recogniser';
import {
  loadModel,
  requireWholeFrames,
  toFrames,
  toTensor,
  type ModelSource,
  type Runtime,
} from './runtime';

// Both follow from the network in training/listener.py.
const LOOK_AHEAD_FRAMES = 8;
const [STATE_ROWS, STATE_WIDTH] = [149, 192];

/** Longer input runs in pieces, so that the runtime's memory stays small. */
const LONGEST_RUN = 50 * FRAME_SAMPLES;

/** Loads the listener at its first use, keeps it, and tries again after a failure. */
export function createRecogniser(
  runtime: Runtime,
  model: () => Promise<ModelSource>,
): Recogniser {
  let loading: Promise<InferenceSession> | undefined;
  return {
    async open() {
      try {
        loading ??= model().then(source => loadModel(runtime, source));
        return openStream(runtime, await loading);
      } catch (cause) {
        loading = undefined;
        throw new Error(`The listening model won't load: ${cause}`);
      }
    },
  };
}

function openStream(runtime: Runtime, session: InferenceSession): FrameStream {
  let state: Tensor = new runtime.Tensor(
    'float32',
    new Float32Array(STATE_ROWS * STATE_WIDTH),
    [STATE_ROWS, STATE_WIDTH],
  );
  // The model runs late by its look-ahead, so its first frames lie before the audio.
  let early = LOOK_AHEAD_FRAMES;

  async function hear(samples: Float32Array): Promise<Frame[]> {
    requireWholeFrames(samples);
    const frames: Frame[] = [];
    for (let at = 0; at < samples.length; at += LONGEST_RUN) {
      const piece = toTensor(runtime, samples.subarray(at, at + LONGEST_RUN));
      const output = await session.run({samples: piece, state});
      state = output.next;
      frames.push(...toFrames(output.frames));
    }
    early -= frames.splice(0, early).length;
    return frames;
  }

  return {
    hear,
    finish: () => hear(new Float32Array(LOOK_AHEAD_FRAMES * FRAME_SAMPLES)),
  };
}
