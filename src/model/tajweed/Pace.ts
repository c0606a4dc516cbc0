import type {SpokenWord} from './SpokenWord';

/** From a short vowel to the next vowel, over one or two consonants that no rule draws out. */
const PLAIN_SYLLABLE = /[aiu](?=[^نمويaiuAIUN]?[ء-ي][aiuAIU])/g;
/** The counts that reciters give a syllable closed by a consonant. */
const CLOSED = 1.85;
const KEPT = 32;
const FEWEST = 5;

/** The length of one count: what a short syllable has lately taken this reciter. */
export class Pace {
  private readonly lengths: number[] = [];

  hear(spoken: SpokenWord): void {
    for (const at of spoken.find(PLAIN_SYLLABLE)) {
      const next = spoken.vowelFrom(at + 1);
      const frames = spoken.framesBetween(at, next);
      if (frames !== null) {
        this.lengths.push(next === at + 2 ? frames : frames / CLOSED);
      }
    }
    this.lengths.splice(0, this.lengths.length - KEPT);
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
