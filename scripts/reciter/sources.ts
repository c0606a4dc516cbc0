import {readdirSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {ayahId, isAyah, type AyahId} from '../../src/model/quran';

export interface Source {
  file: string;
  ayah: AyahId;
}

/** A file that stays out of the pack. */
export interface Rejected {
  file: string;
  reason: string;
}

const AUDIO = /^[^.].*\.(mp3|opus|m4a|wav|flac|ogg)$/i;
const AYAH_NAME = /^(\d{3})(\d{3})\.\w+$/;
/** Many sets keep each surah's basmala in a file of its own. */
const BASMALA_NAME = /^\d{3}000\./;

function ayahNamedBy(name: string): AyahId | null {
  const [, surah, ayah] = (AYAH_NAME.exec(name) ?? []).map(Number);
  return isAyah(surah, ayah) ? ayahId(surah, ayah) : null;
}

/** The folder's recordings, in reading order. */
export function findSources(folder: string): {
  sources: Source[];
  rejected: Rejected[];
} {
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new Error(`${folder} isn't a folder.`);
  }
  const names = readdirSync(folder).filter(
    name => AUDIO.test(name) && !BASMALA_NAME.test(name),
  );
  const sources: Source[] = [];
  const rejected: Rejected[] = [];
  for (const name of names.sort()) {
    const file = join(folder, name);
    const ayah = ayahNamedBy(name);
    const last = sources.at(-1);
    if (ayah === null) {
      rejected.push({
        file,
        reason: "its name isn't an ayah's, as in 002255.mp3",
      });
    } else if (last?.ayah === ayah) {
      throw new Error(`${last.file} and ${file} name the same ayah. Keep one.`);
    } else {
      sources.push({file, ayah});
    }
  }
  if (sources.length === 0) {
    throw new Error(
      `${folder} has no mp3, opus, m4a, wav, flac or ogg file named by surah and ayah, as in 002255.mp3.`,
    );
  }
  return {sources, rejected};
}
