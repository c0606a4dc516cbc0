import {SAMPLE_RATE} from './frame';

/** The filter's reach to each side, in periods of the lower rate. Its cost grows with this. */
const REACH = 5;

/** The steps between two input samples. 160 is exact for 44.1 kHz, 48 kHz and the headsets' rates. */
const PHASES = 160;
const TICKS_PER_PHASE = SAMPLE_RATE / PHASES;

/** A Hamming-windowed sinc, centred `shift` samples after the middle tap. */
function lowPass(taps: number, cutoff: number, shift: number): number[] {
  const half = taps / 2;
  const weights = Array.from({length: taps}, (_, tap) => {
    const angle = Math.PI * (tap - half + 1 - shift);
    const sinc = angle === 0 ? 1 : Math.sin(angle * cutoff) / (angle * cutoff);
    return sinc * (0.54 + 0.46 * Math.cos(angle / half));
  });
  const gain = weights.reduce((sum, weight) => sum + weight);
  return weights.map(weight => weight / gain);
}

/** A polyphase filter from one rate to 16 kHz. */
class Filter {
  private readonly rate: number;
  private readonly cutoff: number;
  private readonly taps: number;
  private readonly kernels: (number[] | undefined)[] = Array(PHASES);
  /** The input that later outputs still need. */
  private held: Float32Array;
  /** How far the next output lies past an input sample, in 16,000ths of one. */
  private ticks = 0;

  constructor(rate: number) {
    this.rate = rate;
    this.cutoff = Math.min(1, SAMPLE_RATE / rate);
    this.taps = 4 * Math.ceil(REACH / this.cutoff / 2);
    this.held = new Float32Array(this.taps / 2 - 1);
  }

  push(samples: Float32Array): Float32Array {
    const {rate, taps, kernels} = this;
    const input = new Float32Array(this.held.length + samples.length);
    input.set(this.held);
    input.set(samples, this.held.length);

    const room = (input.length - taps + 1) * SAMPLE_RATE - this.ticks;
    const count = Math.max(0, Math.ceil(room / rate));
    const output = new Float32Array(count);
    let {ticks} = this;
    let start = 0;
    for (let n = 0; n < count; n++) {
      const phase = (ticks - (ticks % TICKS_PER_PHASE)) / TICKS_PER_PHASE;
      const kernel = (kernels[phase] ??= lowPass(
        taps,
        this.cutoff,
        phase / PHASES,
      ));
      let sum = 0;
      // Four taps a turn: without a JIT the loop itself costs as much as a tap.
      for (let tap = 0, at = start; tap < taps; tap += 4, at += 4) {
        sum +=
          kernel[tap] * input[at] +
          kernel[tap + 1] * input[at + 1] +
          kernel[tap + 2] * input[at + 2] +
          kernel[tap + 3] * input[at + 3];
      }
      output[n] = sum;
      const ahead = ticks + rate;
      ticks = ahead % SAMPLE_RATE;
      start += (ahead - ticks) / SAMPLE_RATE;
    }
    this.ticks = ticks;
    this.held = input.slice(start);
    return output;
  }

  /** Gives the outputs that were waiting for more input. */
  drain(): Float32Array {
    return this.push(new Float32Array(this.taps / 2));
  }
}

/**
 * Turns a stream of any rate into 16 kHz. The rate may change between two pushes.
 * A phone's recorder converts natively, so its samples pass untouched; a browser's need the filter.
 */
export class Resampler {
  private readonly emit: (samples: Float32Array) => void;
  private rate = SAMPLE_RATE;
  private filter: Filter | null = null;

  constructor(emit: (samples: Float32Array) => void) {
    this.emit = emit;
  }

  push(samples: Float32Array, sampleRate: number): void {
    const rate = Math.round(sampleRate);
    if (rate !== this.rate) {
      if (this.filter) {
        this.emit(this.filter.drain());
      }
      this.rate = rate;
      this.filter = rate === SAMPLE_RATE ? null : new Filter(rate);
    }
    this.emit(this.filter ? this.filter.push(samples) : samples);
  }
}
