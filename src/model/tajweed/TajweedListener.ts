import type {SaidWord} from '../memorisation/SaidWords';
import type {Tape} from '../memorisation/Tape';
import type {WordId} from '../quran';
import {ghunnahNotes, idghamNotes, maddNotes} from './lengths';
import type {TajweedNote} from './note';
import {Pace} from './Pace';
import {Phrasing} from './Phrasing';
import {qalqalahNotes} from './qalqalah';
import {RecentAudio} from './RecentAudio';
import type {SpokenWord} from './SpokenWord';
import {harakatNotes, tafkhimNotes} from './swaps';
import {waqfNotes} from './waqf';

export interface WordNotes {
  word: WordId;
  notes: TajweedNote[];
}

function distinct(notes: TajweedNote[]): TajweedNote[] {
  return [...new Map(notes.map(note => [JSON.stringify(note), note])).values()];
}

/** Measures a recitation's tajweed as it streams by. */
export class TajweedListener {
  private readonly audio = new RecentAudio();
  private readonly pace = new Pace();
  private readonly phrasing: Phrasing;

  /** The tape holds the frames of the audio that `hear` is given. */
  constructor(tape: Tape) {
    this.phrasing = new Phrasing(tape);
  }

  hear(samples: Float32Array): void {
    this.audio.add(samples);
  }

  /** Takes each attempt at a word. A rule may span two words, so notes come one word late. */
  said(word: SaidWord): WordNotes[] {
    return this.notesOn(this.phrasing.add(word));
  }

  finish(): WordNotes[] {
    return this.notesOn(this.phrasing.add(null));
  }

  private notesOn(spoken: SpokenWord | null): WordNotes[] {
    if (!spoken) {
      return [];
    }
    const {pace, audio} = this;
    pace.hear(spoken);
    const notes = [
      ...idghamNotes(spoken, pace),
      ...maddNotes(spoken, pace),
      ...ghunnahNotes(spoken, pace),
      ...harakatNotes(spoken),
      ...tafkhimNotes(spoken),
      ...qalqalahNotes(spoken, audio),
      ...waqfNotes(spoken, pace),
    ];
    const stand = notes.length > 0 && spoken.isRecognisable();
    return [{word: spoken.placed.word, notes: stand ? distinct(notes) : []}];
  }
}
