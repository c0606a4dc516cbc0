import type {WordId} from '../quran';
import type {Step} from './Aligner';
import type {Judge} from './Judge';
import type {Marksheet} from './Marksheet';

/** Finds the words that are right so far, but too fresh to be marked, so that they show at once. */
export class Preview {
  private readonly sheet: Marksheet;
  private readonly judge: Judge;
  /** A word is judged again only if it wasn't right and its sounds have changed. */
  private known = new Map<WordId, {to: number; isRight: boolean}>();

  constructor(sheet: Marksheet, judge: Judge) {
    this.sheet = sheet;
    this.judge = judge;
  }

  rightAmong(steps: readonly Step[]): WordId[] {
    const {sheet, known} = this;
    const right: WordId[] = [];
    this.known = new Map();
    for (const step of steps) {
      const {kind, word, to, open} = step;
      const hole = word - (right.at(-1) ?? sheet.focus - 1) - 1;
      const isNext = hole === 0 || (hole === 1 && !sheet.blocking && !open);
      if (kind !== 'word' || !isNext || word > sheet.range.last) {
        continue;
      }
      const before = known.get(word);
      const isRight =
        before?.isRight || (before?.to !== to && this.isRight(step));
      if (isRight || step.progress === 1) {
        this.known.set(word, {to, isRight});
      }
      if (isRight) {
        right.push(word);
      }
    }
    return right;
  }

  private isRight(step: Step): boolean {
    return (
      step.progress === 1 &&
      step.gain > 0 &&
      this.judge.attempt(step.word, step, step.from).verdict.status === 'green'
    );
  }
}
