import {Beam, type Arc, type Graph, type Visit} from './Beam';
import {History} from './History';
import type {Jump} from './Locator';
import type {HeardSound} from './SoundPicker';

/** The best way through a graph for the sounds heard so far. A jump takes it beyond the graph's reach. */
export class Path {
  readonly history = new History();
  private readonly graph: Graph;
  private beam: Beam;

  constructor(graph: Graph, openings: readonly Arc[]) {
    this.graph = graph;
    this.beam = new Beam(graph, {arcs: openings, at: 0, score: 0});
  }

  /** Its last visit; null before the first sound. */
  get leader(): Visit | null {
    return this.beam.leader;
  }

  /** The best score among the ways that end in a node that passes the test. */
  bestAmong(test: (node: number) => boolean): number {
    return this.beam.bestAmong(test);
  }

  hear(sound: HeardSound): void {
    const {history} = this;
    history.add(sound);
    history.setScoreBefore(history.count, this.beam.hear(sound).score);
  }

  /** Pays for the jump, enters the graph by `arcs`, and hears the sounds since `at` again. */
  retrace({trail, cost}: Jump, arcs: readonly Arc[], at = trail.from): void {
    const {history} = this;
    const score = trail.score - trail.gain - cost;
    this.beam = new Beam(this.graph, {arcs, at, score});
    for (let i = at; i < history.count; i++) {
      const again = this.beam.hear(history.at(i)).score;
      history.setScoreBefore(
        i + 1,
        Math.max(again, history.scoreBefore(i + 1)),
      );
    }
  }
}
