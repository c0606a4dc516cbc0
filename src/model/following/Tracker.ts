import {framesIn, isVoiced, type Frame} from '../audio/frame';
import type {WordId} from '../quran';
import {Beam, type Visit} from './Beam';
import {History} from './History';
import {jumpCost} from './jumpCost';
import {Locator} from './Locator';
import {areThreeWords} from './places';
import {OTHER, PrayerGraph} from './PrayerGraph';
import {gainOf, moveOf, runsOf, type Move} from './runs';
import {SoundPicker, type HeardSound} from './SoundPicker';
import type {Trail} from './Trail';
import {Transcript, type Said} from './Transcript';

/**
 * What settles a run: its gain over any speech, its lead over the best path
 * elsewhere, and the share of its last word that has been heard.
 */
const NEEDS: Record<Move, {gain: number; lead: number; heard: number}> = {
  next: {gain: 0.5, lead: 3.5, heard: 0.65},
  near: {gain: 9, lead: 3, heard: 0.65},
  far: {gain: 13, lead: 4, heard: 0.65},
  phrase: {gain: 9, lead: 4, heard: 0.85},
};
/** A word that is being drawn out needs less: its last sounds may be seconds away. */
const HELD = {frames: framesIn(0.4), heard: 0.45};
/** Many ayahs open as the takbir does, so a phrase's ending must fit by itself. */
const ENDING = {sounds: 4, gain: 3};
const BEAM_WIDTH = 18;
/** Other places are tried when the latest sounds fit this badly, or this much is unsettled. */
const DOUBT = {sounds: 10, misfit: 5, unsettled: 20};
const LOST = {unsettled: 40, voicedFrames: framesIn(8)};

/** Finds where in the Quran a recitation is, and follows it word by word. */
export class Tracker {
  /** He is saying something, and it isn't known what. */
  isLost = false;
  /** While searching, the words heard so far that several places share. */
  shared: readonly WordId[] = [];
  private readonly picker = new SoundPicker();
  private readonly history = new History();
  private readonly graph = new PrayerGraph();
  private readonly transcript = new Transcript(this.history);
  private readonly locator = new Locator(this.history, trail =>
    jumpCost(trail, this.transcript, this.history),
  );
  private beam = this.beamFrom(0, 0);
  private framesSinceSound = 0;
  private voicedSinceSettled = 0;

  get secondsPerSound(): number {
    return this.transcript.secondsPerSound;
  }

  /** Makes these words likelier places for him to begin. */
  favour(places: readonly WordId[]): void {
    this.graph.favour(places);
  }

  /** Audio was lost, so he may be anywhere by now. */
  interrupt(): void {
    this.isLost = true;
    this.transcript.runLength = 0;
  }

  hear(frame: Frame): Said[] {
    this.voicedSinceSettled += Number(isVoiced(frame));
    this.picker.hear(frame).forEach(sound => this.hearSound(sound));
    if (++this.framesSinceSound === HELD.frames) {
      this.settle();
    }
    return this.transcript.take();
  }

  private hearSound(sound: HeardSound): void {
    const {history, locator, transcript} = this;
    this.framesSinceSound = 0;
    history.add(sound);
    history.setScoreBefore(history.count, this.beam.hear(sound).score);
    const unsettled = history.fullGain(transcript.last?.to ?? 0, history.count);
    locator.hear(
      transcript.place === null ||
        unsettled > DOUBT.unsettled ||
        history.misfitOfLast(DOUBT.sounds) > DOUBT.misfit,
    );
    const trail = locator.found();
    if (trail) {
      this.retrace(trail);
    }
    this.isLost ||=
      unsettled > LOST.unsettled || this.voicedSinceSettled > LOST.voicedFrames;
    this.settle();
    this.shared =
      transcript.place === null || this.isLost ? locator.shared() : [];
  }

  private beamFrom(at: number, score: number): Beam {
    return new Beam(this.graph, BEAM_WIDTH, {
      arcs: this.graph.arcsFrom(OTHER),
      at,
      score,
    });
  }

  /** Hears the trail's sounds again at its place, and a few before them that may be its ayah's opening. */
  private retrace(trail: Trail): void {
    const {graph, history, transcript} = this;
    const unsettled = Math.max(trail.from - 20, transcript.last?.to ?? 0);
    const from = Math.max(history.oldest, Math.min(trail.from, unsettled));
    graph.openOnto(trail.firstWord, trail.word);
    const cost = jumpCost(trail, transcript, history);
    this.beam = this.beamFrom(from, trail.score - trail.gain - cost);
    for (let i = from; i < history.count; i++) {
      const {score} = this.beam.hear(history.at(i));
      history.setScoreBefore(
        i + 1,
        Math.max(score, history.scoreBefore(i + 1)),
      );
    }
    graph.moveTo(transcript.place);
    this.locator.clear();
  }

  private settle(): void {
    const {history, transcript} = this;
    const {leader} = this.beam;
    if (!leader || leader.gain <= 0) {
      return;
    }
    const runs = runsOf(
      leader,
      visit => visit.to <= history.oldest || transcript.holds(visit),
    );
    const run = runs.pop();
    if (!run) {
      return;
    }
    const move = moveOf(run, transcript.place);
    const isHeld = move !== 'phrase' && this.framesSinceSound > 0;
    const heard =
      leader.progress >= (isHeld ? HELD : NEEDS[move]).heard
        ? run
        : run.slice(0, -1);
    if (heard.length === 0 || !this.convinces(run, heard, move)) {
      return;
    }
    for (const earlier of runs) {
      const earlierMove = moveOf(earlier, transcript.place);
      if (
        earlierMove === 'next' ||
        (earlierMove !== 'far' && gainOf(earlier) >= NEEDS[earlierMove].gain)
      ) {
        transcript.add(earlier, earlierMove);
      }
    }
    transcript.add(heard, move);
    if (move === 'far' || move === 'phrase') {
      this.locator.clear();
    }
    this.graph.moveTo(transcript.place);
    this.voicedSinceSettled = 0;
    this.isLost = false;
  }

  private convinces(
    run: readonly Visit[],
    heard: readonly Visit[],
    move: Move,
  ): boolean {
    const [first, leader] = [run[0].node, run[run.length - 1]];
    if (
      gainOf(run) < NEEDS[move].gain ||
      (move === 'far' && !areThreeWords(first, heard[heard.length - 1].node)) ||
      (move === 'phrase' &&
        this.history.gainOfLast(ENDING.sounds) < ENDING.gain)
    ) {
      return false;
    }
    const isElsewhere = (node: number): boolean =>
      move === 'phrase'
        ? node !== first
        : node < 0 || node < first - 2 || node > leader.node + 3;
    const rival = Math.max(
      this.beam.bestAmong(node => node !== OTHER && isElsewhere(node))?.score ??
        -Infinity,
      move === 'far' ? this.locator.bestWorthAmong(isElsewhere) : -Infinity,
    );
    return leader.score - rival >= NEEDS[move].lead;
  }
}
