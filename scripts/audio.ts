import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createReadStream, existsSync, statSync} from 'node:fs';
import {resolve} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {wavHeader} from '../server/wav';
import {SAMPLE_RATE} from '../src/model/audio/frame';
import {BYTES_PER_SAMPLE, fromPcm} from '../src/model/audio/pcm';

const HEADER_BYTES = wavHeader(0).length;
const LARGEST_WAV = 2 ** 32;

/** Such a file needs no ffmpeg, which takes longer to start than the listener takes to hear an ayah. */
async function isInAppFormat(file: string): Promise<boolean> {
  const stats = statSync(file);
  const samples = (stats.size - HEADER_BYTES) / BYTES_PER_SAMPLE;
  return (
    stats.isFile() &&
    samples >= 0 &&
    stats.size < LARGEST_WAV &&
    wavHeader(samples).equals(
      await buffer(createReadStream(file, {end: HEADER_BYTES - 1})),
    )
  );
}

async function* decode(file: string): AsyncGenerator<Buffer> {
  const output = ['-f', 's16le', '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-'];
  const ffmpeg = spawn('ffmpeg', ['-i', `file:${resolve(file)}`, ...output], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  await once(ffmpeg, 'spawn').catch(() => {
    throw new Error('Reading recordings needs ffmpeg on the PATH.');
  });
  const closed = once(ffmpeg, 'close');
  yield* ffmpeg.stdout;
  const [status] = await closed;
  if (status !== 0) {
    throw new Error(`${file} isn't audio that ffmpeg can read.`);
  }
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
  const pcm = (await isInAppFormat(file))
    ? createReadStream(file, {start: HEADER_BYTES})
    : decode(file);
  const size = length * BYTES_PER_SAMPLE;
  let bytes = Buffer.alloc(0);
  for await (const chunk of pcm) {
    bytes = Buffer.concat([bytes, chunk]);
    for (; bytes.length >= size; bytes = bytes.subarray(size)) {
      yield fromPcm(bytes.subarray(0, size));
    }
  }
  if (bytes.length > 0) {
    yield fromPcm(bytes);
  }
}
