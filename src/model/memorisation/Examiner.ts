import {framesIn, type Frame} from '../audio/frame';
import {soundIndex} from '../following/soundIndex';
import type {WordId} from '../quran';
import {Aligner} from './Aligner';
import type {Suspicion} from './Ear';
import {Judge} from './Judge';
import {Marker} from './Marker';
import {Marksheet, type Correcting} from './Marksheet';
import {Preview} from './Preview';
import type {WordRange} from './range';
import {SaidWords, type OnSaid} from './SaidWords';
import type {Strictness} from './session';
import {PAUSE, Tape} from './Tape';

interface Options {
  range: WordRange;
  strictness: Strictness;
  correcting?: Correcting;
  suspicion?: Suspicion;
  /** Called for each attempt at a word of the range, repeats too. */
  onSaid?: OnSaid;
}

/** No madd is longer. A voice that goes on without a new sound is noise, and hides a pause. */
const LONGEST_SOUND = framesIn(7);

/** Listens to a recitation of a range, and fills in its marksheet. */
export class Examiner {
  readonly tape = new Tape();
  readonly sheet: Marksheet;
  readonly marker: Marker;
  private readonly aligner: Aligner;
  private readonly said: SaidWords;
  private readonly fresh: Preview;
  private lastSound = 0;

  constructor({
    range,
    strictness,
    correcting = 'straightAway',
    suspicion,
    onSaid,
  }: Options) {
    // Left to the first slip, building it would freeze the page in mid-recitation.
    soundIndex();
    this.sheet = new Marksheet(range, correcting);
    this.aligner = new Aligner(range);
    this.said = new SaidWords(onSaid);
    const judge = new Judge(this.tape, strictness, suspicion);
    this.marker = new Marker(this.tape, this.sheet, judge, this.said);
    this.fresh = new Preview(this.sheet, judge);
  }

  /** True when the frames held a new sound or the start of a pause. */
  hear(frames: readonly Frame[]): boolean {
    let isNews = false;
    for (const frame of frames) {
      for (const sound of this.tape.add(frame)) {
        this.marker.take(this.aligner.hear(sound, this.sheet.focus));
        this.lastSound = sound.frame;
        isNews = true;
      }
      if (
        this.tape.quiet === PAUSE ||
        this.tape.length - this.lastSound === LONGEST_SOUND
      ) {
        this.catchUp();
        isNews = true;
      }
    }
    return isNews;
  }

  /** Marks all that has been said, without waiting for what follows. */
  catchUp(): void {
    this.marker.take(this.aligner.flush());
  }

  /** The words that are right so far, but too fresh to be marked. */
  preview(): WordId[] {
    return this.marker.detour
      ? []
      : this.fresh.rightAmong(this.aligner.unsettled());
  }

  finish(): void {
    this.catchUp();
    this.said.flush();
    this.sheet.close();
  }
}
