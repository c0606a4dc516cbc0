import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {SAMPLE_RATE} from '../../model/audio/frame';
import type {PrayerEvent, PrayerView} from '../../model/prayer/events';
import {PrayerFollower} from '../../model/prayer/PrayerFollower';
import {resumesAt, updateOf, type Khatma} from '../../model/records/khatma';
import type {PrayerSession} from '../../model/records/prayerSession';
import {createMarks} from '../../stores/marks';
import type {Listening, ListeningRun} from '../listening';
import {recordingPath, type Recorder, type Recordings} from '../recording';
import type {Records} from '../records';
import type {Consent} from '../sharing/consent';
import {colour} from './colour';
import {conclude} from './conclude';
import {lockedKhatma, type Khatmas} from './khatmas';

/** A phone that was left listening mustn't go on recording the room. */
const MOST_IDLE_SECONDS = 5 * 60;

export interface PrayerDeps {
  listening: Listening;
  records: Records;
  recordings: Recordings;
  khatmas: Khatmas;
  consent: Pick<Consent, 'shares'>;
}

/** One prayer, from Start to Stop: it feeds the rules, colours the page and saves as it goes. */
export class LivePrayer {
  readonly view: StoreApi<PrayerView>;
  readonly marks = createMarks();
  private readonly id = uuid();
  private readonly startedAt = new Date().toISOString();
  private readonly deps: PrayerDeps;
  private readonly khatma: Khatma | null;
  private readonly follower: PrayerFollower;
  private readonly recorder: Recorder | null;
  private readonly run: ListeningRun;
  private listened = false;
  private idleSeconds = 0;
  private stopping: Promise<PrayerSession | null> | undefined;

  constructor(deps: PrayerDeps) {
    const {khatmas, consent, recordings, listening} = deps;
    this.deps = deps;
    this.khatma = lockedKhatma(khatmas.store.getState());
    this.follower = new PrayerFollower({
      khatma: this.khatma && resumesAt(this.khatma),
    });
    this.view = createStore(() => this.follower.view);
    this.recorder = consent.shares() ? recordings.record(this.id) : null;
    this.run = listening.start({
      onAudio: samples => this.record(samples),
      onFrames: frames => {
        this.listened = true;
        this.apply(this.follower.hear(frames));
      },
      onGap: () => this.apply(this.follower.interrupt()),
    });
  }

  get hasListened(): boolean {
    return this.listened;
  }

  setVisible(visible: boolean): void {
    this.run.setVisible(visible);
  }

  /** Gives the saved prayer, or null if it never got to listen. */
  stop(): Promise<PrayerSession | null> {
    this.stopping ??= this.finish();
    return this.stopping;
  }

  private async finish(): Promise<PrayerSession | null> {
    // Whatever goes wrong with the last frames, the night is still saved.
    await this.run.stop().catch(() => {});
    const recorded = await this.recorder?.close();
    if (!this.listened) {
      await this.deps.records.delete('prayer', this.id);
      return null;
    }
    if (recorded === false) {
      // Cut short by a full disk, it no longer matches the text, and the session needs its room.
      await this.deps.recordings.remove(this.id).catch(() => {});
      return conclude(this.deps, {...this.session(), audioPath: null});
    }
    return conclude(this.deps, this.session());
  }

  private record(samples: Float32Array): void {
    this.idleSeconds += samples.length / SAMPLE_RATE;
    if (this.idleSeconds <= MOST_IDLE_SECONDS && this.deps.consent.shares()) {
      this.recorder?.add(samples);
    }
  }

  private apply(events: PrayerEvent[]): void {
    for (const event of events) {
      colour(this.marks, event);
      if (event.type === 'view') {
        this.view.setState(event.view, true);
      } else if (event.type === 'green') {
        this.idleSeconds = 0;
      }
    }
    if (events.some(event => event.type === 'recorded')) {
      this.deps.records.save(this.session());
    }
  }

  private session(): PrayerSession {
    const {id, startedAt, khatma} = this;
    const outcome = this.follower.outcome();
    return {
      id,
      state: 'live',
      startedAt,
      endedAt: new Date().toISOString(),
      rakahs: outcome.rakahs,
      khatmaId: khatma && khatma.id,
      khatmaUpdate: khatma && updateOf(khatma, outcome.khatma),
      audioPath: this.recorder && recordingPath(id),
      uploaded: false,
      recovered: false,
    };
  }
}
