import {framesIn, type Frame} from '../audio/frame';
import type {WordId} from '../quran';
import {Examiner} from './Examiner';
import {isFilledPause} from './interjections';
import {Judge} from './Judge';
import {isMistake} from './mistakes';
import {MATCHED, isFixed, type Verdict, type WordResult} from './result';
import {scoreOf} from './score';
import type {RecitationSession, Strictness} from './session';
import {isFirm} from './Tape';

/** The silence that ends it: after the word, with room for slow syllables, and with no word. */
const QUIET = {after: framesIn(1.5), before: framesIn(6)};
const LONGEST = framesIn(30);

/** "Say it again slowly": listens to one word, with its neighbours or without. */
export class WordRetry {
  done = false;
  private readonly word: WordId;
  private readonly examiner: Examiner;
  private readonly judge: Judge;

  constructor(word: WordId, strictness: Strictness) {
    this.word = word;
    this.examiner = new Examiner({
      range: {first: word, last: word},
      strictness,
    });
    this.judge = new Judge(this.examiner.tape, strictness);
  }

  hear(frames: readonly Frame[]): void {
    const {tape} = this.examiner;
    this.examiner.hear(frames);
    this.done ||=
      tape.length >= LONGEST ||
      tape.quiet >= QUIET.before ||
      (tape.quiet >= QUIET.after && this.hasSpoken());
  }

  /** Null when nothing was said. */
  finish(): Verdict | null {
    const {tape} = this.examiner;
    this.examiner.finish();
    if (this.isRight()) {
      return MATCHED;
    }
    return this.hasSpoken()
      ? this.judge.attempt(this.word, {from: 0, to: tape.length}, 0).verdict
      : null;
  }

  private isRight(): boolean {
    return this.examiner.sheet.resultOf(this.word)?.status === 'green';
  }

  private hasSpoken(): boolean {
    const {tape} = this.examiner;
    const said = tape.soundsOf({from: 0, to: tape.length}).filter(isFirm);
    return (
      this.isRight() ||
      (said.length > 1 && !isFilledPause(said.map(({likeliest}) => likeliest)))
    );
  }
}

function retried(result: WordResult, verdict: Verdict): WordResult {
  if (verdict.status === 'green') {
    // The notes were about the attempt that this one replaces.
    return {
      ...result,
      status: 'green',
      reason: {code: isMistake(result) ? 'saidAgain' : 'matched'},
      retried: true,
      tajweedNotes: [],
    };
  }
  return {...result, ...verdict, retried: true};
}

/** Practice can't spoil a green word, and an unclear attempt changes nothing. */
export function withRetry(
  session: RecitationSession,
  word: WordId,
  verdict: Verdict,
): RecitationSession {
  const results = session.results.map(result =>
    result.wordId !== word ||
    result.status === 'green' ||
    isFixed(result) ||
    verdict.status === 'grey'
      ? result
      : retried(result, verdict),
  );
  return {...session, results, score: scoreOf(results)};
}
