import {ayahAround} from '../following/places';
import {ayahOfWord, type AyahId, type WordId} from '../quran';
import type {Step} from './Aligner';
import {isInterjection} from './interjections';
import type {Attempt, Judge} from './Judge';
import type {Marksheet} from './Marksheet';
import type {SaidWords} from './SaidWords';
import type {Tape} from './Tape';
import {breaksOff, isTry} from './tries';

/** A stay at a place far from the awaited word. */
interface Detour {
  /** Where it began, and where it has come to. */
  place: {surah: number; ayah: number};
  latest: AyahId;
  /** The range hadn't been begun, so this is no slip but another passage. */
  isFalseStart: boolean;
  /** What was said there of the range, kept in case the student stays. */
  steps: Step[];
}

/** A run-up to the range, or a skip, is no longer than this. */
const NEAR_AYAHS = {before: 2, ahead: 3};
/** How many words may be missing between two that are still one run. */
const WIDEST_HOLE = 2;
/** Whoever goes on for this many words after a long jump isn't coming back. */
const WORDS_TO_STAY = 12;
/** A place further back than this is only recognised after several of its words. */
const WORDS_IN_REACH = 10;

/** Decides which words each step of the alignment is evidence about, and marks them. */
export class Marker {
  detour: Detour | null = null;
  /** The student has carried on past the range. */
  isBeyond = false;
  private readonly tape: Tape;
  private readonly sheet: Marksheet;
  private readonly judge: Judge;
  private readonly said: SaidWords;
  /** The word after the last one said, and the frame where that one ended. */
  private due: WordId;
  private free = 0;
  private wasWrong = false;
  /** The frame by which two words of the range had been said. */
  private begunAt = Infinity;

  constructor(tape: Tape, sheet: Marksheet, judge: Judge, said: SaidWords) {
    this.tape = tape;
    this.sheet = sheet;
    this.judge = judge;
    this.said = said;
    this.due = sheet.focus;
  }

  take(steps: readonly Step[]): void {
    for (const step of steps) {
      if (step.kind === 'aside') {
        this.takeAside(step);
      } else if (step.kind === 'phrase') {
        this.free = step.open ? this.free : step.to;
      } else if (this.isNear(step.word)) {
        this.takeNear(step);
      } else {
        this.takeFar(step);
      }
    }
  }

  skip(): void {
    this.sheet.skip();
    this.due = this.sheet.focus;
  }

  private isNear(word: WordId): boolean {
    const {range, focus, results} = this.sheet;
    const {id, surah} = ayahAround(word);
    const opening = ayahAround(range.first);
    // Once the range is begun, he may go back as far as he likes for a run-up.
    const isRunUp =
      id >= opening.id - NEAR_AYAHS.before ||
      (this.begunAt < Infinity && !this.detour?.isFalseStart);
    return (
      surah === opening.surah &&
      isRunUp &&
      id <= ayahOfWord(Math.min(focus, range.last)) + NEAR_AYAHS.ahead &&
      (word <= range.last || results.length > 0)
    );
  }

  /** One word from further on is a wrong word. It is a skip only if he goes on from there. */
  private takeNear(step: Step): void {
    const {word, next, gain} = step;
    if (next === word + 1 && word < this.sheet.focus - WORDS_IN_REACH) {
      this.sheet.takeBackRedsAfter(step.from);
    }
    const hole = word - Math.max(this.sheet.focus, this.due);
    const isInRun =
      next === null
        ? hole <= WIDEST_HOLE && gain > 0
        : next > word && next - word - 1 <= 2 * WIDEST_HOLE;
    if (isInRun || (hole <= 0 && !this.detour)) {
      this.takeWord(step);
    } else {
      this.takeAside(step);
    }
  }

