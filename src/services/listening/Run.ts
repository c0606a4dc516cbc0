import {SILENCE} from '../../model/audio/LevelMeter';
import type {Ports} from '../../ports';
import {MicrophoneError, type OpenMicrophone} from '../../ports/Microphone';
import type {Serial} from '../serial';
import {Pipeline} from './Pipeline';
import type {
  Listener,
  ListeningProblem,
  ListeningRun,
  ListeningState,
} from './types';
import {openWatched} from './watchedMicrophone';

export const RESTART_MS = 1000;

export type ListeningPorts = Pick<
  Ports,
  'microphone' | 'recogniser' | 'device'
>;

interface RunContext extends ListeningPorts {
  /** Shared by all runs, so that one's microphone is closed before the next one's opens. */
  inTurn: Serial;
  publish(state: Partial<ListeningState>): void;
}

/**
 * The microphone's life through one session. Events only change what is wanted;
 * `reconcile` alone opens and closes, one turn at a time, so no race leaves it open.
 */
export class Run implements ListeningRun {
  private readonly context: RunContext;
  private readonly listener: Listener;
  private readonly unwatch: () => void;
  private pipeline: Pipeline | null = null;
  private microphone: OpenMicrophone | null = null;
  private visible = true;
  private opening = false;
  private problem: ListeningProblem | null = null;
  /** What the next attempt waits for, after a problem. */
  private waitingFor: 'timer' | 'user' | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private stopped = false;
  private stopping: Promise<void> | undefined;

  constructor(context: RunContext, listener: Listener) {
    this.context = context;
    this.listener = listener;
    this.unwatch = context.device.foreground.subscribe(inFront => {
      // The user may be off to the system's settings. Android's own permission
      // dialog also backgrounds the app, and asking again after it would never end.
      if (!inFront && !this.opening) {
        this.waitingFor = null;
      }
      this.update();
    });
    this.update();
  }

  setVisible(visible: boolean): void {
    this.visible = visible;
    this.update();
  }

  retry(): void {
    clearTimeout(this.timer);
    this.waitingFor = null;
    this.update();
  }

  stop(): Promise<void> {
    this.stopping ??= this.end();
    return this.stopping;
  }

  private async end(): Promise<void> {
    this.stopped = true;
    this.unwatch();
    clearTimeout(this.timer);
    this.context.publish({phase: 'idle', problem: null, ...SILENCE});
    const released = this.update();
    // A permission dialog can stay up for ever. The turn after it closes the microphone.
    if (!this.opening) {
      await released;
    }
    await this.closePipeline();
  }

  private get inView(): boolean {
    return this.visible && this.context.device.foreground.get();
  }

  private get wanted(): boolean {
    return !this.stopped && this.inView && !this.waitingFor;
  }

  private get phase(): ListeningState['phase'] {
    if (!this.inView) {
      return 'suspended';
    }
    if (this.problem) {
      return this.waitingFor === 'user' ? 'failed' : 'interrupted';
    }
    return this.microphone ? 'listening' : 'starting';
  }

  private publish(): void {
    if (!this.stopped) {
      const {phase, problem} = this;
      this.context.publish({
        phase,
        problem,
        ...(phase !== 'listening' && SILENCE),
      });
    }
  }

  private update(): Promise<void> {
    this.publish();
    return this.context.inTurn(() => this.reconcile());
  }

  private async reconcile(): Promise<void> {
    if (this.wanted && !this.pipeline) {
      await this.closeMicrophone();
      await this.open(() => this.openPipeline());
    }
    if (this.wanted && !this.microphone) {
      await this.open(() => this.openMicrophone());
    }
    if (!this.wanted) {
      await this.closeMicrophone();
    }
    if (this.stopped) {
      await this.closePipeline();
    }
    this.publish();
  }

  private async open(part: () => Promise<void>): Promise<void> {
    this.opening = true;
    await part();
    this.opening = false;
  }

  private async openPipeline(): Promise<void> {
    try {
      const stream = await this.context.recogniser.open();
      this.pipeline = new Pipeline(stream, this.listener, {
        onLevel: level => this.wanted && this.context.publish(level),
        onBroken: () => {
          this.closePipeline();
          this.fail('model', 'timer');
        },
      });
    } catch {
      this.fail('model', 'user');
    }
  }

  private async openMicrophone(): Promise<void> {
    try {
      this.microphone = await openWatched(this.context.microphone, {
        onSamples: (samples, rate) =>
          this.wanted && this.pipeline?.push(samples, rate),
        onAlive: () => {
          this.problem = this.waitingFor ? this.problem : null;
          this.publish();
        },
        onTrouble: problem => this.fail(problem, 'timer'),
      });
    } catch (error) {
      const fault = error instanceof MicrophoneError ? error.fault : 'busy';
      this.fail(fault, fault === 'denied' ? 'user' : 'timer');
    }
  }

  private async closeMicrophone(): Promise<void> {
    const {microphone} = this;
    this.microphone = null;
    await microphone?.close();
    if (!this.stopped) {
      await this.pipeline?.interrupt();
    }
  }

  private async closePipeline(): Promise<void> {
    const {pipeline} = this;
    this.pipeline = null;
    await pipeline?.finish();
  }

  private fail(problem: ListeningProblem, waitFor: 'timer' | 'user'): void {
    if (this.stopped) {
      return;
    }
    this.problem = problem;
    this.waitingFor = waitFor;
    clearTimeout(this.timer);
    if (waitFor === 'timer') {
      this.timer = setTimeout(() => this.retry(), RESTART_MS);
    }
    this.update();
  }
}
