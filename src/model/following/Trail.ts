import {usualReading} from '../pronunciation';
import type {WordId} from '../quran';
import {Band} from './Band';
import type {History} from './History';
import {surahAround} from './places';
import {wordAt} from './soundIndex';

/** Looking back ends this far under the best fit; a good fit earns more patience. */
const GIVE_UP = 6;
const PATIENT = 14;
const LOOK_BACK = 120;

/** A stretch of the text, anywhere, that the latest sounds may be. */
export class Trail {
  /** The first heard sound that it explains, and the word that it takes it for. */
  readonly from: number;
  readonly firstWord: WordId;
  /** How many of that word's first sounds it lacks. */
  readonly lacks: number;
  /** How many sounds it looked back over, which is what it cost to make. */
  readonly lookedBack: number = 0;
  private readonly ahead: Band;
  private readonly earlierGain: number;
  private readonly earlierScore: number;
  private peak = 0;

  /** Takes the latest sound for the one at `place`, and sees how far back that holds. */
  constructor(place: number, history: History) {
    const latest = history.count - 1;
    const own = history.at(latest).gains[usualReading().sounds[place]];
    const back = new Band(place, -1);
    const oldest = Math.max(history.oldest, latest - LOOK_BACK);
    let from = latest;
    let first = place;
    let gain = 0;
    let score = history.scoreBefore(latest);
    for (let i = latest - 1; i >= oldest; i--) {
      back.hear(history.at(i).gains);
      this.lookedBack++;
      score = Math.max(score, history.scoreBefore(i) + back.gain);
      if (back.gain > gain) {
        gain = back.gain;
        from = i;
        first = back.place;
      } else if (back.gain < gain - (gain > PATIENT ? PATIENT : GIVE_UP)) {
        break;
      }
    }
    this.from = from;
    this.firstWord = wordAt(first);
    this.lacks = first - usualReading().wordStarts[this.firstWord];
    this.earlierGain = gain + own;
    this.earlierScore = score + own;
    this.ahead = new Band(place, 1);
  }

  get place(): number {
    return this.ahead.place;
  }

  get word(): WordId {
    return wordAt(this.place);
  }

  /** Where it begins in the surah that it has reached: no path runs on from one surah into the next. */
  get firstWordInSurah(): WordId {
    return Math.max(this.firstWord, surahAround(this.word).first);
  }

  /** A stop drops a word's last vowel, so a word is whole just before its end. */
  get lastWholeWord(): WordId {
    return Math.min(this.word, wordAt(this.place + 3) - 1);
  }

  /** How much better than any speech it explains its sounds. */
  get gain(): number {
    return this.earlierGain + this.ahead.gain;
  }

  /** The followed path's score, had it turned into this trail at the best moment. */
  get score(): number {
    return this.earlierScore + this.ahead.gain;
  }

  /** How much of its best gain the latest sounds have cost it. */
  get fall(): number {
    return this.peak - this.ahead.gain;
  }

  hear(gains: Float32Array): void {
    this.ahead.hear(gains);
    this.peak = Math.max(this.peak, this.ahead.gain);
  }
}
