import {framesIn} from '../audio/frame';
import type {Visit} from '../following/Beam';
import type {History} from '../following/History';
import {Locator, type Jump} from '../following/Locator';
import {Path} from '../following/Path';
import type {HeardSound} from '../following/SoundPicker';
import {BLANK} from '../pronunciation';
import type {WordId} from '../quran';
import type {WordRange} from './range';
import {
  RecitationGraph,
  kindOf,
  nodeOf,
  wordOf,
  type NodeKind,
} from './RecitationGraph';
import type {Stretch} from './Tape';

/** One thing that was said, from its first sound to its last. */
export interface Step extends Stretch {
  kind: NodeKind;
  /** The word itself, or the one that was due. */
  word: WordId;
  /** The next word that was recognised, if one has been. */
  next: WordId | null;
  /** The share of its sounds that has been said. */
  progress: number;
  /** Above 0, the word fits its sounds better than any speech would. */
  gain: number;
  /** Nothing has followed it yet, so it may go on, and will be given again. */
  open: boolean;
}

/** A step is settled once this many sounds have followed it. */
const LAG = 14;
/** The whole Quran is searched while the last few sounds fit this badly. */
const MISFIT = {sounds: 12, gain: 12};
const RECOGNISED_GAIN = 3.5;
const LEAN = 1.5;
/** A breath is this long without a sure sound. */
const BREATH = {frames: framesIn(0.4), certainty: 0.7};
/** What a far place costs, in the range and outside it. It needs more sounds than one wrong word has. */
const JUMP = {inside: 20, outside: 26, sounds: 22};

function isRecognised({node, gain}: Visit): boolean {
  return kindOf(node) === 'word' && gain > RECOGNISED_GAIN;
}

/** A student is most likely saying the text, so the less sure a sound is, the more that counts. */
function leaningToText(sound: HeardSound): HeardSound {
  const bonus = LEAN * (1 - sound.certainty);
  const gains = sound.gains.map(gain => gain + bonus);
  gains[BLANK] = sound.gains[BLANK];
  return {...sound, gains};
}

/** Lines a recitation up with the text, wherever the student goes. */
export class Aligner {
  private readonly graph: RecitationGraph;
  private readonly path: Path;
  private readonly history: History;
  private readonly range: WordRange;
  private readonly given = new WeakSet<Visit>();
  private locator: Locator | null = null;
  private lastFrame = -Infinity;

  constructor(range: WordRange) {
    this.range = range;
    this.graph = new RecitationGraph(range);
    this.path = new Path(
      this.graph,
      this.graph.arcsFrom(nodeOf(range.first, 'phrase')),
    );
    this.history = this.path.history;
  }

  /**
   * Gives the steps that have become settled. When a later sound overturns
   * them, the steps that replace them follow, over the same frames.
   */
  hear(heard: HeardSound, awaited: WordId): Step[] {
    const sound = leaningToText(heard);
    this.graph.expect(awaited, sound.frame - this.lastFrame >= BREATH.frames);
    this.lastFrame =
      sound.certainty > BREATH.certainty ? sound.frame : this.lastFrame;
    this.path.hear(sound);
    const jump = this.betterPlace();
    const steps = this.settle(jump?.trail.from ?? this.history.count - LAG);
    if (jump) {
      this.follow(jump);
    }
    return steps;
  }

  /** Gives every step so far, as at a pause. */
  flush(): Step[] {
    return this.settle(Infinity);
  }

  /** The steps that may still change. */
  unsettled(): Step[] {
    return this.stepsOf(this.freshVisits());
  }

  private settle(until: number): Step[] {
    const visits = this.freshVisits();
    const settled = visits.filter(({to}) => to <= until);
    for (const visit of settled) {
      this.given.add(visit);
      visit.previous = null;
    }
    return settled.length > 0
      ? this.stepsOf(visits).slice(0, settled.length)
      : [];
  }

  private freshVisits(): Visit[] {
    const visits: Visit[] = [];
    let visit = this.path.leader;
    for (; visit && !this.given.has(visit); visit = visit.previous) {
      visits.unshift(visit);
    }
    return visits;
  }

  private stepsOf(visits: Visit[]): Step[] {
    return visits.map(({node, from, to, progress, gain}, i) => {
      const next = visits.find((v, k) => k > i && isRecognised(v));
      return {
        kind: kindOf(node),
        word: wordOf(node),
        from: this.history.at(from).frame,
        to: this.history.at(to - 1).frame + 1,
        next: next ? wordOf(next.node) : null,
        progress,
        gain,
        open: to === this.history.count,
      };
    });
  }

  /** A place beyond the graph's reach that explains the latest sounds far better. */
  private betterPlace(): Jump | null {
    const searching = this.history.misfitOfLast(MISFIT.sounds) > MISFIT.gain;
    if (searching) {
      this.locator ??= new Locator(this.history, ({word}) =>
        word >= this.range.first && word <= this.range.last
          ? JUMP.inside
          : JUMP.outside,
      );
    }
    const jump = this.locator?.hear(searching);
    return jump && this.history.count - jump.trail.from >= JUMP.sounds
      ? jump
      : null;
  }

  private follow(jump: Jump): void {
    const first = jump.trail.firstWordInSurah;
    this.path.retrace(jump, [
      {to: nodeOf(first), cost: 0},
      {to: nodeOf(first + 1, 'aside'), cost: 0},
    ]);
    this.locator?.clear();
  }
}
