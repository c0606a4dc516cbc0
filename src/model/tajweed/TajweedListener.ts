import type {SaidWord} from '../memorisation/SaidWords';
import type {Tape} from '../memorisation/Tape';
import type {WordId} from '../quran';
import {maddNotes} from './lengths';
import type {TajweedNote} from './note';
import {Pace} from './Pace';
import {Phrasing} from './Phrasing';
import {RecentAudio} from './RecentAudio';
import type {SpokenWord} from './SpokenWord';

export interface WordNotes {
  word: WordId;
  notes: TajweedNote[];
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
    this.pace.hear(spoken);
    const notes = [...maddNotes(spoken, this.pace)];
    return [{word: spoken.placed.word, notes}];
  }
}
