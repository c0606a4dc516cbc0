/** 16-bit PCM. Typed arrays are little-endian on every processor that the app runs on. */
export const BYTES_PER_SAMPLE = 2;

const FULL_SCALE = 32768;
const LOUDEST = 1 - 1 / FULL_SCALE;

export function toPcm(samples: Float32Array): Uint8Array {
  const count = samples.length;
  const pcm = new Int16Array(count);
  for (let i = 0; i < count; i++) {
    const sample = samples[i];
    pcm[i] =
      (sample > LOUDEST ? LOUDEST : sample < -1 ? -1 : sample) * FULL_SCALE;
  }
  return new Uint8Array(pcm.buffer);
}

/** Half a sample at the end, as a killed app may leave, is dropped. */
export function fromPcm(bytes: Uint8Array): Float32Array {
  const count = Math.floor(bytes.length / BYTES_PER_SAMPLE);
  // The copy aligns the bytes, which may start anywhere in their buffer.
  const pcm = new Int16Array(new Uint8Array(bytes).buffer, 0, count);
  const samples = new Float32Array(count);
  for (let i = 0; i < count; i++) {
    samples[i] = pcm[i] / FULL_SCALE;
  }
  return samples;
}
