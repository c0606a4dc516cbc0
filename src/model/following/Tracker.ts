import {framesIn, isVoiced, type Frame} from '../audio/frame';
import {spokenWordCount} from '../pronunciation';
import {ayahOfWord, type WordId} from '../quran';
import {Beam, type Visit} from './Beam';
import {History} from './History';
import {Locator, worthOf} from './Locator';
import {FATIHA, ayahAround, surahAround, wordsFrom} from './places';
import {OTHER, PrayerGraph, phraseOf} from './PrayerGraph';
import {SoundPicker, type HeardSound} from './SoundPicker';
import type {Trail} from './Trail';
import {Transcript, gainOf, type Said} from './Transcript';

const T = (globalThis as any).TUNE ?? {};
const BEAM_WIDTH = T.width ?? 18;
const NEEDS = {
  next: {gain: T.nextGain ?? 0.5, lead: T.nextLead ?? 3.5},
  near: {gain: T.nearGain ?? 9, lead: 3},
  far: {gain: T.farGain ?? 16, lead: T.farLead ?? 4},
  phrase: {gain: T.phraseGain ?? 9, lead: 2},
};
const ENOUGH = T.enough ?? 0.65;
const ENOUGH_HELD = 0.45;
const ENOUGH_OF_PHRASE = T.phraseEnough ?? 0.8;
const HELD_FRAMES = framesIn(0.4);
const JUMP = {
  searching: T.searching ?? 17,
  nearby: T.nearby ?? 15,
  away: T.away ?? 28,
  ayahOpening: T.ayahOpening ?? 3,
  surahOpening: T.surahOpening ?? 5,
  lead: T.jumpLead ?? 5,
  talk: T.talk ?? 1,
};
const NEARBY_WORDS = 60;
const LOST_FRAMES = framesIn(8);
const LOST_GAIN = 40;

/** Finds where in the Quran a recitation is, and follows it word by word. */
export class Tracker {
  private readonly picker = new SoundPicker();
  private readonly history = new History();
  private readonly graph = new PrayerGraph();
  private readonly transcript = new Transcript(this.history);
  private readonly locator = new Locator(this.history, trail =>
    this.costOf(trail),
  );
  private beam = new Beam(this.graph, BEAM_WIDTH, {
    arcs: this.graph.arcsFrom(OTHER),
  });
  private place: WordId | null = null;
  private framesSinceSound = 0;
  private voicedSinceSaid = 0;

  isLost = false;
  shared: readonly WordId[] = [];

  get secondsPerSound(): number {
    return this.transcript.secondsPerSound;
  }

  favour(places: readonly WordId[]): void {
    this.graph.favour(places);
  }

  interrupt(): void {
    this.isLost = true;
    this.transcript.runLength = 0;
  }

  hear(frame: Frame): Said[] {
    this.voicedSinceSaid += Number(isVoiced(frame));
    this.picker.hear(frame).forEach(sound => this.hearSound(sound));
    if (++this.framesSinceSound === HELD_FRAMES) {
      this.settle();
    }
    return this.transcript.take();
  }

  private hearSound(sound: HeardSound): void {
    const {history} = this;
    this.framesSinceSound = 0;
    history.add(sound);
    history.setScoreBefore(history.count, this.beam.hear(sound).score);
    const from = Math.max(0, history.count - 10);
    const misfit =
      history.fullGain(from, history.count) -
      (history.scoreBefore(history.count) - history.scoreBefore(from));
    const unsettled = history.fullGain(
      this.transcript.last?.to ?? 0,
      history.count,
    );
    this.locator.hear(this.place === null || misfit > 5 || unsettled > 20);
    this.jumpIfSure();
    this.isLost = unsettled > LOST_GAIN || this.voicedSinceSaid > LOST_FRAMES;
    this.settle();
    const [best] = this.locator.candidates;
    const open = this.place === null || this.isLost;
    this.shared =
      open && best && worthOf(best) > this.beam.leader!.score
        ? wordsFrom(best.trail.firstWord, best.trail.word)
        : [];
  }

  private costOf(trail: Trail): number {
    const {place, transcript, history} = this;
    const ayah = ayahAround(trail.firstWord);
    const opens = ayah.firstWord === trail.firstWord;
    const afterBasmala = phraseOf(transcript.last?.node ?? OTHER) === 'basmala';
    let from = trail.from;
    const settled = Math.max(
      history.oldest,
      transcript.last?.to ?? 0,
      from - 40,
    );
    while (
      from > settled &&
      history.at(from).frame - history.at(from - 1).frame < framesIn(3)
    )
      from--;
    const talk =
      Math.max(0, history.clearCount(from, trail.from) - 6) * JUMP.talk;
    const bonus =
      (opens ? JUMP.ayahOpening : 0) +
      (ayah.number === 1 && afterBasmala ? JUMP.surahOpening : 0);
    if (place !== null && Math.abs(trail.word - place) < NEARBY_WORDS) {
      return JUMP.nearby - bonus;
    }
    return (
      (place === null || transcript.runLength < 6
        ? JUMP.searching
        : JUMP.away) +
      talk -
      bonus
    );
  }

