import {FRAME_SECONDS, framesIn} from '../audio/frame';
import type {PhraseName} from '../pronunciation';
import {ayahOfWord, type WordId} from '../quran';
import type {Visit} from './Beam';
import type {History} from './History';
import {ayahAround, lastWordOf, wordsFrom} from './places';
import {phraseOf} from './PrayerGraph';
import {gainOf, type Move} from './runs';
import {soundsBetween} from './soundIndex';

/** `gap` is the seconds between this and the word or phrase before it. */
export type Said =
  /** A word that he clearly changed holds its place, but isn't `right`. */
  | {type: 'word'; word: WordId; right: boolean; gap: number}
  | {type: 'phrase'; name: PhraseName; gap: number}
  /** The last `count` words were look-alikes of what he was really saying. */
  | {type: 'mistaken'; count: number};

const KEPT = 48;
const ENDS_RECITATION: PhraseName[] = ['takbir', 'tasmi', 'salam'];
/** The most words that are filled in between two heard ones. */
const MOST_FILLED = 5;
/** A word is changed when, heard this clearly, it falls this far under a perfect fit. */
const CHANGED = {clearShare: 0.7, misfit: 12, context: 12};
const HUSH = {long: framesIn(2.5), piece: framesIn(0.8)};
/** In seconds a sound; each word moves the mean by `weight`. */
const PACE = {usual: 0.13, slowest: 0.39, weight: 0.1};
/** Unheard words need this share of their time, or of their sounds, to have been said. */
const ROOM = {time: 1 / 2, sounds: 1 / 3};
/** Two readings of the same sounds fit as well while their gains are this close. */
const AS_WELL = 2;

/** The words and phrases that the tracker has settled on. */
export class Transcript {
  /** The last word that he recited; null before the first, and after a takbir. */
  place: WordId | null = null;
  /** His pace, as a running mean. */
  secondsPerSound = PACE.usual;
  /** Words since the place was last found afresh. */
  runLength = 0;
  private readonly visits: Visit[] = [];
  private readonly history: History;
  private said: Said[] = [];
  /** When the firm sounds of the last visit's second half were heard. */
  private end = [0];

  constructor(history: History) {
    this.history = history;
  }

  get last(): Visit | undefined {
    return this.visits[this.visits.length - 1];
  }

  /** What was added since the last call. */
  take(): Said[] {
    const {said} = this;
    this.said = [];
    return said;
  }

  /** Whether the visit is settled. A word is settled before it ends, so this notes its end. */
  holds(visit: Visit): boolean {
    for (let i = this.visits.length - 1; i >= 0; i--) {
      const held = this.visits[i];
      if (held.to < visit.from) {
        return false;
      }
      if (
        held.node === visit.node &&
        held.from < visit.to &&
        visit.from < held.to
      ) {
        this.visits[i] = visit;
        this.noteEnd();
        return true;
      }
    }
    return false;
  }

  add(run: readonly Visit[], move: Move): void {
    const fresh = move === 'next' ? run : this.makeRoomFor(run);
    if (move === 'phrase') {
      fresh.forEach(visit => this.addPhrase(visit));
    } else {
      this.runLength = (move === 'far' ? 0 : this.runLength) + fresh.length;
      this.addWords(fresh, move);
    }
  }

  private addPhrase(visit: Visit): void {
    const name = phraseOf(visit.node)!;
    this.said.push({type: 'phrase', name, gap: this.gapBefore(visit)});
    this.push(visit);
    this.place = ENDS_RECITATION.includes(name) ? null : this.place;
  }

  private addWords(run: readonly Visit[], move: Move): void {
    for (const visit of run) {
      // A jump's short first word may be made of stray sounds from before the gap.
      const opensJump = move === 'far' && visit === run[0];
      const {to} = opensJump ? run[Math.min(2, run.length - 1)] : visit;
      const gap = this.gapBefore({...visit, to});
      for (const word of this.unheardBefore(visit)) {
        const {from} = visit;
        this.said.push({type: 'word', word, right: true, gap});
        this.push({
          ...visit,
          node: word,
          from,
          to: from,
          gain: 0,
          previous: null,
        });
      }
      this.notePace(visit);
      const right = !this.isChanged(visit);
      this.said.push({type: 'word', word: visit.node, right, gap});
      this.push(visit);
      this.place = visit.node;
    }
  }

