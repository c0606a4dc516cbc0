import {framesIn} from '../audio/frame';
import {wordsFrom} from '../following/places';
import {readingsOf} from '../following/readings';
import {soundsBetween} from '../following/soundIndex';
import {spell, usualReading} from '../pronunciation';
import type {WordId} from '../quran';
import {Ear, type Hearing, type Suspicion} from './Ear';
import {forceAlign} from './forcedAlignment';
import type {WordRange} from './range';
import {INTERRUPTED, MATCHED, MISSED, UNCLEAR, type Verdict} from './result';
import type {Strictness} from './session';
import {similarity, soleDifference} from './similarity';
import {clarityOf, isFirm, type Stretch, type Tape} from './Tape';

export interface Attempt {
  verdict: Verdict;
  hearing: Hearing;
}

const LEAST_SIMILARITY: Record<Strictness, number> = {
  easy: 0.7,
  normal: 0.85,
  strict: 0.95,
};
const LEAST_CONFIDENCE = 0.4;
/** Green needs evidence of its own, not just the lack of any against it. */
const LEAST_SUPPORT = 0.25;
/** How far to either side of left-out words their neighbours are listened to. */
const NEIGHBOURS = framesIn(0.6);
/** A voice this early was speaking before the microphone opened, which can cost this many words. */
const OPENING = {frames: framesIn(0.5), words: 2};
/** Words may hide in a stretch with this many frames, and this many faint peaks, for each sound. */
const DROWNED = {frames: 3, peaks: 0.05};
/** With a smaller share of their sounds, nothing was said in the words' place. */
const LEAST_SAID = 0.3;
/** Nobody recites faster. */
const FEWEST_FRAMES_A_SOUND = 1.5;
const MOST_ALIGNED_SOUNDS = 100;

/** Gives verdicts on stretches of the tape. */
export class Judge {
  private readonly ear: Ear;
  private readonly tape: Tape;
  private readonly leastSimilarity: number;
  /** Where the last green word began. After a break the place is unsure until the next. */
  private sureAt = 0;

  constructor(tape: Tape, strictness: Strictness, suspicion?: Suspicion) {
    this.tape = tape;
    this.ear = new Ear(tape, suspicion);
    this.leastSimilarity = LEAST_SIMILARITY[strictness];
  }

  /** Judges the stretch as that word. The word before it ended at frame `free`. */
  attempt(word: WordId, stretch: Stretch, free: number): Attempt {
    const hearing = this.ear.hear(word, stretch, Math.min(free, stretch.from));
    const verdict = this.hadNoTime(hearing, stretch)
      ? MISSED
      : this.verdictOn(word, hearing);
    const isCutOff =
      verdict.status !== 'green' &&
      (this.followsBreak(stretch) ||
        (stretch.from < OPENING.frames && isEndOfForm(hearing)));
    return {hearing, verdict: isCutOff ? INTERRUPTED : verdict};
  }

  /** Takes note of an attempt that has been marked. */
  learnFrom({verdict, hearing}: Attempt): void {
    this.ear.learnFrom(hearing);
    if (verdict.status === 'green') {
      this.sureAt = hearing.from;
    }
  }

  /** Judges words that the alignment passed over, by what lies between their neighbours. */
  passedOver(range: WordRange, between: Stretch): Verdict[] {
    const {tape} = this;
    const words = wordsFrom(range.first, range.last);
    const isClear =
      clarityOf(tape.soundsOf(widened(between))) >= LEAST_CONFIDENCE;
    const excuse = this.excuseFor(range, between);
    const unheard = excuse ?? (isClear ? MISSED : UNCLEAR);
    const said = tape.soundsOf(between).filter(isFirm).length;
    if (excuse || said < LEAST_SAID * soundsIn(range)) {
      return words.map(() => unheard);
    }
    return this.shareOut(range, between).map((stretch, i) =>
      tape.soundsOf(stretch).some(isFirm)
        ? this.attempt(words[i], stretch, stretch.from).verdict
        : unheard,
    );
  }

