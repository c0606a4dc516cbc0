import {FRAME_SAMPLES, SAMPLE_RATE} from '../audio/frame';
import type {Stretch} from '../memorisation/Tape';

const KEPT = 40 * SAMPLE_RATE;

/** The latest samples, of which only short stretches are ever read. */
export class RecentAudio {
  private readonly ring = new Float32Array(KEPT);
  private length = 0;

  add(samples: Float32Array): void {
    for (let taken = 0; taken < samples.length;) {
      const at = this.length % KEPT;
      const part = samples.subarray(taken, taken + KEPT - at);
      this.ring.set(part, at);
      taken += part.length;
      this.length += part.length;
    }
  }

  /** The level in decibels of each frame. Null unless the whole stretch is kept. */
  levelsOf({from, to}: Stretch): number[] | null {
    const [start, end] = [from * FRAME_SAMPLES, to * FRAME_SAMPLES];
    if (start < Math.max(0, this.length - KEPT) || end > this.length) {
      return null;
    }
    return Array.from({length: to - from}, (_, frame) =>
      this.levelAt((start + frame * FRAME_SAMPLES) % KEPT),
    );
  }

  /** Of the samples' differences, which leaves out the low hum behind closed lips. */
  private levelAt(start: number): number {
    const {ring} = this;
    let energy = 1e-10;
    for (let i = start + 1; i < start + FRAME_SAMPLES; i++) {
      const change = ring[i] - ring[i - 1];
      energy += change * change;
    }
    return 10 * Math.log10(energy);
  }
}
