import {framesIn, isVoiced, type Frame} from '../audio/frame';
import type {WordId} from '../quran';
import type {Visit} from './Beam';
import {jumpCost} from './jumpCost';
import {Locator, type Jump} from './Locator';
import {Path} from './Path';
import {areThreeWords} from './places';
import {OTHER, PrayerGraph} from './PrayerGraph';
import {gainOf, moveOf, runsOf, type Move} from './runs';
import {SoundPicker, type HeardSound} from './SoundPicker';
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
/** This many sounds before a trail are heard again with it: they may be its ayah's opening. */
const LEAD_IN = 20;
/** Words this close to a run are no rival to it. */
const BESIDE = {before: 2, after: 3};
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
  private readonly graph = new PrayerGraph();
  private readonly path = new Path(this.graph, this.graph.arcsFrom(OTHER));
  private readonly history = this.path.history;
  private readonly transcript = new Transcript(this.history);
  private readonly locator = new Locator(this.history, trail =>
    jumpCost(trail, this.transcript, this.history),
  );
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
    this.path.hear(sound);
    const unsettled = history.fullGain(transcript.last?.to ?? 0, history.count);
    const jump = locator.hear(
      transcript.place === null ||
        unsettled > DOUBT.unsettled ||
        history.misfitOfLast(DOUBT.sounds) > DOUBT.misfit,
    );
    if (jump) {
      this.retrace(jump);
    }
    this.isLost ||=
      unsettled > LOST.unsettled || this.voicedSinceSettled > LOST.voicedFrames;
    this.settle();
    this.shared =
      transcript.place === null || this.isLost ? locator.shared() : [];
  }

  private retrace(jump: Jump): void {
    const {graph, history, transcript} = this;
    const {from} = jump.trail;
    const unsettled = Math.max(from - LEAD_IN, transcript.last?.to ?? 0);
    const at = Math.max(history.oldest, Math.min(from, unsettled));
    graph.openOnto(jump.trail);
    this.path.retrace(jump, graph.arcsFrom(OTHER), at);
    graph.moveTo(transcript.place);
    this.locator.clear();
  }

  private settle(): void {
    const {history, transcript} = this;
    const {leader} = this.path;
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
        : node < 0 ||
          node < first - BESIDE.before ||
          node > leader.node + BESIDE.after;
    const rival = Math.max(
      this.path.bestAmong(node => node !== OTHER && isElsewhere(node)),
      move === 'far' ? this.locator.bestAmong(isElsewhere) : -Infinity,
    );
    return leader.score - rival >= NEEDS[move].lead;
  }
}
