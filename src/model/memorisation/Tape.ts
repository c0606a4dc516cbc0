import {framesIn, isVoiced, type Frame} from '../audio/frame';
import {SoundPicker, type HeardSound} from '../following/SoundPicker';

/** The frames from `from` up to, and without, `to`, counted from the stream's start. */
export interface Stretch {
  from: number;
  to: number;
}

export const PAUSE = framesIn(0.6);

const KEPT = framesIn(60);
/** A click or a knock may pass for a voice for a frame or two. */
const VOICE_FRAMES = 3;

/** A fainter peak is more often nothing than the sound that it looks like. */
export function isFirm({certainty}: HeardSound): boolean {
  return certainty > 0.25;
}

/**
 * The chance that a letter among these sounds was heard as it was said. That
 * takes its consonant and its vowel, so it is the square of the model's mean
 * certainty, in which a peak counts as far as it is there.
 */
export function clarityOf(sounds: readonly HeardSound[]): number {
  let weight = 0;
  let sum = 0;
  for (const {certainty} of sounds) {
    weight += certainty;
    sum += certainty * certainty;
  }
  return weight === 0 ? 0 : (sum / weight) ** 2;
}

/** Groups sounds that have no pause between them. */
export function breathsOf(sounds: readonly HeardSound[]): Stretch[] {
  const breaths: Stretch[] = [];
  for (const {frame} of sounds) {
    const last = breaths.at(-1);
    if (last && frame - last.to < PAUSE) {
      last.to = frame + 1;
    } else {
      breaths.push({from: frame, to: frame + 1});
    }
  }
  return breaths;
}

/** The last minute of frames, and the sounds that were heard in them. */
export class Tape {
  /** How many frames have come. */
  length = 0;
  /** How many frames ago the voice stopped. */
  quiet = 0;
  private voiced = 0;
  private readonly picker = new SoundPicker();
  private readonly breaks: number[] = [];
  private readonly frames: Frame[] = [];
  private readonly sounds: (HeardSound | null)[] = [];

  add(frame: Frame): HeardSound[] {
    this.frames[this.length % KEPT] = frame;
    this.sounds[this.length++ % KEPT] = null;
    this.voiced = isVoiced(frame) ? this.voiced + 1 : 0;
    this.quiet = this.voiced >= VOICE_FRAMES ? 0 : this.quiet + 1;
    const heard = this.picker.hear(frame);
    for (const sound of heard) {
      this.sounds[sound.frame % KEPT] = sound;
      if (sound.certainty > 0.7) {
        this.quiet = 0;
      }
    }
    return heard;
  }

  restartQuiet(): void {
    this.quiet = 0;
  }

  /** Audio was lost just before the next frame. */
  markBreak(): void {
    this.breaks.push(this.length);
  }

  isBroken({from, to}: Stretch): boolean {
    return this.breaks.some(at => at >= from && at <= to);
  }

  /** The part of the stretch that is still kept. */
  within({from, to}: Stretch): Stretch {
    const start = Math.max(from, this.length - KEPT, 0);
    return {from: start, to: Math.max(start, Math.min(to, this.length))};
  }

  framesOf(stretch: Stretch): Frame[] {
    return this.collect(this.frames, stretch);
  }

  soundsOf(stretch: Stretch): HeardSound[] {
    return this.collect(this.sounds, stretch);
  }

  private collect<T>(ring: readonly (T | null)[], stretch: Stretch): T[] {
    const {from, to} = this.within(stretch);
    const found: T[] = [];
    for (let at = from; at < to; at++) {
      const item = ring[at % KEPT];
      if (item) {
        found.push(item);
      }
    }
    return found;
  }
}
