import fc from 'fast-check';
import {LevelMeter} from '../../../src/model/audio/LevelMeter';
import {Resampler} from '../../../src/model/audio/Resampler';
import {tone} from '../../standins/microphone';

function resample(...pieces: [Float32Array, number][]) {
  const output: number[] = [];
  const resampler = new Resampler(samples =>
    samples.forEach(sample => output.push(sample)),
  );
  pieces.forEach(([samples, rate]) => resampler.push(samples, rate));
  return output;
}

/** Against a full-scale tone, leaving out the ends. */
function decibels(samples: number[]) {
  const middle = samples.slice(50, -50);
  return (
    10 *
    Math.log10((2 * middle.reduce((sum, x) => sum + x * x, 0)) / middle.length)
  );
}

describe('the resampler', () => {
  test.each([8000, 11025, 16000, 22050, 24000, 32000, 44100, 48000, 96000])(
    'keeps a voice at %i Hz in pitch, time and level',
    rate => {
      for (const hertz of [200, 1000, 2500]) {
        const output = resample([tone(0.2, {rate, hertz, amplitude: 1}), rate]);
        const ideal = tone(0.2, {hertz, amplitude: 1});
        expect(ideal.length - output.length).toBeLessThanOrEqual(12);
        expect(decibels(output.map((x, i) => x - ideal[i]))).toBeLessThan(-40);
      }
    },
  );

  test.each([44100, 48000])(
    'at %i Hz passes a seen’s hiss and stops what would alias onto it',
    rate => {
      const gainAt = (hertz: number) =>
        decibels(resample([tone(0.2, {rate, hertz, amplitude: 1}), rate]));
      expect(gainAt(6000)).toBeGreaterThan(-1);
      expect(Math.max(...[11000, 14000, 20000].map(gainAt))).toBeLessThan(-48);
    },
  );

  test('gives the same samples however the input is cut', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 8000, max: 96000}),
        fc.array(fc.nat(2000)),
        (rate, cuts) => {
          const input = tone(2000 / rate, {rate});
          const edges = [0, ...cuts.sort((a, b) => a - b)];
          const pieces = edges.map((from, i): [Float32Array, number] => [
            input.subarray(from, edges[i + 1]),
            rate,
          ]);
          expect(resample(...pieces).join()).toBe(
            resample([input, rate]).join(),
          );
        },
      ),
      {seed: 1, numRuns: 30},
    );
  });

  test('loses no time when the rate changes', () => {
    const pieces = [48000, 8000, 44100, 16000].map(
      (rate): [Float32Array, number] => [tone(0.5, {rate}), rate],
    );
    expect(resample(...pieces)).toHaveLength(32000);
  });
});

describe('the sound level', () => {
  const after = (
    meter: LevelMeter,
    seconds: number,
    amplitude: number,
    voiced = true,
  ) =>
    Array.from({length: seconds * 10}, () =>
      meter.add(tone(0.1, {amplitude}), voiced),
    ).at(-1)!;

  test.each([
    [0.001, 'faint'],
    [0.02, 'good'],
    [0.7, 'good'],
    [1.5, 'loud'],
  ])('a voice of amplitude %f is %s', (amplitude, hearing) => {
    expect(after(new LevelMeter(), 3, amplitude).hearing).toBe(hearing);
  });

  test('a breath or one soft syllable doesn’t change the words, and a long silence does', () => {
    const meter = new LevelMeter();
    after(meter, 3, 0.02);
    expect(after(meter, 0.3, 0.001).hearing).toBe('good');
    expect(after(meter, 2, 0, false)).toEqual({level: 0, hearing: 'good'});
    expect(after(meter, 3, 0.1, false).hearing).toBe('quiet');
  });
});
