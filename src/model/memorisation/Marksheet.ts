import {ayahOfWord, type AyahId, type WordId} from '../quran';
import type {TajweedNote} from '../tajweed/note';
import type {WordRange} from './range';
import {
  HINTED,
  SKIPPED,
  isFixed,
  type Verdict,
  type WordResult,
} from './result';
import type {Stretch} from './Tape';

export type Waiting = 'hint' | 'correction';

/** When a red word may be put right, or that it must be. */
export type Correcting = 'straightAway' | 'anyTime' | 'required';

/** The word whose sounds gave rise to a verdict. For a missed word it is a later one. */
export interface Occasion extends Stretch {
  word: WordId;
}

/** A correction is made straight away until the student is past the next ayah. */
const AYAHS_TO_CORRECT = 1;

/** The colour of each word, and the rules by which it changes. */
export class Marksheet {
  /** One for each word from the range's first. A result is replaced, never changed. */
  readonly results: WordResult[] = [];
  /** What the last result holds the recitation for. */
  waiting: Waiting | null = null;
  readonly range: WordRange;
  readonly blocking: boolean;
  private readonly correcting: Correcting;
  private readonly reds = new Map<WordId, {until: number; ayah: AyahId}>();
  private changed = new Set<WordId>();
  private hintAsked = false;

  constructor(range: WordRange, correcting: Correcting) {
    this.range = range;
    this.blocking = correcting === 'required';
    this.correcting = correcting;
  }

  /** The word that is awaited; one past the range when none is. */
  get focus(): WordId {
    return this.unmarked - Number(this.waiting !== null);
  }

  get isComplete(): boolean {
    return this.focus > this.range.last;
  }

  /** No later word counts until the awaited one has been said. */
  get isBlocked(): boolean {
    return this.blocking && this.waiting !== null;
  }

  resultOf(word: WordId): WordResult | undefined {
    return this.results[word - this.range.first];
  }

  /** The words whose result has changed since the last call. */
  takeChanged(): Set<WordId> {
    const {changed} = this;
    this.changed = new Set();
    return changed;
  }

  mark(word: WordId, verdict: Verdict, occasion: Occasion): void {
    const earlier = this.resultOf(word);
    if (earlier) {
      this.markAgain(earlier, verdict, occasion);
    } else if (
      word === this.unmarked &&
      word <= this.range.last &&
      !this.isBlocked
    ) {
      const isRed = verdict.status === 'red';
      this.write(word, verdict);
      this.waiting = isRed && this.blocking ? 'correction' : null;
      if (isRed) {
        this.reds.set(word, {
          until: occasion.to,
          ayah: ayahOfWord(occasion.word),
        });
      }
    }
  }

  /** Shows the awaited word, unless it shows already. */
  hint(asked: boolean): void {
    if (this.waiting === null && !this.isComplete) {
      this.write(this.focus, HINTED);
      this.waiting = 'hint';
      this.hintAsked = asked;
    }
  }

  skip(): void {
    const {focus} = this;
    if (!this.isComplete) {
      this.write(focus, {
        ...SKIPPED,
        heard: this.resultOf(focus)?.heard ?? null,
      });
      this.waiting = null;
    }
  }

  annotate(word: WordId, tajweedNotes: TajweedNote[]): void {
    const result = this.resultOf(word);
    if (result && result.tajweedNotes.length + tajweedNotes.length > 0) {
      this.results[word - this.range.first] = {...result, tajweedNotes};
    }
  }

  /** A hint that came by itself while the student reached for End lies after the end. */
  close(): void {
    if (this.waiting === 'hint' && !this.hintAsked) {
      this.eraseFrom(this.results.length - 1);
    }
  }

  /** Takes back all but the opening words that were right: the rest was another passage. */
  forgetFalseStart(): void {
    const wrong = this.results.findIndex(
      result => result.status !== 'green' && !isFixed(result),
    );
    if (wrong >= 0) {
      this.eraseFrom(wrong);
    }
  }

  /** What was said from this frame on was an earlier passage, and no try at the last words. */
  takeBackRedsAfter(frame: number): void {
    const isMisjudged = (result?: WordResult): boolean =>
      result?.status === 'red' &&
      !isFixed(result) &&
      (this.reds.get(result.wordId)?.until ?? 0) > frame;
    while (isMisjudged(this.results.at(-1))) {
      this.eraseFrom(this.results.length - 1);
    }
  }

  private get unmarked(): WordId {
    return this.range.first + this.results.length;
  }

  /** A word never gets worse, since going back for breath is no mistake. */
  private markAgain(
    earlier: WordResult,
    verdict: Verdict,
    {from}: Occasion,
  ): void {
    const word = earlier.wordId;
    const red = earlier.status === 'red' ? this.reds.get(word) : undefined;
    if (verdict.status === 'red' || earlier.status === 'green') {
      return;
    }
    if (isFixed(earlier)) {
      this.release(word);
    } else if (!red || from < red.until) {
      // It was grey, or the same audio is understood better now.
      this.write(word, verdict);
      this.release(word);
    } else if (verdict.status === 'green' && this.isInTime(red.ayah)) {
      const {heard} = earlier;
      this.write(
        word,
        {status: 'green', heard, reason: {code: 'corrected'}},
        true,
      );
      this.release(word);
    }
  }

  private isInTime(ayah: AyahId): boolean {
    return (
      this.correcting === 'anyTime' ||
      ayahOfWord(this.unmarked - 1) <= ayah + AYAHS_TO_CORRECT
    );
  }

  private release(word: WordId): void {
    if (word === this.focus) {
      this.waiting = null;
    }
  }

  private write(
    wordId: WordId,
    {status, heard, reason}: Verdict,
    retried = false,
  ): void {
    const result = {wordId, status, heard, reason, retried, tajweedNotes: []};
    this.results[wordId - this.range.first] = result;
    this.changed.add(wordId);
  }

  private eraseFrom(index: number): void {
    this.results.splice(index).forEach(({wordId}) => this.changed.add(wordId));
    this.waiting = null;
  }
}