  /** Why words may have gone unheard here though they were said. */
  excuseFor(range: WordRange, between: Stretch): Verdict | null {
    const sounds = this.tape.soundsOf(between);
    const openedLate =
      between.to < OPENING.frames &&
      range.last - range.first < OPENING.words &&
      this.tape.soundsOf({from: 0, to: between.to}).length < 2;
    if (openedLate || this.followsBreak(between)) {
      return INTERRUPTED;
    }
    const isDrowned =
      between.to - between.from >= DROWNED.frames * soundsIn(range) &&
      sounds.length >= Math.max(2, DROWNED.peaks * soundsIn(range)) &&
      clarityOf(sounds) < LEAST_CONFIDENCE;
    return isDrowned ? UNCLEAR : null;
  }

  /** The model may give a trace of a word that it expects, between two that leave it no room. */
  private hadNoTime({form, support}: Hearing, stretch: Stretch): boolean {
    if (support >= LEAST_SUPPORT) {
      return false;
    }
    const firm = this.tape.soundsOf(widened(stretch)).filter(isFirm);
    const before = firm.filter(({frame}) => frame < stretch.from).at(-1);
    const after = firm.find(({frame}) => frame >= stretch.to);
    const isTrace = !this.tape.soundsOf(stretch).some(isFirm);
    const perSound = isTrace ? DROWNED.frames : FEWEST_FRAMES_A_SOUND;
    const room = (after?.frame ?? Infinity) - (before?.frame ?? -Infinity);
    return (
      room <= perSound * (form.sounds.length + 1) &&
      clarityOf(firm) >= LEAST_CONFIDENCE
    );
  }

  private followsBreak({to}: Stretch): boolean {
    // The listener runs late, so a word from before the break may come just after its mark.
    return this.tape.isBroken(widened({from: this.sureAt, to}));
  }

  private verdictOn(word: WordId, hearing: Hearing): Verdict {
    const {form, heard, confidence, support} = hearing;
    if (confidence < LEAST_CONFIDENCE) {
      return UNCLEAR;
    }
    if (heard === form.sounds) {
      return support < LEAST_SUPPORT ? UNCLEAR : MATCHED;
    }
    const [{reading, figure}] = readingsOf(word)
      .map(each => ({reading: each, figure: similarity(heard, each)}))
      .sort((a, b) => b.figure - a.figure);
    if (figure === 1) {
      return MATCHED;
    }
    const percent = Math.floor(100 * figure);
    return figure >= this.leastSimilarity
      ? {status: 'green', heard: spell(heard), reason: {code: 'close', percent}}
      : {
          status: 'red',
          heard: spell(heard) || null,
          reason: soleDifference(heard, reading) ?? {
            code: 'different',
            percent,
          },
        };
  }

  /** Gives each word the part of the stretch that suits it best, or else a part by its length. */
  private shareOut({first, last}: WordRange, between: Stretch): Stretch[] {
    const {sounds, wordStarts} = usualReading();
    const text = [...sounds.subarray(wordStarts[first], wordStarts[last + 1])];
    const {from, to} = this.tape.within(between);
    const aligned =
      last > first && text.length <= MOST_ALIGNED_SOUNDS
        ? forceAlign(text, this.tape.framesOf(between))
        : null;
    const edges = wordsFrom(first + 1, last)
      .map(word => soundsBetween(first, word))
      .map(
        i =>
          from +
          (aligned?.starts[i] ?? Math.round(((to - from) * i) / text.length)),
      );
    return [from, ...edges].map((start, i) => ({
      from: start,
      to: edges[i] ?? to,
    }));
  }
}

function soundsIn({first, last}: WordRange): number {
  return soundsBetween(first, last + 1);
}

function widened({from, to}: Stretch): Stretch {
  return {from: from - NEIGHBOURS, to: to + NEIGHBOURS};
}

function isEndOfForm({form: {sounds}, heard}: Hearing): boolean {
  return heard.every(
    (sound, i) => sound === sounds[sounds.length - heard.length + i],
  );
}
