import {framesIn} from '../audio/frame';
import {usualReading} from '../pronunciation';
import {nextKey, soundIndex} from './soundIndex';
import type {HeardSound} from './SoundPicker';

/** A key that stands more often than this says too little to be worth its cost. */
const TOO_COMMON = 1200;
/** Hits vote for one place while the text and the audio drift apart by less than this. */
const DRIFT = 8;
/** A vote fades over this many heard sounds. */
const MEMORY = 40;
/** A faint consonant may be real or not, so keys are made both without and with them. */
const KEY_CERTAINTIES = [0.5, 0.15];
const COUNTED_CERTAINTY = 0.35;
/** After a pause he most likely began an ayah: places that far into one get a vote more. */
const OPENING = {pause: framesIn(0.8), vote: 4};

/** Proposes places whose consonants are the ones just heard. */
export class Seeder {
  private keys = KEY_CERTAINTIES.map(() => 0);
  private heard = 0;
  private lastFrame = -Infinity;
  private sincePause = 0;
  private readonly index = soundIndex();
  private readonly length = usualReading().sounds.length;
  private readonly votes = new Float32Array(this.length / DRIFT + 3);
  private readonly votedAt = new Int32Array(this.votes.length);

  /** Up to `most` places for this sound: first those that earlier sounds agree with most. */
  hear({likeliest, certainty, frame}: HeardSound, most: number): number[] {
    if (certainty > COUNTED_CERTAINTY) {
      this.heard++;
      this.sincePause =
        frame - this.lastFrame > OPENING.pause ? 0 : this.sincePause + 1;
      this.lastFrame = frame;
    }
    const before = this.keys;
    this.keys = before.map((key, i) =>
      certainty > KEY_CERTAINTIES[i] ? nextKey(key, likeliest) : key,
    );
    const ranked: number[] = [];
    for (const key of new Set(
      this.keys.filter((each, i) => each !== before[i]),
    )) {
      if (most > 0 && this.index.counts[key] <= TOO_COMMON) {
        this.vote(key, ranked);
      }
    }
    return Array.from(
      new Float64Array(ranked).sort().slice(-most).reverse(),
      rank => rank % this.length,
    );
  }

  private vote(key: number, ranked: number[]): void {
    const {counts, last, earlier, depths} = this.index;
    const {votes, votedAt, length, heard, sincePause} = this;
    const weight = Math.log((4 * TOO_COMMON) / counts[key]);
    const offset = length - (heard % length);
    const slack = 3 + sincePause / 4;
    for (let place = last[key]; place > 0; place = earlier[place]) {
      const bin = Math.floor(((place + offset) % length) / DRIFT);
      const left = votes[bin] * (MEMORY - heard + votedAt[bin]);
      const right = votes[bin + 1] * (MEMORY - heard + votedAt[bin + 1]);
      const vote = weight + Math.max(0, left, right) / MEMORY;
      votes[bin] = votes[bin + 1] = vote;
      votedAt[bin] = votedAt[bin + 1] = heard;
      const bonus =
        Math.abs(depths[place] - sincePause) < slack ? OPENING.vote : 0;
      // The vote and the place in one number, so that the native sort can rank them.
      ranked.push(Math.round((vote + bonus) * 16) * length + place);
    }
  }
}
