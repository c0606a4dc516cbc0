import {usualReading, type Sound} from '../pronunciation';
import {nextKey, soundIndex} from './soundIndex';

/** A key that stands more often than this says too little to be worth its cost. */
const TOO_COMMON = 1200;
/** Hits vote for one place while the text and the audio drift apart by less than this. */
const DRIFT = 8;
/** A vote fades over this many heard sounds. */
const MEMORY = 40;

/** Proposes places whose consonants are the ones just heard. */
export class Seeder {
  private key = 0;
  private heard = 0;
  private readonly index = soundIndex();
  private readonly length = usualReading().sounds.length;
  private readonly votes = new Float32Array(this.length / DRIFT + 3);
  private readonly votedAt = new Int32Array(this.votes.length);

  /** Up to `most` places for this sound, those that earlier sounds agree with first. */
  hear(sound: Sound, most: number): number[] {
    const heard = ++this.heard;
    const key = nextKey(this.key, sound);
    const changed = key !== this.key;
    this.key = key;
    const {counts, last, earlier} = this.index;
    if (!changed || most === 0 || counts[key] > TOO_COMMON) {
      return [];
    }
    const {votes, votedAt, length} = this;
    const weight = Math.log((4 * TOO_COMMON) / counts[key]);
    const offset = length - (heard % length);
    const ranked = new Float64Array(counts[key]);
    for (let place = last[key], i = 0; place > 0; place = earlier[place]) {
      const bin = Math.floor(((place + offset) % length) / DRIFT);
      const left = votes[bin] * (MEMORY - heard + votedAt[bin]);
      const right = votes[bin + 1] * (MEMORY - heard + votedAt[bin + 1]);
      const vote = weight + Math.max(0, left, right) / MEMORY;
      votes[bin] = votes[bin + 1] = vote;
      votedAt[bin] = votedAt[bin + 1] = heard;
      // The vote and the place in one number, so that the native sort can rank them.
      ranked[i++] = Math.round(vote * 16) * length + place;
    }
    return Array.from(ranked.sort().slice(-most), rank => rank % length);
  }
}
