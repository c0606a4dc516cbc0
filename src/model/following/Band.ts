import {BLANK, usualReading} from '../pronunciation';
import {unheardCost} from './SoundPicker';

const WIDTH = 9;
const BEHIND = 3;

/**
 * A quick alignment with the usual reading, forwards or backwards from one
 * place, within a narrow band that moves with the best fit.
 */
export class Band {
  gain = 0;
  private readonly text = usualReading().sounds;
  private readonly cells: number[] = new Array(WIDTH + 1).fill(-Infinity);
  private readonly step: 1 | -1;
  private origin: number;
  private best = BEHIND;

  /** The sound at `place` has been matched already. */
  constructor(place: number, step: 1 | -1) {
    this.step = step;
    this.origin = place - step * BEHIND;
    for (let i = BEHIND, gain = 0; i < WIDTH; i++, place += step) {
      this.cells[i] = gain;
      gain -= unheardCost(this.text[place + step], this.text[place]);
    }
  }

  /** The place of the last sound that the best fit has passed. */
  get place(): number {
    return this.origin + this.step * this.best;
  }

  hear(gains: Float32Array): void {
    const {cells, text, step} = this;
    const shift = Math.max(0, this.best + 1 - BEHIND);
    let place = (this.origin += step * shift);
    let matched = shift > 0 ? cells[shift - 1] : -Infinity;
    let score = -Infinity;
    let before = BLANK;
    let gain = -Infinity;
    for (let i = 0; i < WIDTH; i++, place += step) {
      const sound = text[place] ?? BLANK;
      const stayed = i + shift < WIDTH ? cells[i + shift] : -Infinity;
      score -= unheardCost(sound, before);
      if (matched + gains[sound] > score) {
        score = matched + gains[sound];
      }
      if (stayed + gains[BLANK] > score) {
        score = stayed + gains[BLANK];
      }
      cells[i] = score;
      matched = stayed;
      before = sound;
      if (score > gain) {
        gain = score;
        this.best = i;
      }
    }
    this.gain = gain;
  }
}
