import {FRAME_SAMPLES, type Frame} from '../../src/model/audio/frame';
import type {Checker} from '../../src/ports/Checker';
import type {FrameStream, Recogniser} from '../../src/ports/Recogniser';
import {SILENCE} from './script';

/** Ignores the audio but for its length, and gives the frames of a `Script`. */
export class ScriptedRecogniser implements Recogniser, Checker {
  /** When set, the model won't load. */
  broken = false;
  private queue: Frame[] = [];

  /** The frames that haven't been given yet. */
  get waiting(): number {
    return this.queue.length;
  }

  play(frames: readonly Frame[]): void {
    this.queue = this.queue.concat(frames);
  }

  async open(): Promise<FrameStream> {
    if (this.broken) {
      throw new Error('The scripted model is broken');
    }
    return {
      hear: async samples => {
        const count = samples.length / FRAME_SAMPLES;
        const frames = this.queue.splice(0, count);
        return Array.from({length: count}, (_, i) => frames[i] ?? SILENCE);
      },
      finish: async () => [],
    };
  }
}
