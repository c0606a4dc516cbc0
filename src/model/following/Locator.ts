import type {History} from './History';
import {Seeder} from './Seeder';
import {Trail} from './Trail';

export interface Candidate {
  trail: Trail;
  /** How unlikely it is that the recitation went there. */
  cost: number;
}

const SEEDS = 24;
const KEPT = 40;
const LEAST_GAIN = 8;
const LOST = 16;
const SAME_PLACE = 5;
/** A fainter peak is more often nothing than the sound that it looks like. */
const SEED_CERTAINTY = 0.25;

export function worthOf({trail, cost}: Candidate): number {
  return trail.score - cost;
}

/** Searches the whole Quran for the latest sounds. */
export class Locator {
  /** Best first, each at a place of its own. */
  candidates: Candidate[] = [];
  private readonly seeder = new Seeder();
  private readonly history: History;
  private readonly costOf: (trail: Trail) => number;

  constructor(history: History, costOf: (trail: Trail) => number) {
    this.history = history;
    this.costOf = costOf;
  }

  /** Takes the history's latest sound. New places are tried only when `searching`. */
  hear(searching: boolean): void {
    const {gains, likeliest, certainty} = this.history.at(
      this.history.count - 1,
    );
    const all = this.candidates;
    all.forEach(({trail}) => trail.hear(gains));
    if (certainty > SEED_CERTAINTY) {
      for (const place of this.seeder.hear(likeliest, searching ? SEEDS : 0)) {
        if (!all.some(({trail}) => trail.place === place)) {
          const trail = new Trail(place, this.history);
          if (trail.gain > LEAST_GAIN) {
            all.push({trail, cost: this.costOf(trail)});
          }
        }
      }
    }
    this.candidates = bestApart(all);
  }

  /** Drops every candidate, once the followed path or the costs have changed. */
  clear(): void {
    this.candidates = [];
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
