import type {HeardSound} from './SoundPicker';

const KEPT = 256;
const FIRM = 0.4;

/** The latest heard sounds, and how well the followed path has explained them. */
export class History {
  count = 0;
  private readonly sounds: HeardSound[] = [];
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
    this.sounds[this.count++ % KEPT] = sound;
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
    return this.sum(from, to, ({gains, likeliest}) =>
      Math.max(0, gains[likeliest]),
    );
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
    return this.sum(from, to, ({certainty}) => certainty * certainty);
  }

  /** When these sounds were heard, leaving out faint ones if there are others. */
  firmFrames(from: number, to: number): number[] {
    const firm = Array.from({length: to - from}, (_, i) => this.at(from + i))
      .filter(({certainty}) => certainty > FIRM)
      .map(({frame}) => frame);
    return firm.length > 0 ? firm : [this.at(from).frame];
  }

  private sum(
    from: number,
    to: number,
    value: (sound: HeardSound) => number,
  ): number {
    let sum = 0;
    for (let i = Math.max(from, this.oldest); i < to; i++) {
      sum += value(this.sounds[i % KEPT]);
    }
    return sum;
  }
}
