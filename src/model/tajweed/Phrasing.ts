import {framesIn, isVoiced} from '../audio/frame';
import {forceAlign} from '../memorisation/forcedAlignment';
import type {SaidWord} from '../memorisation/SaidWords';
import type {Tape} from '../memorisation/Tape';
import {formIndex, formsOf, toSymbols, type Sound} from '../pronunciation';
import {stopIn} from './silence';
import {SpokenWord, type Placed} from './SpokenWord';

/** The models mark a sound this many frames after it starts. */
export const MARK_LAG = 2;
const LONGEST_CLOSURE = framesIn(0.08);
/** As much of the word before as a rule looks back on. */
const CONTEXT = 2;

/** Where Hafs has two ways, the one that the judge heard stands. */
function soundsOf(
  {word, form}: SaidWord,
  started: boolean,
  paused: boolean,
): readonly Sound[] {
  const forms = formsOf(word);
  const hasAlternatives = forms.length > formIndex(true, true) + 1;
  return (hasAlternatives ? form : forms[formIndex(started, paused)]).sounds;
}

function joinedFrom(before: Placed, placed: Placed): Placed {
  const start = Math.max(0, before.end - CONTEXT);
  const first = before.end - start;
  return {
    ...placed,
    symbols: before.symbols.slice(start, before.end) + placed.symbols,
    marks: [...before.marks.slice(start, before.end), ...placed.marks],
    first,
    end: first + placed.end,
  };
}

/**
 * Lays the text over what was said, one word behind. Which rules apply depends
 * on where the reciter stopped, so that is read from the voice, not from the
 * sounds: those are what is being tested.
 */
export class Phrasing {
  private readonly tape: Tape;
  private held: SaidWord | null = null;
  private previous: Placed | null = null;

  constructor(tape: Tape) {
    this.tape = tape;
  }

  /** Takes the next word, or null at the end, and gives the one before it. */
  add(next: SaidWord | null): SpokenWord | null {
    const {held, previous} = this;
    const isJoinedFrom = !!previous?.isJoined;
    const own =
      held && this.isWhole(held, next)
        ? this.place(held, next, isJoinedFrom)
        : null;
    const placed = own && isJoinedFrom ? joinedFrom(previous, own) : own;
    this.held = next;
    this.previous = placed;
    return placed && new SpokenWord(placed, this.tape);
  }

  private isWhole(said: SaidWord, next: SaidWord | null): boolean {
    const {tape} = this;
    const stretch = {from: said.from, to: next?.to ?? tape.length};
    return tape.within(stretch).from === said.from && !tape.isBroken(stretch);
  }

  private ending(
    said: SaidWord,
    next: SaidWord | null,
  ): Pick<Placed, 'stop' | 'isJoined'> {
    const gap = this.tape.framesOf({
      from: said.to,
      to: next?.from ?? this.tape.length,
    });
    const stop = stopIn(gap);
    const silent = gap.filter(frame => !isVoiced(frame)).length;
    return {
      stop: stop === null ? null : said.to + stop,
      isJoined: next?.word === said.word + 1 && silent <= LONGEST_CLOSURE,
    };
  }

  private place(
    said: SaidWord,
    next: SaidWord | null,
    isJoinedFrom: boolean,
  ): Placed | null {
    const {stop, isJoined} = this.ending(said, next);
    const after = isJoined ? next : null;
    const paused = !isJoined && (stop !== null || said.form.paused);
    const own = soundsOf(said, !isJoinedFrom && said.form.started, paused);
    const sounds = after
      ? [...own, ...soundsOf(after, false, after.form.paused)]
      : own;
    const to = stop === null ? (after ?? said).to : stop + MARK_LAG;
    const frames = this.tape.framesOf({from: said.from, to});
    const marks = forceAlign(sounds, frames)?.starts.map(at => said.from + at);
    const symbols = toSymbols(sounds);
    return marks
      ? {
          word: said.word,
          symbols,
          marks,
          first: 0,
          end: own.length,
          stop,
          isJoined,
        }
      : null;
  }
}
