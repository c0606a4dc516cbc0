import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';

/** Joins recordings, after a second of silence, into a file for Chromium's microphone. */
export function joinIntoWav(files: string[], wav: string): void {
  const inputs = files.flatMap(file => ['-i', file]);
  const join = `concat=n=${files.length}:v=0:a=1,adelay=1000`;
  mkdirSync(dirname(wav), {recursive: true});
  execFileSync('ffmpeg', [
    ...['-y', '-v', 'error', ...inputs],
    ...['-filter_complex', join, wav],
  ]);
}
