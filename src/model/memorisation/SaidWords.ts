import type {Form} from '../pronunciation';
import type {WordId} from '../quran';
import type {Attempt} from './Judge';
import type {Stretch} from './Tape';

/** One attempt at a word, from its first sound's frame to just after its last sound's. */
export interface SaidWord extends Stretch {
  word: WordId;
  form: Form;
}

export type OnSaid = (said: SaidWord) => void;

/** Reports attempts in the order said, each once, though the aligner may give one again. */
export class SaidWords {
  private readonly onSaid?: OnSaid;
  private held: SaidWord | null = null;
  private reportedUntil = 0;

  constructor(onSaid?: OnSaid) {
    this.onSaid = onSaid;
  }

  add(word: WordId, {hearing: {form, from, to}}: Attempt): void {
    const middle = (from + to) / 2;
    if (this.held && middle >= this.held.to) {
      this.flush();
    }
    if (middle >= this.reportedUntil) {
      this.held = {word, form, from, to};
    }
  }

  flush(): void {
    if (this.held) {
      this.reportedUntil = this.held.to;
      this.onSaid?.(this.held);
      this.held = null;
    }
  }
}
