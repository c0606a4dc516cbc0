import type {Frame} from '../audio/frame';
import {BLANK, SOUND_COUNT, type Sound} from '../pronunciation';
import {ODDS} from './likeness';

/**
 * One peak in the listener's probabilities. Searching by peaks, not by frames,
 * keeps the probabilities and takes a third of the steps.
 */
export interface HeardSound {
  frame: number;
  likeliest: Sound;
  /** The probability of `likeliest`. */
  certainty: number;
  /**
   * For each sound, the logarithm of how much better it explains the peak than
   * any speech would. `gains[BLANK]` is for the peak being no sound at all.
   */
  gains: Float32Array;
}

/** What a sound costs when the text has it and no peak does; less for the second of a doubled letter. */
export const UNHEARD = {single: 3.2, doubled: 1.2};

const QUIET = Math.log(0.92);
const NEGLIGIBLE = Math.log(0.002);
const SURE = 0.8;
const FADED = 0.25;
const SPURIOUS = 0.05;

/** Turns frames into the sounds that were heard. */
export class SoundPicker {
  private frame = -1;
  private peak: Sound = BLANK;
  private peakFrame = 0;
  private given = false;
  private readonly mass = new Float32Array(SOUND_COUNT);

  hear({sounds}: Frame): HeardSound[] {
    this.frame++;
    const heard: HeardSound[] = [];
    const top = sounds[BLANK] > QUIET ? BLANK : likeliestSound(sounds);
    if (top !== this.peak) {
      if (this.peak !== BLANK && !this.given) {
        heard.push(this.weigh());
      }
      this.peak = top;
      this.peakFrame = this.frame;
      this.given = false;
      this.mass.fill(0);
    }
    if (this.given) {
      // A dip between two peaks of one sound is a doubled letter.
      this.peak = Math.exp(sounds[top]) < FADED ? BLANK : top;
    } else if (top !== BLANK) {
      this.gather(sounds);
      if (this.mass[top] >= SURE) {
        this.given = true;
        heard.push(this.weigh());
      }
    }
    return heard;
  }

  private gather(sounds: Float32Array): void {
    for (let sound = 1; sound < SOUND_COUNT; sound++) {
      if (sounds[sound] > NEGLIGIBLE) {
        this.mass[sound] += Math.exp(sounds[sound]);
      }
    }
  }

  private weigh(): HeardSound {
    const total = this.mass.reduce((sum, mass) => sum + mass);
    const scale = 1 / Math.max(1, total);
    const nothing = 1 - total * scale;
    const gains = new Float32Array(SOUND_COUNT).fill(
      nothing * Math.exp(-UNHEARD.single),
    );
    for (let heard = 1; heard < SOUND_COUNT; heard++) {
      const probability = this.mass[heard] * scale;
      if (probability > 0) {
        const odds = ODDS[heard];
        for (let said = 1; said < odds.length; said++) {
          gains[said] += probability * odds[said];
        }
      }
    }
    gains[BLANK] = nothing + SPURIOUS * (1 - nothing);
    return {
      frame: this.peakFrame,
      likeliest: this.peak,
      certainty: this.mass[this.peak] * scale,
      gains: gains.map(Math.log),
    };
  }
}

function likeliestSound(sounds: Float32Array): Sound {
  let top = 1;
  for (let sound = 2; sound < SOUND_COUNT; sound++) {
    if (sounds[sound] > sounds[top]) {
      top = sound;
    }
  }
  return top;
}