  /**
   * Takes back the words whose sounds the run explains as something else, and
   * gives the part of the run that is new. A whole ayah that fitted stands: a
   * refrain was said where it was expected, whichever one he took it for.
   */
  private makeRoomFor(run: readonly Visit[]): Visit[] {
    const {visits} = this;
    let cut = visits.length;
    while (
      cut > 0 &&
      visits[cut - 1].node >= 0 &&
      middleOf(visits[cut - 1]) > run[0].from
    ) {
      cut--;
    }
    const isWrongLock = visits.length - cut >= this.runLength;
    for (let end = cut; end < visits.length && !isWrongLock; end++) {
      if (visits[end].node === lastWordOf(ayahAround(visits[end].node))) {
        if (!fitsAsWell(visits.slice(cut, end + 1), run)) {
          break;
        }
        cut = end + 1;
      }
    }
    const count = visits.splice(cut).length;
    if (count > 0) {
      this.said.push({type: 'mistaken', count});
      this.end = [0];
      this.noteEnd();
    }
    return run.filter(visit => middleOf(visit) > (this.last?.to ?? -1));
  }

  private push(visit: Visit): void {
    if (this.visits.push(visit) > KEPT) {
      this.visits.shift();
    }
    this.noteEnd();
  }

  private noteEnd(): void {
    const {last, history} = this;
    if (last && last.from >= history.oldest) {
      const frames = history.firmFrames(last.from, last.to);
      this.end = frames.slice(Math.floor(frames.length / 2));
    }
  }

  /** A word takes up stray sounds at its edges, so the real gap may lie inside it. */
  private gapBefore(visit: Visit): number {
    const frames = this.history.firmFrames(visit.from, visit.to);
    const start = frames.slice(0, Math.ceil(frames.length / 2));
    return hushIn([...this.end, ...start]) * FRAME_SECONDS;
  }

  private notePace(visit: Visit): void {
    const {last, history} = this;
    if (
      last?.node === visit.node - 1 &&
      last.to === visit.from &&
      last.from < last.to
    ) {
      const frames =
        history.at(last.to - 1).frame - history.at(last.from).frame;
      const pace =
        (frames * FRAME_SECONDS) / soundsBetween(last.node, visit.node);
      const bounded = Math.min(pace, PACE.slowest);
      this.secondsPerSound += PACE.weight * (bounded - this.secondsPerSound);
    }
  }

  /** The words that echo or a cough hid, as against those that he left out or changed. */
  private unheardBefore(visit: Visit): WordId[] {
    const {last} = this;
    const count = last && last.node >= 0 ? visit.node - last.node - 1 : 0;
    if (!last || count < 1 || count > MOST_FILLED) {
      return [];
    }
    const expected = soundsBetween(last.node + 1, visit.node);
    const hadTime =
      this.gapBefore(visit) > ROOM.time * expected * this.secondsPerSound;
    const hadSounds = visit.from - last.to > ROOM.sounds * expected;
    const isHidden =
      ayahOfWord(visit.node) > ayahOfWord(last.node) + 1
        ? hadTime && hadSounds && !this.isClear(last.to, visit.from)
        : (hadTime && !hadSounds) ||
          ((hadTime || count === 1) && !this.isClear(last.to, visit.from));
    return isHidden ? wordsFrom(last.node + 1, visit.node - 1) : [];
  }

  private isChanged({from, to, gain}: Visit): boolean {
    const misfit = this.history.fullGain(from, to) - gain;
    return misfit > CHANGED.misfit && misfit > gain && this.isClear(from, to);
  }

  /** Whether these sounds, and those before them, were heard clearly. */
  private isClear(from: number, to: number): boolean {
    return [from, Math.max(0, from - CHANGED.context)].every(
      start =>
        this.history.clarity(start, to) >= CHANGED.clearShare * (to - start),
    );
  }
}

/** The longest step between these frames. Stray sounds may cut a long one up, so its pieces add. */
function hushIn(frames: readonly number[]): number {
  const steps = frames.slice(1).map((frame, i) => frame - frames[i]);
  const longest = Math.max(0, ...steps);
  return longest > HUSH.long
    ? steps.filter(step => step > HUSH.piece).reduce((sum, step) => sum + step)
    : longest;
}

function middleOf({from, to}: Visit): number {
  return (from + to) / 2;
}

function fitsAsWell(held: readonly Visit[], run: readonly Visit[]): boolean {
  const [from, to] = [held[0].from, held[held.length - 1].to];
  const rival = run.filter(
    visit => middleOf(visit) > from && middleOf(visit) < to,
  );
  return gainOf(held) >= gainOf(rival) - AS_WELL;
}
