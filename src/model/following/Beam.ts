import {BLANK, type Sound} from '../pronunciation';
import {UNHEARD, type HeardSound} from './SoundPicker';

export interface Arc {
  to: number;
  /** How unlikely the step is, in the unit of `HeardSound.gains`. */
  cost: number;
}

/** What may be said, and in which order. Nodes are any numbers. */
export interface Graph {
  /** The ways to say a node. With none it is a filler, which takes any sounds. */
  readingsOf(node: number): readonly (readonly Sound[])[];
  arcsFrom(node: number): readonly Arc[];
}

/** A path's way through one node. Sounds are counted from the stream's start. */
export interface Visit {
  node: number;
  /** It took the heard sounds from `from` up to, and without, `to`. */
  from: number;
  to: number;
  /** The whole path's score at `to`. */
  score: number;
  /** What this node added: above 0 it fits better than any speech would. */
  gain: number;
  /** The share of the node's sounds that the path has passed. */
  progress: number;
  previous: Visit | null;
}

interface Entry {
  from: number;
  score: number;
  previous: Visit | null;
}

/** One reading of a node: the best path that ends on each of its sounds. */
interface Lane {
  sounds: readonly Sound[];
  scores: number[];
  entries: Entry[];
  /** No live path ends on this sound or a later one. */
  reach: number;
}

interface Active {
  lanes: Lane[];
  entering: Entry;
  best: Visit | null;
  exit: Visit | null;
}

const WIDTH = 18;
const NEVER = -Infinity;
const NO_ENTRY: Entry = {from: 0, score: NEVER, previous: null};

/** A Viterbi search that keeps the paths within `WIDTH` of the best. */
export class Beam {
  /** The best path's last visit; null before the first sound. */
  leader: Visit | null = null;
  private readonly active = new Map<number, Active>();
  private readonly graph: Graph;
  /** Paths that score no more than this are dropped. */
  private floor = NEVER;
  private heard: number;

  constructor(
    graph: Graph,
    start: {arcs: readonly Arc[]; at: number; score: number},
  ) {
    this.graph = graph;
    this.heard = start.at;
    this.enter(start.arcs, start.score, null);
  }

  hear({gains}: HeardSound): Visit {
    const floor = (this.floor = (this.leader?.score ?? NEVER) - WIDTH);
    this.active.forEach(({exit}, node) => {
      if (exit && exit.score > floor) {
        this.enter(this.graph.arcsFrom(node), exit.score, exit);
      }
    });
    this.heard++;
    let leader: Visit | null = null;
    this.active.forEach((state, node) => {
      if (state.lanes.length === 0) {
        this.fill(node, state);
      } else {
        this.advance(node, state, gains);
      }
      state.entering = NO_ENTRY;
      const best = state.best!;
      if (!leader || best.score > leader.score) {
        leader = best;
      }
      if (best.score < floor) {
        this.active.delete(node);
      }
    });
    return (this.leader = leader!);
  }

  /** The best score among the live paths that end in a node that passes the test. */
  bestAmong(test: (node: number) => boolean): number {
    let score = NEVER;
    this.active.forEach(({best}, node) => {
      if (best && best.score > score && test(node)) {
        score = best.score;
      }
    });
    return score;
  }

  private enter(
    arcs: readonly Arc[],
    base: number,
    previous: Visit | null,
  ): void {
    const {floor} = this;
    for (let i = 0; i < arcs.length; i++) {
      const score = base - arcs[i].cost;
      if (score > floor) {
        const state = this.active.get(arcs[i].to) ?? this.activate(arcs[i].to);
        if (score > state.entering.score) {
          state.entering = {from: this.heard, score, previous};
        }
      }
    }
  }

  private activate(node: number): Active {
    const lanes = this.graph.readingsOf(node).map(sounds => ({
      sounds,
      scores: [],
      entries: [],
      reach: 0,
    }));
    const state = {lanes, entering: NO_ENTRY, best: null, exit: null};
    this.active.set(node, state);
    return state;
  }

  private fill(node: number, state: Active): void {
    const {best, entering} = state;
    const entry = best && best.score >= entering.score ? best : entering;
    state.best = state.exit = this.visit(node, entry, entry.score, 1);
  }

  private advance(node: number, state: Active, gains: Float32Array): void {
    const {floor} = this;
    const {single, doubled} = UNHEARD;
    const spurious = gains[BLANK];
    let best = NEVER;
    let bestEntry = NO_ENTRY;
    let progress = 0;
    let exit = NEVER;
    let exitEntry = NO_ENTRY;
    for (let k = 0; k < state.lanes.length; k++) {
      const lane = state.lanes[k];
      const {sounds, scores, entries, reach} = lane;
      // `waiting` is the best path that stood just before sound i without the
      // new peak; `taken` the best that has taken the peak and passed sound i.
      let waiting = state.entering.score;
      let waitingEntry = state.entering;
      let taken = NEVER;
      let takenEntry = NO_ENTRY;
      let before = BLANK;
      let live = 0;
      for (let i = 0; i < sounds.length; i++) {
        if (i >= reach && waiting <= floor && taken <= floor) {
          break;
        }
        const sound = sounds[i];
        const old = i < reach ? scores[i] : NEVER;
        const oldEntry = i < reach ? entries[i] : NO_ENTRY;
        let score = waiting + gains[sound];
        let entry = waitingEntry;
        if (old + spurious > score) {
          score = old + spurious;
          entry = oldEntry;
        }
        scores[i] = score;
        entries[i] = entry;
        if (score > floor) {
          live = i + 1;
        }
        if (score > best) {
          best = score;
          bestEntry = entry;
          progress = (i + 1) / sounds.length;
        }
        const unheard = sound === before ? doubled : single;
        before = sound;
        if ((waiting -= unheard) < old) {
          waiting = old;
          waitingEntry = oldEntry;
        }
        if ((taken -= unheard) < score) {
          taken = score;
          takenEntry = entry;
        }
      }
      lane.reach = live;
      if (taken > exit) {
        exit = taken;
        exitEntry = takenEntry;
      }
    }
    state.best = this.visit(
      node,
      bestEntry,
      best,
      exit === best ? 1 : progress,
    );
    state.exit = exit > floor ? this.visit(node, exitEntry, exit, 1) : null;
  }

  private visit(
    node: number,
    {from, score: entered, previous}: Entry,
    score: number,
    progress: number,
  ): Visit {
    const gain = score - entered;
    return {node, from, to: this.heard, score, gain, progress, previous};
  }
}
