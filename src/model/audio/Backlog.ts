import {BLOCK_SAMPLES, SAMPLE_RATE} from './frame';

/** A page that is further behind than this is of no use to someone who is following. */
export const BACKLOG_SAMPLES = 10 * SAMPLE_RATE;

/** A second of frames at once is as much as the rules can take without stalling the screen. */
export const CATCH_UP_BLOCKS = 8;

/** The audio that waits for the recogniser, in a fixed amount of memory. */
export class Backlog {
  private readonly samples = new Float32Array(BACKLOG_SAMPLES);
  private length = 0;

  /** False when there was no room, and the older audio was dropped to get back to the present. */
  add(samples: Float32Array): boolean {
    const fits = this.length + samples.length <= BACKLOG_SAMPLES;
    const kept = fits ? samples : samples.subarray(-BACKLOG_SAMPLES);
    const at = fits ? this.length : 0;
    this.samples.set(kept, at);
    this.length = at + kept.length;
    return fits;
  }

  /** One block, or several when more wait, since a larger call costs the model less per frame. */
  take(unit: number = BLOCK_SAMPLES): Float32Array | null {
    const most = Math.min(this.length, CATCH_UP_BLOCKS * BLOCK_SAMPLES);
    const count = most - (most % unit);
    if (count === 0) {
      return null;
    }
    const taken = this.samples.slice(0, count);
    this.samples.copyWithin(0, count, this.length);
    this.length -= count;
    return taken;
  }
}
