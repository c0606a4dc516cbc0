import {ayahAround} from '../following/places';
import type {WordId} from '../quran';

const LONGEST_BREATH = 1;
/** What went unheard may have been recited this much faster than his usual pace. */
const HASTE = 1.5;
/**
 * The audio's clock stands still in an interruption, so its length is a guess.
 * It covers several words, since the first may be half said or a look-alike.
 */
const INTERRUPTION = {seconds: 180, words: 6};

/** Tells how much the imam may have recited in the gaps between heard words. */
export class Gaps {
  private longest = 0;
  /** His usual seconds between two ayahs. */
  private breath = LONGEST_BREATH / 2;
  private lastWord: WordId | null = null;
  private wordsSinceInterruption = Infinity;

  add(seconds: number): void {
    this.longest = Math.max(this.longest, seconds);
  }

  interrupt(): void {
    this.wordsSinceInterruption = 0;
  }

  takeBack(words: number): void {
    this.wordsSinceInterruption -= words;
  }

  /** In sounds. Call it once for each word. */
  unheardBefore(word: WordId, secondsPerSound: number): number {
    const wasInterrupted = this.wordsSinceInterruption++ < INTERRUPTION.words;
    const seconds = wasInterrupted ? INTERRUPTION.seconds : this.longest;
    if (word - 1 === this.lastWord && word === ayahAround(word).firstWord) {
      this.breath = (this.breath + Math.min(seconds, LONGEST_BREATH)) / 2;
    }
    this.lastWord = word;
    this.longest = 0;
    return (Math.max(0, seconds - this.breath) * HASTE) / secondsPerSound;
  }
}
