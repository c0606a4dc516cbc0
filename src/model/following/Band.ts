import {BLANK, usualReading} from '../pronunciation';
import {UNHEARD} from './SoundPicker';

const WIDTH = 7;
const BEHIND = 3;
const NEVER = -Infinity;
/** The band slides along its cells, so there are empty ones past its end. */
const EMPTY: readonly number[] = Array.from({length: 2 * WIDTH}, () => NEVER);

/**
 * A quick alignment with the usual reading, forwards or backwards from one
 * place, within a narrow band that moves with the best fit.
 */
export class Band {
  gain = 0;
  private readonly text = usualReading().sounds;
  private readonly cells = EMPTY.slice();
  private readonly step: 1 | -1;
  private origin: number;
  private best = BEHIND;

  /** The sound at `place` has been matched already. */
  constructor(place: number, step: 1 | -1) {
    this.step = step;
    this.origin = place - step * BEHIND;
    for (let i = BEHIND, gain = 0; i < WIDTH; i++, place += step) {
      this.cells[i] = gain;
      gain -=
        this.text[place + step] === this.text[place]
          ? UNHEARD.doubled
          : UNHEARD.single;
    }
  }

  /** The place of the last sound that the best fit has passed. */
  get place(): number {
    return this.origin + this.step * this.best;
  }

  /** The search's innermost loop. Without a JIT a call costs as much as all the rest, so it makes none. */
  hear(gains: Float32Array): void {
    const {cells, text, step} = this;
    const {single, doubled} = UNHEARD;
    const spurious = gains[BLANK];
    const shift = this.best < BEHIND ? 0 : this.best + 1 - BEHIND;
    let place = (this.origin += step * shift);
    let behind = shift > 0 ? cells[shift - 1] : NEVER;
    let score = NEVER;
    let before = BLANK;
    let gain = NEVER;
    for (let i = 0; i < WIDTH; i++, place += step) {
      const sound = text[place] ?? BLANK;
      const matched = behind + gains[sound];
      behind = cells[i + shift];
      const stayed = behind + spurious;
      score -= sound === before ? doubled : single;
      before = sound;
      if (matched > score) {
        score = matched;
      }
      if (stayed > score) {
        score = stayed;
      }
      cells[i] = score;
      if (score > gain) {
        gain = score;
        this.best = i;
      }
    }
    this.gain = gain;
  }
}
