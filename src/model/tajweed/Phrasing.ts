import {framesIn, isVoiced} from '../audio/frame';
import {forceAlign} from '../memorisation/forcedAlignment';
import type {SaidWord} from '../memorisation/SaidWords';
import type {Tape} from '../memorisation/Tape';
import {formIndex, formsOf, toSymbols, type Sound} from '../pronunciation';
import {SpokenWord, type Junction, type Placed} from './SpokenWord';

/** The closure of a doubled stop is silent too, but not for this long. */
const LONGEST_CLOSURE = framesIn(0.08);
const SHORTEST_STOP = framesIn(0.28);
/** As much of the word before as a rule looks back on. */
const CONTEXT = 2;

/** The said word's sounds as that start and ending call for them, in the reading that was chosen. */
function soundsOf(
  {word, form}: SaidWord,
  started: boolean,
  paused: boolean,
): readonly Sound[] {
  const forms = formsOf(word);
  const hasAlternatives = forms.length > formIndex(true, true) + 1;
  return (hasAlternatives ? form : forms[formIndex(started, paused)]).sounds;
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
    const placed = this.held && this.place(this.held, next);
    this.held = next;
    this.previous = placed;
    return placed && new SpokenWord(placed, this.tape);
  }

  private junction(said: SaidWord, next: SaidWord | null): Junction {
    const gap = {from: said.to, to: next?.from ?? this.tape.length};
    const silent = this.tape.framesOf(gap).filter(frame => !isVoiced(frame));
    if (silent.length >= SHORTEST_STOP) {
      return 'stopped';
    }
    const goesOn = next?.word === said.word + 1;
    return goesOn && silent.length <= LONGEST_CLOSURE ? 'joined' : 'unknown';
  }

  private place(said: SaidWord, next: SaidWord | null): Placed | null {
    const {tape} = this;
    const ending = this.junction(said, next);
    const before = this.previous?.ending === 'joined' ? this.previous : null;
    const after = ending === 'joined' ? next : null;
    const paused = ending === 'unknown' ? said.form.paused : !after;
    const own = soundsOf(said, !before && said.form.started, paused);
    const sounds = after
      ? [...own, ...soundsOf(after, false, after.form.paused)]
      : own;
    const stretch = tape.within({from: said.from, to: (after ?? said).to});
    const alignment = forceAlign(sounds, tape.framesOf(stretch));
    const isWhole =
      stretch.from === said.from &&
      !tape.isBroken({from: said.from, to: next?.to ?? tape.length});
    if (!alignment || !isWhole) {
      return null;
    }
    const end = before?.end ?? 0;
    const start = Math.max(0, end - CONTEXT);
    const lead = before?.marks.slice(start, end) ?? [];
    return {
      word: said.word,
      symbols: (before?.symbols.slice(start, end) ?? '') + toSymbols(sounds),
      marks: [...lead, ...alignment.starts.map(at => said.from + at)],
      first: lead.length,
      end: lead.length + own.length,
      ending,
    };
  }
}
