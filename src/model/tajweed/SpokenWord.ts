import type {Tape} from '../memorisation/Tape';
import {SOUNDS} from '../pronunciation';
import type {WordId} from '../quran';

/** What came between two words. It is `unknown` after a slip or a short hesitation. */
export type Junction = 'joined' | 'stopped' | 'unknown';

export interface Placed {
  word: WordId;
  /** The sounds that the text calls for, with those of any joined neighbours. */
  symbols: string;
  /** The frame in which the model marked each of them. */
  marks: number[];
  /** The word's own sounds are those from `first` up to, and without, `end`. */
  first: number;
  end: number;
  ending: Junction;
}

const CLEAR = 0.5;

/** A word laid over its frames, ready to be measured. Places count its sounds. */
export class SpokenWord {
  readonly placed: Placed;
  private readonly tape: Tape;

  constructor(placed: Placed, tape: Tape) {
    this.placed = placed;
    this.tape = tape;
  }

  /** Where a global pattern starts among the word's own sounds. */
  find(pattern: RegExp, {first, end} = this.placed): number[] {
    return Array.from(
      this.placed.symbols.matchAll(pattern),
      ({index}) => index,
    ).filter(at => at >= first && at < end);
  }

  /** The sound's highest probability between the marks of two places. */
  chanceBetween(symbol: string, before: number, after: number): number {
    const {marks} = this.placed;
    const sound = SOUNDS.indexOf(symbol);
    const frames = this.tape.framesOf({
      from: before < 0 ? marks[0] - 1 : marks[before] + 1,
      to: marks[after] ?? marks[marks.length - 1] + 6,
    });
    let highest = -Infinity;
    for (const {sounds} of frames) {
      highest = Math.max(highest, sounds[sound]);
    }
    return Math.exp(highest);
  }

  chanceAt(symbol: string, at: number): number {
    return this.chanceBetween(symbol, at - 1, at + 1);
  }

  /** Whether the sound was heard where it is marked. A mark without that is a guess. */
  isClear(at: number): boolean {
    const symbol = this.placed.symbols.charAt(at);
    return symbol !== '' && this.chanceAt(symbol, at) > CLEAR;
  }

  /** Null unless both ends were heard clearly. */
  framesBetween(from: number, to: number): number | null {
    const {marks} = this.placed;
    return this.isClear(from) && this.isClear(to)
      ? marks[to] - marks[from]
      : null;
  }

  /** The first vowel from that place on, or a place past the end. */
  vowelFrom(at: number): number {
    return at + this.placed.symbols.slice(at).search(/[aiuAIU]|$/);
  }
}
