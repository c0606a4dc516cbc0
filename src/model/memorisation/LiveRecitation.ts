import {framesIn, type Frame} from '../audio/frame';
import type {WordId} from '../quran';
import {Pass, type PassSetup} from './Pass';
import type {Waiting} from './Marksheet';
import {isFixed, type WordStatus} from './result';
import type {Outcome} from './session';

export interface WordChange {
  word: WordId;
  status: WordStatus | 'hidden';
}

export interface RecitationView {
  /** The word that is awaited, or the last one when none is. */
  focus: WordId;
  /** How many words show. */
  judged: number;
  waiting: Waiting | null;
  /** Where the student is reciting instead. */
  elsewhere: Outcome['elsewhere'];
  ended: boolean;
}

const HINT_AFTER = framesIn(4);
/** A red among the last few words gets a silence in which to be corrected, within a limit. */
const LAST_CHANCE = {words: 3, quiet: framesIn(3), most: framesIn(15)};
const NO_SAMPLES = new Float32Array();

/** A test of memory as it happens. Each call gives the words whose colour it changed. */
export class LiveRecitation {
  view: RecitationView;
  private readonly pass: Pass;
  private readonly shown = new Map<WordId, WordChange['status']>();
  /** Green on the page, but not yet on the marksheet. */
  private fresh: WordId[] = [];
  private framesSinceLastWord = 0;
  private ended = false;

  constructor(setup: PassSetup) {
    this.pass = new Pass(
      setup,
      setup.blockUntilCorrected ? 'required' : 'straightAway',
    );
    this.view = this.look();
  }

  /** The audio that the frames come from, for the tajweed notes. */
  hearAudio(samples: Float32Array): void {
    this.pass.hear(samples, []);
  }

  hear(frames: readonly Frame[]): WordChange[] {
    let isNews = false;
    for (let i = 0; i < frames.length && !this.ended; i++) {
      isNews = this.pass.hear(NO_SAMPLES, [frames[i]]) || isNews;
      isNews = this.keepTime() || isNews;
    }
    return isNews ? this.show() : [];
  }

  hint(): WordChange[] {
    return this.press(() => this.pass.examiner.sheet.hint(true));
  }

  skip(): WordChange[] {
    return this.press(() => this.pass.examiner.marker.skip());
  }

  /** The microphone was off for a while. What it missed is nobody's mistake. */
  interrupt(): WordChange[] {
    this.pass.examiner.tape.markBreak();
    return this.press(() => {});
  }

  end(): WordChange[] {
    return this.press(() => this.finish());
  }

  outcome(): Outcome {
    return this.pass.outcome();
  }

  private press(act: () => void): WordChange[] {
    if (this.ended) {
      return [];
    }
    this.pass.examiner.catchUp();
    this.pass.examiner.tape.restartQuiet();
    act();
    return this.show();
  }

  private finish(): void {
    this.pass.finish();
    this.ended = true;
  }

  /** Gives the hint, or ends, when it is time to. */
  private keepTime(): boolean {
    const {sheet, tape, marker} = this.pass.examiner;
    if (sheet.isComplete) {
      this.framesSinceLastWord++;
      if (marker.isBeyond || !this.mayStillCorrect()) {
        this.finish();
      }
      return this.ended;
    }
    const hasBegun = sheet.results.length > 0 && !marker.detour?.isFalseStart;
    if (tape.quiet !== HINT_AFTER || !hasBegun) {
      return false;
    }
    sheet.hint(false);
    return true;
  }

  private mayStillCorrect(): boolean {
    const {sheet, tape} = this.pass.examiner;
    return (
      tape.quiet < LAST_CHANCE.quiet &&
      this.framesSinceLastWord < LAST_CHANCE.most &&
      sheet.results
        .slice(-LAST_CHANCE.words)
        .some(result => result.status === 'red' && !isFixed(result))
    );
  }

  private show(): WordChange[] {
    const {examiner} = this.pass;
    const wasFresh = this.fresh;
    this.fresh = this.ended ? [] : examiner.preview();
    const changes: WordChange[] = [];
    for (const word of [
      ...examiner.sheet.takeChanged(),
      ...wasFresh,
      ...this.fresh,
    ]) {
      const status = this.statusOf(word);
      if (status !== (this.shown.get(word) ?? 'hidden')) {
        this.shown.set(word, status);
        changes.push({word, status});
      }
    }
    const view = this.look();
    const keys = Object.keys(view) as (keyof RecitationView)[];
    if (keys.some(key => view[key] !== this.view[key])) {
      this.view = view;
    }
    return changes;
  }

  private statusOf(word: WordId): WordChange['status'] {
    const result = this.pass.examiner.sheet.resultOf(word);
    return this.fresh.includes(word) && !(result && isFixed(result))
      ? 'green'
      : (result?.status ?? 'hidden');
  }

  private look(): RecitationView {
    const {sheet, marker} = this.pass.examiner;
    const {first, last} = sheet.range;
    const next = (this.fresh.at(-1) ?? sheet.focus - 1) + 1;
    return {
      focus: Math.min(next, last),
      judged: Math.max(sheet.results.length, next - first),
      waiting: this.fresh.length > 0 || this.ended ? null : sheet.waiting,
      elsewhere: marker.detour?.place ?? null,
      ended: this.ended,
    };
  }
}
