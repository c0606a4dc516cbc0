import {SAMPLE_RATE} from './frame';

/** `quiet`: nobody is reciting. `faint`: too far off. `loud`: it overloads the microphone. */
export type Hearing = 'quiet' | 'faint' | 'good' | 'loud';

export interface SoundLevel {
  /** From 0 to 1, for drawing. */
  level: number;
  hearing: Hearing;
}

export const SILENCE: SoundLevel = {level: 0, hearing: 'quiet'};

// Decibels of full scale. Gain control is off, so an ordinary voice lies near -40.
const EMPTY_DB = -70;
const FULL_DB = -20;
const FAINT_DB = -56;
const NO_LONGER_FAINT_DB = -53;

const CLIPPED_POWER = 0.96;
const LOUD_SHARE = 0.02;
const QUIET_SECONDS = 4;
/** The words follow an average this long, so that they don't flicker with each syllable. */
const AVERAGE_SECONDS = 2;
/** A level needs only a sample of the samples. */
const STRIDE = 7;

function measure(samples: Float32Array): {db: number; clipped: number} {
  const {length} = samples;
  let energy = 0;
  let clipped = 0;
  for (let i = 0; i < length; i += STRIDE) {
    const power = samples[i] * samples[i];
    energy += power;
    clipped += power > CLIPPED_POWER ? 1 : 0;
  }
  const count = Math.ceil(length / STRIDE);
  return {
    db: Math.max(EMPTY_DB, 10 * Math.log10(energy / count)),
    clipped: clipped / count,
  };
}

/** Says how well the phone hears the voice. */
export class LevelMeter {
  private hearing: Hearing = 'quiet';
  private sinceVoice = Infinity;
  private voiceSeconds = 0;
  private voiceDb = 0;
  private clipped = 0;

  add(samples: Float32Array, voiced: boolean): SoundLevel {
    const seconds = samples.length / SAMPLE_RATE;
    const {db, clipped} = measure(samples);
    this.sinceVoice = voiced ? 0 : this.sinceVoice + seconds;
    if (voiced) {
      this.voiceSeconds = Math.min(
        AVERAGE_SECONDS,
        this.voiceSeconds + seconds,
      );
      const weight = seconds / this.voiceSeconds;
      this.voiceDb += (db - this.voiceDb) * weight;
      this.clipped += (clipped - this.clipped) * weight;
    }
    this.hearing = this.judge();
    return {
      level: Math.min(1, (db - EMPTY_DB) / (FULL_DB - EMPTY_DB)),
      hearing: this.hearing,
    };
  }

  private judge(): Hearing {
    if (this.sinceVoice >= QUIET_SECONDS) {
      return 'quiet';
    }
    if (this.clipped > LOUD_SHARE) {
      return 'loud';
    }
    const bar = this.hearing === 'faint' ? NO_LONGER_FAINT_DB : FAINT_DB;
    return this.voiceDb < bar ? 'faint' : 'good';
  }
}