  private jumpIfSure(): void {
    const [best, second] = this.locator.candidates;
    if (!best || worthOf(best) <= this.beam.leader!.score) {
      return;
    }
    const {trail} = best;
    const isAlone = !second || worthOf(best) - worthOf(second) >= JUMP.lead;
    const first = Math.max(
      trail.firstWord,
      FATIHA.opening,
      surahAround(trail.word).first,
    );
    if (!isAlone || trail.fall > 1 || !areThreeWords(first, trail.word)) {
      return;
    }
    const {history} = this;
    const {firstWord} = ayahAround(first);
    const at = Math.max(
      history.oldest,
      Math.min(
        trail.from,
        Math.max(trail.from - 20, this.transcript.last?.to ?? 0),
      ),
    );
    const arcs = wordsFrom(
      Math.max(firstWord, first - 4),
      Math.min(trail.word, first + 2),
    ).map(to => ({to, cost: to === firstWord ? 0 : 3}));
    const opening = [{to: OTHER, cost: 0}, ...arcs];
    let live = false;
    const graph = {
      readingsOf: (node: number) => this.graph.readingsOf(node),
      arcsFrom: (node: number) =>
        node === OTHER && !live
          ? [
              ...opening,
              ...wordsFrom(first, trail.word).map(to => ({to, cost: 5})),
            ]
          : this.graph.arcsFrom(node),
    };
    this.graph.moveTo(null);
    this.beam = new Beam(graph, BEAM_WIDTH, {
      arcs: opening,
      at,
      score: trail.score - trail.gain,
    });
    for (let i = at; i < history.count; i++) {
      history.setScoreBefore(i + 1, this.beam.hear(history.at(i)).score);
    }
    live = true;
    this.graph.moveTo(this.place);
    this.locator.clear();
  }

  private settle(): void {
    const {leader} = this.beam;
    if (!leader || leader.node === OTHER) {
      return;
    }
    const runs = this.unsettledRuns(leader);
    const run = runs.pop();
    if (!run) {
      return;
    }
    const kind = this.kindOf(run);
    const enough =
      kind === 'phrase'
        ? ENOUGH_OF_PHRASE
        : this.framesSinceSound > 0
          ? ENOUGH_HELD
          : ENOUGH;
    const whole =
      leader.progress >= enough && (leader.gain > 0 || kind === 'phrase')
        ? run
        : run.slice(0, -1);
    if (
      whole.length === 0 ||
      gainOf(run) < NEEDS[kind].gain ||
      leader.gain <= 0 ||
      (kind === 'far' && !areThreeWords(run[0].node, leader.node)) ||
      this.leadOf(run, kind === 'far') < NEEDS[kind].lead
    ) {
      return;
    }
    for (const earlier of runs) {
      const earlierKind = this.kindOf(earlier);
      if (
        earlierKind === 'next' ||
        (earlierKind !== 'far' && gainOf(earlier) >= NEEDS[earlierKind].gain)
      ) {
        this.add(earlier, earlierKind);
      }
    }
    this.add(whole, kind);
  }

  private add(run: Visit[], kind: keyof typeof NEEDS): void {
    const {transcript} = this;
    const fresh = kind === 'next' ? run : transcript.makeRoomFor(run);
    if (fresh.length === 0) return;
    if (kind === 'phrase') {
      transcript.addPhrase(run[0]);
      if (['takbir', 'tasmi', 'salam'].includes(phraseOf(run[0].node)!))
        this.place = null;
    } else {
      if (kind === 'far') transcript.runLength = 0;
      transcript.addWords(fresh);
      const word = transcript.last!.node;
      this.place = word;
    }
    if (kind === 'far' || kind === 'phrase') this.locator.clear();
    this.graph.moveTo(this.place);
    if (this.place !== null && this.place === surahAround(this.place).last)
      transcript.runLength = 0;
    this.voicedSinceSaid = 0;
    this.isLost = false;
  }

  private kindOf(run: Visit[]): keyof typeof NEEDS {
    const [{node, previous}] = run;
    const {place} = this;
    if (node < OTHER) return 'phrase';
    if (place === null) return 'far';
    if (previous && previous.node === place && follows(previous, run[0]))
      return 'next';
    const isNear =
      node > place - NEARBY_WORDS &&
      node <= place + 6 &&
      ayahOfWord(node) <= ayahOfWord(place) + 1 &&
      node <= surahAround(place).last &&
      node >= surahAround(place).first;
    return isNear ? 'near' : 'far';
  }

  private leadOf(run: Visit[], anywhere: boolean): number {
    const leader = run[run.length - 1];
    const isElsewhere = (node: number): boolean =>
      leader.node < 0
        ? node !== leader.node
        : node < run[0].node - 2 || node > leader.node + 3;
    const rival = this.beam.bestAmong(
      node => node !== OTHER && isElsewhere(node),
    );
    const far = anywhere
      ? this.locator.candidates.find(({trail}) => isElsewhere(trail.word))
      : undefined;
    return (
      leader.score -
      Math.max(rival?.score ?? -Infinity, far ? worthOf(far) : -Infinity)
    );
  }

  private unsettledRuns(leader: Visit): Visit[][] {
    const runs: Visit[][] = [];
    let later: Visit | null = null;
    for (let visit: Visit | null = leader; visit; visit = visit.previous) {
      if (visit.to <= this.history.oldest || this.transcript.holds(visit)) {
        visit.previous = null;
      } else if (later && follows(visit, later)) {
        runs[0].unshift(visit);
      } else if (visit.node !== OTHER) {
        runs.unshift([visit]);
      }
      later = visit;
    }
    return runs;
  }
}

function follows(before: Visit, after: Visit): boolean {
  return (
    before.node >= 0 &&
    after.node > before.node &&
    after.node <= before.node + 3 &&
    ayahOfWord(after.node) <= ayahOfWord(before.node) + 1 &&
    after.node <= surahAround(before.node).last
  );
}

function areThreeWords(first: WordId, last: WordId): boolean {
  return (
    last - first >= 2 ||
    (last >= first &&
      wordsFrom(first, last).reduce(
        (sum, word) => sum + spokenWordCount(word),
        0,
      ) >= 3)
  );
}
