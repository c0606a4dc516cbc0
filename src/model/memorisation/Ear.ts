import type {Frame} from '../audio/frame';
import {formsOf, type Form, type Sound} from '../pronunciation';
import type {WordId} from '../quran';
import {compare, optional, type Comparison} from './comparison';
import {clearlyHeard, misfitOf, supportOf} from './evidence';
import {breathsOf, clarityOf, isFirm, type Stretch, type Tape} from './Tape';

/** One attempt at a word, from its first sound to its last. */
export interface Hearing extends Stretch {
  /** The allowed form that fits best. */
  form: Form;
  /** The form, changed only where the audio speaks clearly against it. */
  heard: readonly Sound[];
  /** How clearly the stretch was heard, whatever was said in it. */
  confidence: number;
  /** How many sounds the model marked in it. */
  peaks: number;
  /** The share of the form's sounds that were the model's best guess. */
  support: number;
  /** How strongly, for each sound, the model's best guess left the form. */
  misfit: number;
}

const T = (globalThis as any).JT ?? {};
/** How many frames beyond its own peaks a word's sounds may lie. */
const REACH = 10;
/** The sounds of a "wa" or a "fa" and the like, added before a word. */
const LONGEST_PREFIX = 3;
/** What is assumed of a new voice, as if `words` had been heard, and the words that are remembered. */
const MISFIT = {
  assumed: T.assumed ?? 0.3,
  words: T.prior ?? 3,
  memory: 30,
  most: T.mostMisfit ?? 1.5,
};

/** Hears words on the tape, and learns how far to trust the model with this voice in this room. */
export class Ear {
  private readonly tape: Tape;
  private misfit = MISFIT.assumed;
  private words = MISFIT.words;

  constructor(tape: Tape) {
    this.tape = tape;
  }

  /** The word before this one ended at frame `free`. */
  hear(word: WordId, stretch: Stretch, free: number): Hearing {
    const whole = this.hearAll(word, stretch, free);
    if (whole.heard === whole.form.sounds) {
      return whole;
    }
    // A false start or a noise, a breath away from the word, is no part of it.
    const breaths = breathsOf(this.tape.soundsOf(stretch));
    const clean = (breaths.length > 1 ? breaths : [])
      .map(breath => this.hearAll(word, breath, breath.from))
      .find(part => part.heard === part.form.sounds && part.support > 0.75);
    return clean ?? whole;
  }

  private hearAll(word: WordId, stretch: Stretch, free: number): Hearing {
    const firm = this.tape.soundsOf(stretch).filter(isFirm);
    const own =
      firm.length > 0
        ? {from: firm[0].frame, to: firm[firm.length - 1].frame + 1}
        : stretch;
    const marked = this.tape.soundsOf(own);
    const clarity = {confidence: clarityOf(marked), peaks: marked.length};
    const forms = formsOf(word);
    const exact = forms.find(
      ({sounds}) =>
        sounds.length === firm.length &&
        sounds.every((sound, i) => sound === firm[i].likeliest),
    );
    const earliest = Math.max(free, own.from - REACH);
    const loose = this.tape
      .soundsOf({from: earliest, to: own.from})
      .filter(isFirm);
    if (exact && loose.length === 0) {
      return {
        ...own,
        form: exact,
        heard: exact.sounds,
        ...clarity,
        support: 1,
        misfit: 0,
      };
    }
    const {start, frames} = this.framesAround(
      {from: loose.slice(-LONGEST_PREFIX)[0]?.frame ?? own.from, to: own.to},
      earliest,
    );
    const comparison: Comparison = compare(forms, frames);
    const {form, starts} = comparison;
    return {
      from: Math.min(start + starts[0], own.to - 1),
      to: start + Math.min(starts[starts.length - 1] + 1, frames.length),
      form,
      heard: clearlyHeard(comparison, this.misfit),
      ...clarity,
      support: supportOf(comparison),
      misfit: misfitOf(comparison),
      ...{debug: {comparison, voice: this.misfit}},
    };
  }

  learnFrom({misfit}: Hearing): void {
    this.words = Math.min(this.words + 1, MISFIT.memory);
    this.misfit += (Math.min(misfit, MISFIT.most) - this.misfit) / this.words;
  }

  /** The word answers for its own frames and a loose prefix; those around them it may use. */
  private framesAround(
    own: Stretch,
    earliest: number,
  ): {start: number; frames: Frame[]} {
    const {tape} = this;
    const next = tape.soundsOf({from: own.to, to: own.to + REACH}).find(isFirm);
    const around = tape.within({
      from: earliest - 1,
      to: next ? next.frame + 1 : own.to + REACH,
    });
    const frames = tape.framesOf(around).map((frame, i) => {
      const at = around.from + i;
      return at >= own.from && at < own.to ? frame : optional(frame);
    });
    return {start: around.from, frames};
  }
}
