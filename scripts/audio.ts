import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {SAMPLE_RATE} from '../src/model/audio/frame';

const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

function toSamples(bytes: Buffer): Float32Array {
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/**
 * Streams any recording that ffmpeg reads, as 16 kHz mono, in blocks of
 * `length` samples. The last block may be shorter.
 */
export async function* readAudio(
  file: string,
  length: number,
): AsyncGenerator<Float32Array> {
  if (!existsSync(file)) {
    throw new Error(`${file} doesn't exist.`);
  }
  const output = ['-f', 'f32le', '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-'];
  const ffmpeg = spawn('ffmpeg', ['-i', `file:${resolve(file)}`, ...output], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('Reading recordings needs ffmpeg on the PATH.');
  });
  const closed = once(ffmpeg, 'close');
  const size = length * BYTES_PER_SAMPLE;
  let bytes = Buffer.alloc(0);
  for await (const chunk of ffmpeg.stdout) {
    bytes = Buffer.concat([bytes, chunk]);
    for (; bytes.length >= size; bytes = bytes.subarray(size)) {
      yield toSamples(bytes.subarray(0, size));
    }
  }
  const [status] = await closed;
  if (status !== 0) {
    throw new Error(`${file} isn't audio that ffmpeg can read.`);
  }
  if (bytes.length > 0) {
    yield toSamples(bytes);
  }
}
