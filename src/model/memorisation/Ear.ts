import type {Frame} from '../audio/frame';
import {formsOf, type Form, type Sound} from '../pronunciation';
import type {WordId} from '../quran';
import {compare, optional} from './comparison';
import {
  anotherWord,
  isCutShort,
  misfitOf,
  mispronunciation,
  supportOf,
} from './evidence';
import {lexicon} from './lexicon';
import {
  PAUSE,
  breathsOf,
  clarityOf,
  isFirm,
  type Stretch,
  type Tape,
} from './Tape';

interface Fit extends Stretch {
  /** The allowed form that fits best. */
  form: Form;
  /** The form's own sounds, unless the audio speaks clearly against them. */
  heard: readonly Sound[];
  /** The share of the form's sounds that were the model's best guess. */
  support: number;
  /** How strongly, for each sound, the model's best guess left the form. */
  misfit: number;
  cutShort: boolean;
}

/** One attempt at a word, from its first sound to its last. */
export interface Hearing extends Fit {
  /** How clearly the stretch was heard, whatever was said in it. */
  confidence: number;
  /** How many sounds the model marked in it. */
  peaks: number;
}

/** What an earlier pass heard in a word's place, in Arabic letters. */
export type Suspicion = (word: WordId) => string | null;

/**
 * The log-odds by which the audio must speak against a word. They rise with the
 * model's misfit with this voice; at the first word, before the model has
 * settled to the room; and before a pause, where a voice fades.
 */
const NEEDED = {always: 7.5, perMisfit: 16, atFirst: 3, beforePause: 2.5};
/** Sounds that make no word are believed only when heard this clearly. */
const NON_WORD_CONFIDENCE = 0.97;
/** What is assumed of a new voice, as if `words` had been heard, and the words that are remembered. */
const MISFIT = {assumed: 0.3, words: 3, memory: 30, most: 1.5};
/** How many frames beyond its own peaks a word's sounds may lie. */
const REACH = 10;
/** The sounds of a "wa" or a "fa" and the like, added before a word. */
const LONGEST_PREFIX = 2;

/** Hears words on the tape, and learns how far to trust the model with this voice in this room. */
export class Ear {
  private readonly tape: Tape;
  private readonly suspicion: Suspicion;
  private misfit = MISFIT.assumed;
  private words = MISFIT.words;

  constructor(tape: Tape, suspicion: Suspicion = () => null) {
    this.tape = tape;
    this.suspicion = suspicion;
    lexicon();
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

  learnFrom({misfit}: Hearing): void {
    this.words = Math.min(this.words + 1, MISFIT.memory);
    this.misfit += (Math.min(misfit, MISFIT.most) - this.misfit) / this.words;
  }

  private hearAll(word: WordId, stretch: Stretch, free: number): Hearing {
    const {tape} = this;
    const firm = tape.soundsOf(stretch).filter(isFirm);
    const own =
      firm.length > 0
        ? {from: firm[0].frame, to: firm[firm.length - 1].frame + 1}
        : stretch;
    const marked = tape.soundsOf(own);
    const confidence = clarityOf(marked);
    const earliest = Math.max(free, own.from - REACH);
    const loose = tape.soundsOf({from: earliest, to: own.from}).filter(isFirm);
    const said = [...loose.slice(-LONGEST_PREFIX), ...firm];
    const answered = {from: said[0]?.frame ?? own.from, to: own.to};
    const form = formsOf(word).find(
      ({sounds}) =>
        sounds.length === said.length &&
        sounds.every((sound, i) => sound === said[i].likeliest),
    );
    const fit = form
      ? {
          ...answered,
          form,
          heard: form.sounds,
          support: 1,
          misfit: 0,
          cutShort: false,
        }
      : this.weigh(word, answered, earliest, confidence);
    return {...fit, confidence, peaks: marked.length};
  }

  private weigh(
    word: WordId,
    own: Stretch,
    earliest: number,
    confidence: number,
  ): Fit {
    const next = this.tape
      .soundsOf({from: own.to, to: own.to + PAUSE})
      .find(isFirm);
    const around = this.tape.within({
      from: earliest - 1,
      to: Math.min(own.to + REACH, (next?.frame ?? Infinity) + 1),
    });
    const forms = formsOf(word);
    const comparison = compare(forms, this.framesOf(own, around));
    const {form, starts} = comparison;
    const needed =
      NEEDED.always +
      NEEDED.perMisfit * this.misfit +
      (this.words === MISFIT.words ? NEEDED.atFirst : 0) +
      (next ? 0 : NEEDED.beforePause);
    const heard =
      anotherWord(comparison, forms, needed, this.suspicion(word)) ??
      (confidence >= NON_WORD_CONFIDENCE
        ? mispronunciation(comparison, needed)
        : null);
    return {
      from: Math.min(around.from + starts[0], own.to - 1),
      to: Math.min(around.from + starts[starts.length - 1] + 1, around.to),
      form,
      heard: heard ?? form.sounds,
      support: supportOf(comparison),
      misfit: misfitOf(comparison),
      cutShort: isCutShort(comparison),
    };
  }

  /** The word answers for its own frames; those around them it may use. */
  private framesOf(own: Stretch, around: Stretch): Frame[] {
    return this.tape.framesOf(around).map((frame, i) => {
      const at = around.from + i;
      return at >= own.from && at < own.to ? frame : optional(frame);
    });
  }
}
