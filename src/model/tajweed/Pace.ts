import type {SpokenWord} from './SpokenWord';

/** A consonant and a short vowel, with another such syllable or a long one after it. */
const SHORT_SYLLABLE = /[ء-ي](?=[aiu][ء-ي][aiuAIU])/g;
const KEPT = 32;
const FEWEST = 8;

/** The length of one count: what a short syllable has lately taken this reciter. */
export class Pace {
  private readonly lengths: number[] = [];

  hear(spoken: SpokenWord): void {
    for (const at of spoken.find(SHORT_SYLLABLE)) {
      const frames = spoken.framesBetween(at, at + 2);
      if (frames !== null && this.lengths.push(frames) > KEPT) {
        this.lengths.shift();
      }
    }
  }

  /** Null when the length or the pace is not known. */
  countsIn(frames: number | null): number | null {
    const {length} = this.lengths;
    if (frames === null || length < FEWEST) {
      return null;
    }
    // The mean of the middle half: a median of whole frames would be too coarse.
    const quarter = Math.floor(length / 4);
    const middle = [...this.lengths]
      .sort((a, b) => a - b)
      .slice(quarter, -quarter);
    return (frames * middle.length) / middle.reduce((sum, each) => sum + each);
  }
}
