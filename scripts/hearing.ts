import {join} from 'node:path';
import * as runtime from 'onnxruntime-node';
import {readAudio} from './audio';
import {createChecker} from '../speech/checker';
import {createRecogniser} from '../speech/recogniser';
import {BLOCK_SAMPLES, SAMPLE_RATE, type Frame} from '../src/model/audio/frame';
import type {FrameStream} from '../src/ports/Recogniser';

export type Model = 'listener' | 'checker';

export interface HeardBlock {
  samples: Float32Array;
  frames: Frame[];
  /** The seconds of audio fed so far. */
  at: number;
}

const WEIGHTS = join(__dirname, '../speech/weights');
const recogniser = createRecogniser(runtime, async () =>
  join(WEIGHTS, 'listener.onnx'),
);
const checker = createChecker(runtime);

export function openModel(model: Model): Promise<FrameStream> {
  return model === 'listener'
    ? recogniser.open()
    : checker.open(join(WEIGHTS, 'checker.onnx'));
}

/** Plays recordings, one after another, to a model in the app's own block size. */
export async function* hearFiles(
  files: readonly string[],
  model: Model = 'listener',
): AsyncGenerator<HeardBlock> {
  const stream = await openModel(model);
  let fed = 0;
  for (const file of files) {
    for await (const block of readAudio(file, BLOCK_SAMPLES)) {
      const samples = new Float32Array(BLOCK_SAMPLES);
      samples.set(block);
      fed += BLOCK_SAMPLES;
      yield {
        samples,
        frames: await stream.hear(samples),
        at: fed / SAMPLE_RATE,
      };
    }
  }
  yield {
    samples: new Float32Array(),
    frames: await stream.finish(),
    at: fed / SAMPLE_RATE,
  };
}
