export const SAMPLE_RATE = 16000;
export const FRAME_SAMPLES = 640;
export const FRAME_SECONDS = FRAME_SAMPLES / SAMPLE_RATE;

/** The app hands the recogniser three frames of audio at a time. */
export const BLOCK_SAMPLES = 3 * FRAME_SAMPLES;

/** What a model heard in 40 ms. A stream's frame n is its samples 640n to 640(n + 1). */
export interface Frame {
  /** The natural logarithm of each sound's probability, in the order of `SOUNDS`. */
  sounds: Float32Array;
  /** The probability that someone is speaking. It stays high through a long madd. */
  voice: number;
}

export function framesIn(seconds: number): number {
  return Math.round(seconds / FRAME_SECONDS);
}

export function isVoiced(frame: Frame): boolean {
  return frame.voice >= 0.5;
}
