import {statSync} from 'node:fs';
import * as runtime from 'onnxruntime-node';
import {hearFiles, openModel} from '../../scripts/hearing';
import {createChecker} from '../../speech/checker';
import {createRecogniser} from '../../speech/recogniser';
import {FRAME_SAMPLES, isVoiced, type Frame} from '../../src/model/audio/frame';
import {BLANK, formsOf, toSymbols} from '../../src/model/pronunciation';
import type {FrameStream} from '../../src/ports/Recogniser';
import {wordsIn} from '../standins/script';
import {
  NO_RECORDINGS,
  ayahRecordings,
  hasRecordings,
} from '../support/recordings';

function hiss(frames: number) {
  let seed = 1;
  return Float32Array.from({length: frames * FRAME_SAMPLES}, () => {
    seed = (seed * 16807) % 2147483647;
    return (seed / 2147483647 - 0.5) / 50;
  });
}

async function play(
  stream: FrameStream,
  samples: Float32Array,
  blockFrames: number,
) {
  const block = blockFrames * FRAME_SAMPLES;
  const frames: Frame[] = [];
  for (let at = 0; at < samples.length; at += block) {
    frames.push(...(await stream.hear(samples.subarray(at, at + block))));
  }
  return [...frames, ...(await stream.finish())];
}

function bestGuess(frames: Frame[]) {
  const path = frames.map(({sounds}) => sounds.indexOf(Math.max(...sounds)));
  return toSymbols(
    path.filter((sound, i) => sound !== BLANK && sound !== path[i - 1]),
  );
}

describe.each([
  ['listener', 6e6],
  ['checker', 25e6],
] as const)('the %s', (model, mostBytes) => {
  test('is small enough to ship', () => {
    expect(statSync(`speech/weights/${model}.onnx`).size).toBeLessThan(
      mostBytes,
    );
  });

  test.each([0, 1, 250, 263])(
    'gives a frame for each of %i fed',
    async count => {
      expect(await play(await openModel(model), hiss(count), 77)).toHaveLength(
        count,
      );
    },
  );

  test.each([
    ['zeros', new Float32Array(100 * FRAME_SAMPLES)],
    ['hiss', hiss(100)],
  ])('hears nothing in %s', async (_, samples) => {
    const frames = await play(await openModel(model), samples, 3);
    expect(frames.every(({sounds}) => sounds.every(Number.isFinite))).toBe(
      true,
    );
    expect(bestGuess(frames)).toBe('');
    expect(frames.filter(isVoiced)).toEqual([]);
  });

  test('refuses a part of a frame', async () => {
    const stream = await openModel(model);
    await expect(stream.hear(new Float32Array(1000))).rejects.toThrow(
      'whole frames',
    );
    await stream.finish();
  });

  (hasRecordings ? test : test.skip)(
    hasRecordings ? 'names the sounds of a real recitation' : NO_RECORDINGS,
    async () => {
      const frames: Frame[] = [];
      for await (const block of hearFiles(
        ayahRecordings('shuraim', 67, 1, 3),
        model,
      )) {
        frames.push(...block.frames);
      }
      const heard = bestGuess(frames);
      const exact = wordsIn('67:1-3').filter(word =>
        formsOf(word).some(({sounds}) => heard.includes(toSymbols(sounds))),
      );
      expect(exact.length).toBeGreaterThan(15);
      expect(frames.filter(isVoiced).length).toBeGreaterThan(
        0.8 * frames.length,
      );
    },
  );
});

test('two streams of one listener keep apart', async () => {
  const alone = await play(await openModel('listener'), hiss(30), 3);
  const [beside] = await Promise.all([
    play(await openModel('listener'), hiss(30), 3),
    play(await openModel('listener'), hiss(30).reverse(), 3),
  ]);
  expect(beside).toEqual(alone);
});

test('a listener that failed to load is tried again, then kept', async () => {
  const model = jest
    .fn()
    .mockResolvedValueOnce(new Uint8Array([1, 2, 3]))
    .mockResolvedValue('speech/weights/listener.onnx');
  const recogniser = createRecogniser(runtime, model);
  await expect(recogniser.open()).rejects.toThrow(
    "The listening model won't load",
  );
  await recogniser.open();
  await recogniser.open();
  expect(model).toHaveBeenCalledTimes(2);
});

test('a file that is no engine is named as the cause', async () => {
  await expect(createChecker(runtime).open('package.json')).rejects.toThrow(
    "The checking engine won't load",
  );
});

test('the checker joins its windows without a gap or a repeat', async () => {
  // This engine answers each frame with that frame's first sample.
  const echoing = {
    run: async ({samples}: {samples: {data: Float32Array}}) => ({
      frames: {
        data: Float32Array.from(
          {length: (samples.data.length / FRAME_SAMPLES) * 37},
          (_, i) => samples.data[Math.floor(i / 37) * FRAME_SAMPLES],
        ),
      },
    }),
    release: jest.fn(),
  };
  const checker = createChecker({
    Tensor: runtime.Tensor,
    InferenceSession: {create: jest.fn().mockResolvedValue(echoing)},
  });
  const numbered = Float32Array.from({length: 700 * FRAME_SAMPLES}, (_, i) =>
    Math.floor(i / FRAME_SAMPLES),
  );
  const frames = await play(await checker.open('engine'), numbered, 33);
  expect(frames.map(({voice}) => voice)).toEqual([...Array(700).keys()]);
  expect(echoing.release).toHaveBeenCalledTimes(1);
});
