import {existsSync} from 'node:fs';
import {join, resolve} from 'node:path';

const folder = resolve(process.env.MASMA_RECORDINGS ?? '../shared/recordings');

/** The recordings belong to others, so a clone has none. CI must have them. */
export const hasRecordings = Boolean(process.env.CI) || existsSync(folder);
export const NO_RECORDINGS = `skipped: no recordings in ${folder}`;

export function recording(...path: string[]): string {
  return join(folder, ...path);
}

/** One reciter's files for a run of ayahs. */
export function ayahRecordings(
  voice: string,
  surah: number,
  fromAyah: number,
  toAyah: number,
): string[] {
  const pad = (n: number) => String(n).padStart(3, '0');
  return Array.from({length: toAyah - fromAyah + 1}, (_, i) =>
    recording(voice, `${pad(surah)}${pad(fromAyah + i)}.opus`),
  );
}
