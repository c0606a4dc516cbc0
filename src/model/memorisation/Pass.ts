import {FRAME_SECONDS, type Frame} from '../audio/frame';
import {TajweedListener} from '../tajweed/TajweedListener';
import type {Suspicion} from './Ear';
import {Examiner} from './Examiner';
import type {Correcting} from './Marksheet';
import {rangeOf} from './range';
import {scoreOf} from './score';
import type {Outcome, RecitationSetup} from './session';

export type PassSetup = Omit<RecitationSetup, 'isChild'>;

/** One model's hearing of a whole recitation: the verdicts and the tajweed notes. */
export class Pass {
  readonly examiner: Examiner;
  private readonly tajweed: TajweedListener;

  constructor(setup: PassSetup, correcting: Correcting, suspicion?: Suspicion) {
    this.examiner = new Examiner({
      range: rangeOf(setup),
      strictness: setup.strictness,
      correcting,
      suspicion,
      onSaid: said => this.annotate(this.tajweed.said(said)),
    });
    this.tajweed = new TajweedListener(this.examiner.tape);
  }

  /** Either may be empty. True when the frames may have changed a word. */
  hear(samples: Float32Array, frames: readonly Frame[]): boolean {
    this.tajweed.hear(samples);
    return this.examiner.hear(frames);
  }

  outcome(): Outcome {
    const {sheet, marker, tape} = this.examiner;
    const results = marker.detour?.isFalseStart ? [] : [...sheet.results];
    return {
      results,
      score: scoreOf(results),
      elsewhere: marker.detour?.place ?? null,
      seconds: tape.length * FRAME_SECONDS,
    };
  }

  finish(): Outcome {
    this.examiner.finish();
    this.annotate(this.tajweed.finish());
    return this.outcome();
  }

  private annotate(noted: ReturnType<TajweedListener['said']>): void {
    noted.forEach(({word, notes}) => this.examiner.sheet.annotate(word, notes));
  }
}
