import type {InferenceSession, Tensor} from 'onnxruntime-common';
import {FRAME_SAMPLES, type Frame} from '../src/model/audio/frame';
import {SOUND_COUNT} from '../src/model/pronunciation/sounds';

/** What the phone's, the browser's and Node's builds of ONNX Runtime all export. */
export interface Runtime {
  InferenceSession: typeof InferenceSession;
  Tensor: typeof Tensor;
}

/** A model's path, URL or bytes. */
export type ModelSource = string | Uint8Array;

// More threads would only spin between blocks, on the battery.
const OPTIONS: InferenceSession.SessionOptions = {
  intraOpNumThreads: 1,
  interOpNumThreads: 1,
  graphOptimizationLevel: 'all',
};

export function loadModel(
  {InferenceSession: sessions}: Runtime,
  source: ModelSource,
): Promise<InferenceSession> {
  // `create` has an overload for each, and none for their union.
  return typeof source === 'string'
    ? sessions.create(source, OPTIONS)
    : sessions.create(source, OPTIONS);
}

/** Copies the samples, because the phone's runtime reads a view from the start of its buffer. */
export function toTensor(runtime: Runtime, samples: Float32Array): Tensor {
  return new runtime.Tensor('float32', samples.slice(), [samples.length]);
}

/** Each row of a model's output holds the sounds' log-probabilities, then the voice's probability. */
export function toFrames(output: Tensor): Frame[] {
  const rows = (output.data as Float32Array).slice();
  const frames: Frame[] = [];
  for (let at = 0; at < rows.length; at += SOUND_COUNT + 1) {
    frames.push({
      sounds: rows.subarray(at, at + SOUND_COUNT),
      voice: rows[at + SOUND_COUNT],
    });
  }
  return frames;
}

export function requireWholeFrames({length}: Float32Array): void {
  if (length % FRAME_SAMPLES !== 0) {
    throw new RangeError(
      `A model hears whole frames of ${FRAME_SAMPLES} samples, not ${length} samples.`,
    );
  }
}
