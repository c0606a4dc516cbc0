import type {WordId} from '../quran';
import type {History} from './History';
import {lookAlikesOf} from './lookAlikes';
import {areThreeWords, pastBasmala, wordsFrom} from './places';
import {Seeder} from './Seeder';
import {Trail} from './Trail';

export interface Jump {
  trail: Trail;
  /** How unlikely it is that the recitation went there. */
  cost: number;
}

interface Candidate extends Jump {
  /** The path's score, had it made the jump. */
  worth: number;
}

const SEEDS = 64;
const TWINS = 20;
/** How far the best place must lead the second: about one clear consonant. */
const LEAD = 4;
/** A place that fits poorly must win by more: a better one may not have been proposed yet. */
const DOUBT = {perMisfit: 1.6, most: 15};
/**
 * Sounds that may be looked back over, so that no step holds up the screen. Seeds
 * earn theirs frame by frame, since one block of audio may bring several sounds.
 */
const WORK = {onSeeds: 560, perFrame: 160, onTwins: 800};
const KEPT = 40;
const LEAST_GAIN = 8;
/** A trail still fits while it is this close to its best gain, and is dropped this far under it. */
const FALL = {fitting: 5, lost: 16};
const SAME_PLACE = 5;

/** Searches the whole Quran for the latest sounds. */
export class Locator {
  /** Best first, each at a place of its own. */
  private candidates: Candidate[] = [];
  private readonly seeder = new Seeder();
  private readonly history: History;
  private readonly costOf: (trail: Trail) => number;
  private spare = {work: WORK.onSeeds, frame: 0};

  constructor(history: History, costOf: (trail: Trail) => number) {
    this.history = history;
    this.costOf = costOf;
  }

  /**
   * Takes the history's latest sound, and gives the one place that beats the followed
   * path and every other, if there is one. New places are tried only when `searching`.
   */
  hear(searching: boolean): Jump | null {
    const sound = this.history.at(this.history.count - 1);
    for (const candidate of this.candidates) {
      candidate.trail.hear(sound.gains);
      candidate.worth = candidate.trail.score - candidate.cost;
    }
    const earned = (sound.frame - this.spare.frame) * WORK.perFrame;
    const work = this.consider(
      this.seeder.hear(sound, searching ? SEEDS : 0),
      Math.min(WORK.onSeeds, this.spare.work + earned),
    );
    this.spare = {work, frame: sound.frame};
    if (!this.isBestConvincing()) {
      return null;
    }
    // Misheard sounds may have hidden its twins from the index, so the text is asked too.
    const {firstWord, place} = this.candidates[0].trail;
    this.consider(lookAlikesOf(firstWord, place, TWINS), WORK.onTwins);
    return this.isBestConvincing() ? this.candidates[0] : null;
  }

  /** The whole words that the best place has been heard to share with others. */
  shared(): WordId[] {
    const [best] = this.candidates;
    return best && best.worth > this.history.score
      ? wordsFrom(best.trail.firstWord, best.trail.lastWholeWord)
      : [];
  }

  /** The best worth among the places whose word passes the test. */
  bestAmong(test: (word: WordId) => boolean): number {
    return (
      this.candidates.find(({trail}) => test(trail.word))?.worth ?? -Infinity
    );
  }

  /** Drops every candidate, once the followed path or the costs have changed. */
  clear(): void {
    this.candidates = [];
  }

  /** Tries as many of the places as the work allows, and gives what is left of it. */
  private consider(places: readonly number[], work: number): number {
    const all = [...this.candidates];
    const known = all.map(({trail}) => trail.place);
    for (let i = 0; i < places.length && work > 0; i++) {
      if (!known.includes(places[i])) {
        const trail = new Trail(places[i], this.history);
        work -= trail.lookedBack;
        if (trail.gain > LEAST_GAIN) {
          const cost = this.costOf(trail);
          all.push({trail, cost, worth: trail.score - cost});
        }
      }
    }
    this.candidates = bestApart(all);
    return work;
  }

  private isBestConvincing(): boolean {
    const {history} = this;
    const [best, second] = this.candidates;
    if (!best || best.worth <= history.score) {
      return false;
    }
    const {trail, worth} = best;
    const misfit = history.fullGain(trail.from, history.count) - trail.gain;
    return (
      (!second || worth - second.worth >= LEAD) &&
      worth - history.score >= Math.min(DOUBT.most, DOUBT.perMisfit * misfit) &&
      trail.fall < FALL.fitting &&
      areThreeWords(pastBasmala(trail.firstWordInSurah), trail.lastWholeWord)
    );
  }
}

function bestApart(all: Candidate[]): Candidate[] {
  const taken = new Set<number>();
  return all
    .filter(({trail}) => trail.fall < FALL.lost && trail.gain > LEAST_GAIN / 2)
    .sort((a, b) => b.worth - a.worth)
    .filter(({trail}) => {
      const area = Math.round(trail.place / SAME_PLACE);
      const isFree = !taken.has(area);
      taken
        .add(area - 1)
        .add(area)
        .add(area + 1);
      return isFree;
    })
    .slice(0, KEPT);
}