  private takeWord(step: Step): void {
    const {sheet, judge} = this;
    const {word, next} = step;
    // Sounds left over from a wrong word are no part of the next.
    const follows = word === this.due && !this.wasWrong;
    const attempt = judge.attempt(word, step, follows ? this.free : step.from);
    const goesOn = next !== null && next > word;
    if (
      (!goesOn && !this.standsAlone(attempt)) ||
      this.isInterjection(step, word, attempt)
    ) {
      return;
    }
    this.passOver(step, attempt.hearing.from);
    this.detour = null;
    this.isBeyond = word > sheet.range.last;
    this.moveOn(word, attempt);
    if (word >= sheet.range.first && !this.isBeyond) {
      sheet.mark(word, attempt.verdict, {...attempt.hearing, word});
      this.said.add(word, attempt);
    }
    if (!step.open) {
      judge.learnFrom(attempt);
    }
    if (sheet.results.length >= 2) {
      this.begunAt = Math.min(this.begunAt, step.to);
    }
  }

  private passOver(step: Step, until: number): void {
    const {sheet} = this;
    const first = Math.max(sheet.focus, this.due);
    const last = Math.min(step.word - 1, sheet.range.last);
    if (last >= first) {
      this.judge
        .passedOver({first, last}, {from: this.free, to: until})
        .forEach((verdict, i) => sheet.mark(first + i, verdict, step));
    }
  }

  /** Takes what isn't the text for a try at the awaited word, if it comes in its place. */
  private takeAside(step: Step): void {
    const {sheet, due} = this;
    const isPassedOver =
      step.next !== null && step.next > due && this.isNear(step.next);
    const isInItsPlace =
      due === sheet.focus && !sheet.isComplete && step.to > this.free;
    const hasBegun = sheet.results.length > 0 && !this.detour?.isFalseStart;
    if (isPassedOver || !isInItsPlace || !hasBegun) {
      return;
    }
    const attempt = this.judge.attempt(due, step, this.free);
    if (
      isTry(attempt) &&
      this.standsAlone(attempt) &&
      !this.isInterjection(step, due, attempt)
    ) {
      sheet.mark(due, attempt.verdict, {...step, word: due});
      this.moveOn(due, attempt);
    }
  }

  private takeFar(step: Step): void {
    const {sheet} = this;
    const {word, next, from} = step;
    if (sheet.isComplete) {
      this.isBeyond = true;
      return;
    }
    if (next === word + 1) {
      this.stray(step);
    }
    const awaited = {first: sheet.focus, last: sheet.focus};
    if (!this.judge.excuseFor(awaited, {from: this.free, to: from})) {
      this.takeAside(step);
    }
    const {last} = sheet.range;
    if (this.detour && word > sheet.focus && word <= last && !sheet.isBlocked) {
      const {steps} = this.detour;
      if (steps.push(step) >= WORDS_TO_STAY || word === last) {
        steps.forEach(each => this.takeWord(each));
      }
    }
  }

  private stray({word, from}: Step): void {
    const {id, surah, number} = ayahAround(word);
    if (this.detour && Math.abs(id - this.detour.latest) <= 1) {
      this.detour.latest = id;
      return;
    }
    const isFalseStart = this.detour?.isFalseStart || from < this.begunAt;
    this.detour = {
      place: {surah, ayah: number},
      latest: id,
      isFalseStart,
      steps: [],
    };
    if (isFalseStart) {
      this.sheet.forgetFalseStart();
      this.due = this.sheet.focus;
    }
  }

  /**
   * Whether an attempt counts though the student hasn't gone on from it. One
   * wrong word can spread over several short ones, so it reddens only the first.
   */
  private standsAlone(attempt: Attempt): boolean {
    const isSpill = this.wasWrong && attempt.hearing.support < 0.7;
    return !isSpill && !breaksOff(attempt);
  }

  /** If it was meant for the text after all, the next word shows the gap. */
  private isInterjection(
    step: Step,
    word: WordId,
    {verdict}: Attempt,
  ): boolean {
    const {tape, due, free} = this;
    const isHarmless = word < due || (word === due && verdict.status !== 'red');
    return (
      !isHarmless && isInterjection(tape, {...step, word}, verdict, {due, free})
    );
  }

  private moveOn(word: WordId, {verdict, hearing}: Attempt): void {
    this.wasWrong = verdict.status === 'red';
    this.due = word + 1;
    this.free = hearing.to;
  }
}
