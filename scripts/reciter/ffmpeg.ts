/** ffmpeg takes longer to start than to convert an ayah, so each run is given many files. */
import {execFile} from 'node:child_process';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {SAMPLE_RATE} from '../../src/model/audio/frame';

/** ffmpeg's options for one file that it writes. */
type Output = string[];

const FILES_A_RUN = 24;
const run = promisify(execFile);

/** The prefix keeps a name from being read as an option or an address. */
const pathOf = (file: string): string => `file:${resolve(file)}`;

export function inBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({length: Math.ceil(items.length / FILES_A_RUN)}, (_, i) =>
    items.slice(i * FILES_A_RUN, (i + 1) * FILES_A_RUN),
  );
}

export async function requireEncoder(): Promise<void> {
  const encoders = await run('ffmpeg', ['-encoders']).catch(() => null);
  if (!encoders?.stdout.includes('libopus')) {
    throw new Error('Packing needs ffmpeg, built with libopus, on the PATH.');
  }
}

/** Ogg Opus, without the source's tags. */
export function toOpus(file: string, bitRate: number): Output {
  return [
    ...['-map_metadata', '-1', '-c:a', 'libopus', '-b:a', `${bitRate}`],
    ...['-vbr', 'constrained', '-frame_duration', '60', pathOf(file)],
  ];
}

/** The samples that the models take, with no header. */
export function toPcmFile(file: string): Output {
  return ['-f', 's16le', '-ar', `${SAMPLE_RATE}`, pathOf(file)];
}

/** Writes each file's sound, in mono, to its outputs. Gives ffmpeg's log. */
export async function convert(
  jobs: readonly {file: string; outputs: Output[]}[],
  logLevel: 'error' | 'info' = 'error',
): Promise<string> {
  const args = [
    ...['-v', logLevel, '-nostdin', '-y'],
    ...jobs.flatMap(({file}) => ['-i', pathOf(file)]),
    ...jobs.flatMap(({outputs}, i) =>
      outputs.flatMap(output => ['-map', `${i}:a:0`, '-ac', '1', ...output]),
    ),
  ];
  const {stderr} = await run('ffmpeg', args, {maxBuffer: Infinity}).catch(
    error => Promise.reject(new Error(`ffmpeg failed: ${error.stderr}`)),
  );
  return stderr;
}

/** Each file's length by its header, or 0 where it isn't audio. */
export async function secondsIn(files: string[]): Promise<number[]> {
  const outputs = [['-c', 'copy', '-t', '0', '-f', 'null', '-']];
  const log = await convert(
    files.map(file => ({file, outputs})),
    'info',
  ).catch(() => '');
  const lengths = [...log.matchAll(/^ {2}Duration: (\d+):(\d+):([\d.]+)/gm)];
  if (lengths.length === files.length) {
    return lengths.map(([, ...parts]) =>
      parts.reduce((seconds, part) => 60 * seconds + Number(part), 0),
    );
  }
  const half = Math.floor(files.length / 2);
  return half === 0
    ? [0]
    : [
        ...(await secondsIn(files.slice(0, half))),
        ...(await secondsIn(files.slice(half))),
      ];
}
