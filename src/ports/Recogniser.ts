import type {Frame} from '../model/audio/frame';

/** The live listener. */
export interface Recogniser {
  /** Starts a fresh stream. Rejects when the model can't be loaded. */
  open(): Promise<FrameStream>;
}

export interface FrameStream {
  /**
   * Takes the next 16 kHz samples, a whole number of frames long, and gives the
   * frames that have become ready. Wait for one call before making the next.
   */
  hear(samples: Float32Array): Promise<Frame[]>;
  /** Ends the stream, frees it, and gives the frames that were waiting for more audio. */
  finish(): Promise<Frame[]>;
}
