import type {InferenceSession} from 'onnxruntime-common';
import {FRAME_SAMPLES, framesIn, type Frame} from '../src/model/audio/frame';
import type {Checker} from '../src/ports/Checker';
import type {FrameStream} from '../src/ports/Recogniser';
import {
  loadModel,
  requireWholeFrames,
  toFrames,
  toTensor,
  type Runtime,
} from './runtime';

/** The model hears one window at a time, as it did in training. */
const WINDOW_FRAMES = framesIn(10);
/** Frames this near a window's edge lack context, and are taken from its neighbour. */
const MARGIN_FRAMES = framesIn(1);

export function createChecker(runtime: Runtime): Checker {
  return {
    async open(engine) {
      try {
        return openStream(runtime, await loadModel(runtime, engine));
      } catch (cause) {
        throw new Error(`The checking engine won't load: ${cause}`);
      }
    },
  };
}

function openStream(runtime: Runtime, session: InferenceSession): FrameStream {
  const window = new Float32Array(WINDOW_FRAMES * FRAME_SAMPLES);
  let filled = 0;
  let given = 0;

  async function framesUpTo(end: number): Promise<Frame[]> {
    const output = await session.run({samples: toTensor(runtime, window)});
    return toFrames(output.frames).slice(given, end);
  }

  async function slide(): Promise<Frame[]> {
    const frames = await framesUpTo(WINDOW_FRAMES - MARGIN_FRAMES);
    given = MARGIN_FRAMES;
    filled = 2 * MARGIN_FRAMES * FRAME_SAMPLES;
    window.copyWithin(0, window.length - filled).fill(0, filled);
    return frames;
  }

  return {
    async hear(samples) {
      requireWholeFrames(samples);
      const frames: Frame[] = [];
      for (let at = 0; at < samples.length;) {
        const piece = samples.subarray(at, at + window.length - filled);
        window.set(piece, filled);
        filled += piece.length;
        at += piece.length;
        if (filled === window.length) {
          frames.push(...(await slide()));
        }
      }
      return frames;
    },
    finish: () =>
      framesUpTo(filled / FRAME_SAMPLES).finally(() => session.release()),
  };
}
