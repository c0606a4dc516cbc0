import {v4 as uuid} from 'uuid';
import type {Document} from '../storage';
import {MOST_JOBS, type UploadJob, waitOf} from './jobs';

export interface QueueDeps {
  document: Document<UploadJob[]>;
  mayRun(): boolean;
  /** Rejects when the job should be tried again. */
  send(job: UploadJob, signal: AbortSignal): Promise<'sent' | 'failed'>;
  onChange(jobs: UploadJob[]): void;
  /** A job has ended or been dropped, and that is stored. */
  onSettled(sessionId: string, uploaded: boolean): Promise<void>;
}

/** Stored jobs, sent one at a time and retried with backoff. */
export class UploadQueue {
  private jobs: UploadJob[] = [];
  private loading: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private active:
    | {job: UploadJob; controller: AbortController; ended: Promise<void>}
    | undefined;

  constructor(private readonly deps: QueueDeps) {}

  /** Changes wait for this, since a session may finish while the app is still loading. */
  private load(): Promise<void> {
    this.loading ??= this.deps.document.read().then(jobs => {
      this.jobs = jobs ?? [];
      this.deps.onChange(this.jobs);
    });
    return this.loading;
  }

  async add(sessionId: string, isChild: boolean): Promise<void> {
    await this.load();
    if (!this.jobs.some(job => job.sessionId === sessionId)) {
      const job = {
        sessionId,
        isChild,
        remoteKey: uuid(),
        attempts: 0,
        triedAt: 0,
      };
      await this.save([
        ...this.jobs.slice(1 - MOST_JOBS),
        {...job, state: 'queued'},
      ]);
      this.wake();
    }
  }

  /** Drops the jobs, and resolves once none of them is being sent. */
  async cancel(matches: (job: UploadJob) => boolean): Promise<void> {
    await this.load();
    const active =
      this.active && matches(this.active.job) ? this.active : undefined;
    active?.controller.abort();
    const dropped = this.jobs.filter(matches);
    if (dropped.length > 0) {
      await this.save(this.jobs.filter(job => !matches(job)));
    }
    await active?.ended;
    for (const {sessionId} of dropped) {
      await this.deps.onSettled(sessionId, false);
    }
    this.wake();
  }

  /** Starts or stops the sending, to suit `mayRun`. */
  wake(): void {
    clearTimeout(this.timer);
    if (!this.deps.mayRun()) {
      this.active?.controller.abort();
    } else if (!this.active) {
      this.startNext();
    }
  }

  private startNext(): void {
    const queued = this.jobs.filter(job => job.state === 'queued');
    const waits = queued.map(job => waitOf(job, Date.now()));
    const job = queued[waits.indexOf(0)];
    if (job) {
      const controller = new AbortController();
      const ended = this.attempt(job, controller.signal).then(() => {
        this.active = undefined;
        this.wake();
      });
      this.active = {job, controller, ended};
    } else if (waits.length > 0) {
      this.timer = setTimeout(() => this.wake(), Math.min(...waits));
    }
  }

  private async attempt(job: UploadJob, signal: AbortSignal): Promise<void> {
    const tried = (): UploadJob => ({
      ...job,
      attempts: job.attempts + 1,
      triedAt: Date.now(),
    });
    // Counted beforehand, so that an upload which gets the app killed is backed off too.
    await this.update(tried());
    const state = await this.deps.send(job, signal).catch(() => null);
    if (state) {
      await this.update({...tried(), state});
      await this.deps.onSettled(job.sessionId, state === 'sent');
    } else {
      await this.update(signal.aborted ? job : tried());
    }
  }

  private update(changed: UploadJob): Promise<void> {
    return this.save(
      this.jobs.map(job =>
        job.remoteKey === changed.remoteKey ? changed : job,
      ),
    );
  }

  private async save(jobs: UploadJob[]): Promise<void> {
    this.jobs = jobs;
    this.deps.onChange(jobs);
    await this.deps.document.write(jobs);
  }
}
