import type {WordId} from '../quran';
import type {History} from './History';
import {FATIHA, areThreeWords, surahAround, wordsFrom} from './places';
import {Seeder} from './Seeder';
import {lookAlikesOf} from './soundIndex';
import {Trail} from './Trail';

interface Candidate {
  trail: Trail;
  /** How unlikely it is that the recitation went there. */
  cost: number;
}

const SEEDS = 64;
/** How far the best place must lead the second: about one clear consonant. */
const LEAD = 4;
/** A place that fits poorly must win by more: a better one may not have been proposed yet. */
const DOUBT = {perMisfit: 0.7, most: 9};
/** Sounds looked back over in one go, so that no step holds up the screen. */
const MOST_WORK = 800;
const KEPT = 40;
const LEAST_GAIN = 8;
const LOST = 16;
const SAME_PLACE = 5;

function worthOf({trail, cost}: Candidate): number {
  return trail.score - cost;
}

/** Searches the whole Quran for the latest sounds. */
export class Locator {
  /** Best first, each at a place of its own. */
  private candidates: Candidate[] = [];
  private readonly seeder = new Seeder();
  private readonly history: History;
  private readonly costOf: (trail: Trail) => number;

  constructor(history: History, costOf: (trail: Trail) => number) {
    this.history = history;
    this.costOf = costOf;
  }

  /** Takes the history's latest sound. New places are tried only when `searching`. */
  hear(searching: boolean): void {
    const sound = this.history.at(this.history.count - 1);
    this.candidates.forEach(({trail}) => trail.hear(sound.gains));
    this.consider(this.seeder.hear(sound, searching ? SEEDS : 0));
    // Misheard sounds may have hidden its twins from the index, so the text is asked too.
    const found = this.found();
    if (found) {
      this.consider(lookAlikesOf(found.firstWord, found.place, KEPT / 2));
    }
  }

  /** The one place that beats the followed path and every other place, if there is one. */
  found(): Trail | null {
    const [best, second] = this.candidates;
    if (
      !this.beatsPath(best) ||
      (second && worthOf(best) - worthOf(second) < LEAD)
    ) {
      return null;
    }
    const {trail} = best;
    const {history} = this;
    const misfit = history.fullGain(trail.from, history.count) - trail.gain;
    if (
      worthOf(best) - history.score <
      Math.min(DOUBT.most, DOUBT.perMisfit * misfit)
    ) {
      return null;
    }
    const first = Math.max(
      trail.firstWord,
      FATIHA.opening,
      surahAround(trail.word).first,
    );
    return trail.fall < 1 && areThreeWords(first, trail.lastWholeWord)
      ? trail
      : null;
  }

  /** The whole words that the best place has been heard to share with others. */
  shared(): WordId[] {
    const [best] = this.candidates;
    return this.beatsPath(best)
      ? wordsFrom(best.trail.firstWord, best.trail.lastWholeWord)
      : [];
  }

  bestWorthAmong(test: (word: WordId) => boolean): number {
    const best = this.candidates.find(({trail}) => test(trail.word));
    return best ? worthOf(best) : -Infinity;
  }

  /** Drops every candidate, once the followed path or the costs have changed. */
  clear(): void {
    this.candidates = [];
  }

  private consider(places: readonly number[]): void {
    const known = new Set(this.candidates.map(({trail}) => trail.place));
    const fresh: Candidate[] = [];
    for (let i = 0, work = 0; i < places.length && work < MOST_WORK; i++) {
      if (!known.has(places[i])) {
        const trail = new Trail(places[i], this.history);
        work += trail.lookedBack;
        if (trail.gain > LEAST_GAIN) {
          fresh.push({trail, cost: this.costOf(trail)});
        }
      }
    }
    this.candidates = bestApart([...this.candidates, ...fresh]);
  }

  private beatsPath(candidate: Candidate | undefined): boolean {
    return candidate !== undefined && worthOf(candidate) > this.history.score;
  }
}

function bestApart(all: Candidate[]): Candidate[] {
  const taken = new Set<number>();
  return all
    .filter(({trail}) => trail.fall < LOST && trail.gain > LEAST_GAIN / 2)
    .map(candidate => ({candidate, worth: worthOf(candidate)}))
    .sort((a, b) => b.worth - a.worth)
    .map(({candidate}) => candidate)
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
