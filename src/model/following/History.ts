import type {HeardSound} from './SoundPicker';

const KEPT = 256;
const FIRM = 0.4;

/** The latest heard sounds, and how well the followed path has explained them. */
export class History {
  count = 0;
  private readonly sounds: HeardSound[] = [];
  /** A running total, before each sound. */
  private readonly clarities = new Float64Array(KEPT);
  private readonly scores = new Float64Array(KEPT);

  /** The first sound that is still kept. */
  get oldest(): number {
    return Math.max(0, this.count - KEPT + 1);
  }

  /** The best path's score now. */
  get score(): number {
    return this.scoreBefore(this.count);
  }

  add(sound: HeardSound): void {
    const clarity = this.clarities[this.count % KEPT] + sound.certainty ** 2;
    this.sounds[this.count++ % KEPT] = sound;
    this.clarities[this.count % KEPT] = clarity;
  }

  at(index: number): HeardSound {
    return this.sounds[Math.max(index, this.oldest) % KEPT];
  }

  /** The best path's score before it took that sound. */
  scoreBefore(index: number): number {
    return this.scores[index % KEPT];
  }

  setScoreBefore(index: number, score: number): void {
    this.scores[index % KEPT] = score;
  }

  /** What a text that fitted these sounds perfectly would gain. */
  fullGain(from: number, to: number): number {
    let sum = 0;
    for (let i = Math.max(from, this.oldest); i < to; i++) {
      const {gains, likeliest} = this.sounds[i % KEPT];
      sum += Math.max(0, gains[likeliest]);
    }
    return sum;
  }

  /** What the best path gained from the latest sounds. */
  gainOfLast(sounds: number): number {
    return this.score - this.scoreBefore(Math.max(0, this.count - sounds));
  }

  /** How far that fell under a perfect fit. */
  misfitOfLast(sounds: number): number {
    return (
      this.fullGain(this.count - sounds, this.count) - this.gainOfLast(sounds)
    );
  }

  /** How many sounds these are worth: a sure one counts whole, and an unsure one for little. */
  clarity(from: number, to: number): number {
    const start = Math.min(to, Math.max(from, this.oldest));
    return this.clarities[to % KEPT] - this.clarities[start % KEPT];
  }

  /** When these sounds were heard, leaving out faint ones if there are others. */
  firmFrames(from: number, to: number): number[] {
    const firm = Array.from({length: to - from}, (_, i) => this.at(from + i))
      .filter(({certainty}) => certainty > FIRM)
      .map(({frame}) => frame);
    return firm.length > 0 ? firm : [this.at(from).frame];
  }
}
