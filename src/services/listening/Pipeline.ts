import {Backlog} from '../../model/audio/Backlog';
import {FRAME_SAMPLES, isVoiced, type Frame} from '../../model/audio/frame';
import {LevelMeter, type SoundLevel} from '../../model/audio/LevelMeter';
import {Resampler} from '../../model/audio/Resampler';
import type {FrameStream} from '../../ports/Recogniser';
import type {Listener} from './types';

export interface PipelineOwner {
  onLevel(level: SoundLevel): void;
  /** The recogniser failed. The pipeline takes no more audio. */
  onBroken(): void;
}

/** Microphone samples → 16 kHz blocks → one stream of the recogniser → frames. */
export class Pipeline {
  private readonly stream: FrameStream;
  private readonly listener: Listener;
  private readonly owner: PipelineOwner;
  private readonly backlog = new Backlog();
  private readonly meter = new LevelMeter();
  private readonly resampler = new Resampler(samples => {
    if (!this.backlog.add(samples)) {
      this.dropped = true;
    }
  });
  private pumping = Promise.resolve();
  private busy = false;
  private dropped = false;
  private heardSinceGap = false;
  private broken = false;
  /** The frames that the model holds back for its look-ahead, and those of them from before a gap. */
  private held = 0;
  private heldFromBeforeGap = 0;

  constructor(stream: FrameStream, listener: Listener, owner: PipelineOwner) {
    this.stream = stream;
    this.listener = listener;
    this.owner = owner;
  }

  push(samples: Float32Array, sampleRate: number): void {
    this.resampler.push(samples, sampleRate);
    if (!this.busy) {
      this.pumping = this.pump();
    }
  }

  /** Reports a gap now, and again after the last frame from before it, if the model still holds any. */
  async interrupt(): Promise<void> {
    await this.pumping;
    this.reportGap();
  }

  async finish(): Promise<void> {
    await this.pumping;
    await this.pump(FRAME_SAMPLES);
    this.deliver(await this.stream.finish().catch(() => []));
  }

  private async pump(unit?: number): Promise<void> {
    this.busy = true;
    try {
      let block: Float32Array | null;
      while (!this.broken && (block = this.backlog.take(unit))) {
        await this.hear(block);
      }
    } finally {
      this.busy = false;
    }
  }

  private async hear(block: Float32Array): Promise<void> {
    if (this.dropped) {
      this.reportGap();
    }
    const frames = await this.stream.hear(block).catch(() => null);
    if (!frames) {
      this.broken = true;
      this.reportGap();
      this.owner.onBroken();
      return;
    }
    this.listener.onAudio?.(block);
    this.held += block.length / FRAME_SAMPLES;
    this.deliver(frames);
    this.owner.onLevel(this.meter.add(block, frames.some(isVoiced)));
  }

  private deliver(frames: Frame[]): void {
    const early = Math.min(this.heldFromBeforeGap, frames.length);
    this.held -= frames.length;
    this.heldFromBeforeGap -= early;
    this.sendFrames(frames.slice(0, early));
    if (early > 0 && this.heldFromBeforeGap === 0) {
      this.sendGap();
    }
    this.sendFrames(frames.slice(early));
  }

  private sendFrames(frames: Frame[]): void {
    if (frames.length > 0) {
      this.heardSinceGap = true;
      this.listener.onFrames(frames);
    }
  }

  private reportGap(): void {
    this.dropped = false;
    this.heldFromBeforeGap = this.held;
    this.sendGap();
  }

  private sendGap(): void {
    if (this.heardSinceGap) {
      this.heardSinceGap = false;
      this.listener.onGap?.();
    }
  }
}
