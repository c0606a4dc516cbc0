import {framesIn, isVoiced, type Frame} from '../audio/frame';
import {Tracker} from '../following/Tracker';
import type {Said} from '../following/Transcript';
import {firstWordOfAyah, type AyahId, type WordId} from '../quran';
import type {PrayerEvent, PrayerView} from './events';
import {Gaps} from './Gaps';
import {hearWord} from './hearWord';
import {khatmaMove, pastFatiha, type KhatmaMove} from './khatmaMove';
import {
  NEW_NIGHT,
  coursesOf,
  hearPhrase,
  lastStop,
  rakahOf,
  type Night,
} from './night';
import {Painter} from './Painter';
import type {Rakah} from './rakah';
import {recordKey, rowsOf} from './rows';
import {openingView, viewOf, type Hearing} from './view';

export type {KhatmaMove};

export interface PrayerOutcome {
  rakahs: Rakah[];
  khatma: KhatmaMove | null;
}

const PROMPT_AFTER = framesIn(3);
const UNDO_DEPTH = 64;

/** Follows a prayer: frames in, and out come the changes to the screen and the record. */
export class PrayerFollower {
  view: PrayerView;
  private readonly khatma: AyahId | null;
  private readonly tracker = new Tracker();
  private readonly painter = new Painter();
  private readonly gaps = new Gaps();
  private night = NEW_NIGHT;
  /** For each of the latest words, the state before it and what it turned green. */
  private undo: {night: Night; greened: WordId[]}[] = [];
  private hearing: Hearing = {lost: false, silent: false, shared: []};
  private silentFrames = 0;

  /** `khatma` is the locked khatma's next ayah. */
  constructor({khatma}: {khatma: AyahId | null}) {
    this.khatma = khatma;
    this.view = openingView(khatma);
    this.favourStops();
  }

  hear(frames: readonly Frame[]): PrayerEvent[] {
    const events: PrayerEvent[] = [];
    for (const frame of frames) {
      const before = this.night;
      this.silentFrames = isVoiced(frame) ? 0 : this.silentFrames + 1;
      for (const said of this.tracker.hear(frame)) {
        events.push(...this.apply(said));
      }
      if (this.listen() || this.night !== before) {
        events.push(...this.refresh(before));
      }
    }
    return events;
  }

  /** Audio was lost for a while: wherever he is next heard, it is no slip. */
  interrupt(): PrayerEvent[] {
    this.gaps.interrupt();
    this.tracker.interrupt();
    this.listen();
    return this.refresh(this.night);
  }

  outcome(): PrayerOutcome {
    return {rakahs: rowsOf(this.night), khatma: this.khatmaMove()};
  }

  private apply(said: Said): PrayerEvent[] {
    if (said.type === 'mistaken') {
      return this.takeBack(said.count);
    }
    this.gaps.add(said.gap);
    if (said.type === 'word') {
      return this.followWord(said.word, said.right);
    }
    this.night = hearPhrase(this.night, said.name);
    this.favourStops();
    return [];
  }

  private followWord(word: WordId, right: boolean): PrayerEvent[] {
    const {painter} = this;
    const unheard = this.gaps.unheardBefore(word, this.tracker.secondsPerSound);
    const {night, followed} = hearWord(this.night, {word, right, unheard});
    const green = followed.filter(each => each.right).map(each => each.word);
    const greened = green.filter(each => !painter.isGreen(each));
    this.undo = [...this.undo.slice(-UNDO_DEPTH), {night: this.night, greened}];
    const isRedChanged = night.red.length !== this.night.red.length;
    this.night = night;
    if (isRedChanged) {
      this.favourStops();
    }
    return [
      ...painter.redden(night.red),
      ...green.flatMap(each => painter.green(each, rakahOf(night))),
    ];
  }

  private takeBack(count: number): PrayerEvent[] {
    const undone = this.undo.splice(-count);
    this.night = undone[0].night;
    this.gaps.takeBack(count);
    return [
      ...this.painter.redden(this.night.red),
      ...undone.flatMap(({greened}) =>
        greened.map(word => this.painter.wipe(word, word)),
      ),
    ];
  }

  /** Gives whether what is known of the sound has changed. */
  private listen(): boolean {
    const {isLost: lost, shared} = this.tracker;
    const silent = this.silentFrames >= PROMPT_AFTER;
    const before = this.hearing;
    this.hearing = {lost, silent, shared};
    return (
      lost !== before.lost ||
      silent !== before.silent ||
      shared.join() !== before.shared.join()
    );
  }

  private refresh(before: Night): PrayerEvent[] {
    const events: PrayerEvent[] = [];
    const view = viewOf(this.night, this.hearing, this.khatma, this.view);
    if (JSON.stringify(view) !== JSON.stringify(this.view)) {
      this.view = view;
      events.push({type: 'view', view});
    }
    if (recordKey(before) !== recordKey(this.night)) {
      events.push({type: 'recorded'});
    }
    return events;
  }

  private khatmaMove(): KhatmaMove | null {
    return this.khatma === null
      ? null
      : khatmaMove(coursesOf(this.night), this.khatma);
  }

  private favourStops(): void {
    const stops = [
      ...this.night.red.slice(-1),
      lastStop(coursesOf(this.night)),
      this.khatmaMove()?.next ?? this.khatma,
    ];
    this.tracker.favour(
      stops.flatMap(ayah =>
        ayah === null ? [] : firstWordOfAyah(pastFatiha(ayah)),
      ),
    );
  }
}
