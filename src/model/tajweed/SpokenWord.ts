import type {Tape} from '../memorisation/Tape';
import {SOUNDS} from '../pronunciation';
import type {WordId} from '../quran';

export interface Placed {
  word: WordId;
  /** The sounds that the text calls for, with those of any joined neighbours. */
  symbols: string;
  /** The frame in which the model marked each of them. */
  marks: number[];
  /** The word's own sounds are those from `first` up to, and without, `end`. */
  first: number;
  end: number;
  /** The frame in which the voice ended, if the reciter stopped on this word. */
  stop: number | null;
  /** After a slip or a short hesitation, a word is neither stopped on nor joined. */
  isJoined: boolean;
}

/** The frames after the last mark that still belong to the word. */
const AFTER_LAST = 9;
const CLEAR = 0.5;
const LEAST_CLEAR_SHARE = 0.6;

/** A word laid over its frames, ready to be measured. Places count its sounds. */
export class SpokenWord {
  readonly placed: Placed;
  private readonly tape: Tape;

  constructor(placed: Placed, tape: Tape) {
    this.placed = placed;
    this.tape = tape;
  }

  /** Where a global pattern starts among the word's own sounds. */
  find(pattern: RegExp): number[] {
    const {symbols, first, end} = this.placed;
    const places = Array.from(symbols.matchAll(pattern), ({index}) => index);
    return places.filter(at => at >= first && at < end);
  }

  /** The sound's highest probability between the marks of two places. A vowel may be of either length. */
  chanceBetween(symbol: string, before: number, after: number): number {
    const {marks} = this.placed;
    const kinds = /[aiu]/i.test(symbol)
      ? [symbol.toLowerCase(), symbol.toUpperCase()]
      : [symbol];
    const [sound, long] = kinds.map(kind => SOUNDS.indexOf(kind));
    const frames = this.tape.framesOf({
      from: before < 0 ? marks[0] - 1 : marks[before] + 1,
      to: marks[after] ?? marks[marks.length - 1] + AFTER_LAST,
    });
    let highest = 0;
    for (const {sounds} of frames) {
      highest = Math.max(
        highest,
        Math.exp(sounds[sound]) + (long ? Math.exp(sounds[long]) : 0),
      );
    }
    return highest;
  }

  chanceAt(symbol: string, at: number): number {
    return this.chanceBetween(symbol, at - 1, at + 1);
  }

  /** Whether the sound was heard where it is marked. A mark without that is a guess. */
  isClear(at: number): boolean {
    const symbol = this.placed.symbols.charAt(at);
    return symbol !== '' && this.chanceAt(symbol, at) > CLEAR;
  }

  /** False when another word was said in its place, whose sounds mean nothing here. */
  isRecognisable(): boolean {
    const places = this.find(/./g);
    const clear = places.filter(at => this.isClear(at));
    // The fault itself may account for one unclear sound.
    return clear.length >= LEAST_CLEAR_SHARE * (places.length - 1);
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
