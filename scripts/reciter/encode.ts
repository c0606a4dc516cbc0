import {execFile} from 'node:child_process';
import {resolve} from 'node:path';
import {promisify} from 'node:util';

const run = promisify(execFile);

/** Google Play takes 200 MB in an app's base module. This leaves the rest for the app. */
export const MOST_PACK_BYTES = 140e6;
/** For the indexes, Ogg's pages and the encoder's overshoot. */
const OVERHEAD = 1.1;
const BITS_PER_SECOND = {least: 8000, most: 32000};

/** The best bit rate at which this much audio fits the pack. */
export function bitRateFor(seconds: number): number {
  const bits = (8 * MOST_PACK_BYTES) / OVERHEAD;
  if (bits / seconds < BITS_PER_SECOND.least) {
    const hours = Math.floor(bits / BITS_PER_SECOND.least / 3600);
    throw new Error(
      `A pack holds at most ${hours} hours. Choose a quicker reciter or fewer surahs.`,
    );
  }
  return Math.floor(Math.min(BITS_PER_SECOND.most, bits / seconds));
}

/** Says so before the long wait for the listening, not after it. */
export async function requireEncoder(): Promise<void> {
  const encoders = await run('ffmpeg', ['-encoders']).catch(() => null);
  if (!encoders?.stdout.includes('libopus')) {
    throw new Error('Packing needs ffmpeg, built with libopus, on the PATH.');
  }
}

/** Writes mono Ogg Opus, without the source's tags and cover picture. */
export async function encode(
  source: string,
  target: string,
  bitRate: number,
): Promise<void> {
  await run('ffmpeg', [
    ...['-v', 'error', '-nostdin', '-i', `file:${resolve(source)}`],
    ...['-vn', '-map_metadata', '-1', '-ac', '1', '-c:a', 'libopus'],
    ...['-b:a', `${bitRate}`, '-vbr', 'constrained', '-frame_duration', '60'],
    `file:${resolve(target)}`,
  ]);
}
