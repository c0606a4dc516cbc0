import {v4 as uuid} from 'uuid';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {FRAME_SECONDS, type Frame} from '../../model/audio/frame';
import {
  LiveRecitation,
  type RecitationView,
  type WordChange,
} from '../../model/memorisation/LiveRecitation';
import {rangeOf} from '../../model/memorisation/range';
import type {WordResult} from '../../model/memorisation/result';
import {
  beginSession,
  type RecitationSession,
  type RecitationSetup,
} from '../../model/memorisation/session';
import {createMarks, type Marks} from '../../stores/marks';
import type {Checks} from '../checks';
import type {Listening, ListeningRun} from '../listening';
import {recordingPath, type Recorder, type Recordings} from '../recording';
import type {Records} from '../records';

/** A save rewrites every word, so saves thin out as the session grows: at this rate they cost what the audio does. */
const WORDS_SAVED_A_SECOND = 300;
/** A phone that was put down and forgotten mustn't record, with its screen on, until the disk is full. */
export const MOST_IDLE_SECONDS = 5 * 60;

export interface RunDeps {
  listening: Listening;
  records: Records;
  recordings: Recordings;
  checks: Pick<Checks, 'submit'>;
}

/** One recitation, from Start to End: it feeds the rules, shows the words, records, and saves as it goes. */
export class RecitationRun {
  readonly setup: RecitationSetup;
  readonly view: StoreApi<RecitationView>;
  readonly marks: Marks;
  private readonly deps: RunDeps;
  private readonly begun: RecitationSession;
  private readonly live: LiveRecitation;
  private readonly recorder: Recorder;
  private readonly run: ListeningRun;
  /** By the audio's clock: now, when a word last changed, and when the session was last saved. */
  private readonly seconds = {now: 0, changed: 0, saved: 0};
  private savedResults: WordResult[] = [];
  private stopping: Promise<RecitationSession | null> | undefined;

  constructor(deps: RunDeps, setup: RecitationSetup) {
    const id = uuid();
    const {first, last} = rangeOf(setup);
    this.deps = deps;
    this.setup = setup;
    this.begun = beginSession(setup, {
      id,
      startedAt: new Date().toISOString(),
      audioPath: recordingPath(id),
    });
    this.live = new LiveRecitation(setup);
    this.view = createStore(() => this.live.view);
    this.marks = createMarks(word =>
      word >= first && word <= last ? 'hidden' : 'faint',
    );
    this.recorder = deps.recordings.record(id);
    this.run = deps.listening.start({
      onAudio: samples => {
        this.recorder.add(samples);
        this.live.hearAudio(samples);
      },
      onFrames: frames => this.hear(frames),
      onGap: () => {
        this.show(this.live.interrupt());
        // The app may have gone to the background, where it can be killed.
        this.save();
      },
    });
  }

  setVisible(visible: boolean): void {
    this.run.setVisible(visible);
  }

  hint(): void {
    this.show(this.live.hint());
  }

  skip(): void {
    this.show(this.live.skip());
  }

  /** Gives the saved session, whose certificate can say why it is empty. Null if it never got to listen. */
  end(): Promise<RecitationSession | null> {
    this.stopping ??= this.finish({keepEmpty: true});
    return this.stopping;
  }

  /** As `end`, for someone who leaves: a session without a word isn't kept. */
  stop(): Promise<RecitationSession | null> {
    this.stopping ??= this.finish({keepEmpty: false});
    return this.stopping;
  }

  private async finish({
    keepEmpty,
  }: {
    keepEmpty: boolean;
  }): Promise<RecitationSession | null> {
    const {records, recordings, checks} = this.deps;
    // Whatever goes wrong with the last frames, the rest is still saved.
    await this.run.stop().catch(() => {});
    this.show(this.live.end());
    const recorded = await this.recorder.close();
    const session = this.session();
    const isUnwanted = session.results.length === 0 && !keepEmpty;
    if (session.seconds === 0 || isUnwanted) {
      await records.delete('recitation', session.id);
      return null;
    }
    if (recorded) {
      return checks.submit(session);
    }
    // The disk is full, and the results need its room more than half a recording does.
    await recordings.remove(session.id).catch(() => {});
    return checks.submit({...session, audioPath: null});
  }

  private hear(frames: Frame[]): void {
    this.seconds.now += frames.length * FRAME_SECONDS;
    this.show(this.live.hear(frames));
    const {now, changed, saved} = this.seconds;
    if ((now - saved) * WORDS_SAVED_A_SECOND >= this.live.view.judged) {
      this.save();
    }
    if (now - changed >= MOST_IDLE_SECONDS) {
      this.show(this.live.end());
    }
  }

  private show(changes: WordChange[]): void {
    for (const {word, status} of changes) {
      this.marks.set(word, status);
      this.seconds.changed = this.seconds.now;
    }
    this.view.setState(this.live.view, true);
    if (this.live.view.ended) {
      this.end();
    }
  }

  private save(): void {
    const {savedResults} = this;
    const session = this.session();
    const hasChanged =
      session.results.length !== savedResults.length ||
      session.results.some((result, i) => result !== savedResults[i]);
    this.seconds.saved = this.seconds.now;
    if (hasChanged && !this.stopping) {
      this.savedResults = session.results;
      this.deps.records.save(session);
    }
  }

  private session(): RecitationSession {
    return {...this.begun, ...this.live.outcome()};
  }
}
