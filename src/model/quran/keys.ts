/** The written names of places, "2:26" and "2:26:1", which stay valid whatever the ids are. */
import {ayahId, ayahOfWord, getAyah} from './structure';
import type {AyahId, WordId} from './types';

export function ayahKey(id: AyahId): string {
  const {surah, number} = getAyah(id);
  return `${surah}:${number}`;
}

export function wordKey(id: WordId): string {
  const {surah, number, firstWord} = getAyah(ayahOfWord(id));
  return `${surah}:${number}:${id - firstWord + 1}`;
}

/** Throws a RangeError when the key names no ayah. */
export function parseAyahKey(key: string): AyahId {
  const match = /^(\d+):(\d+)$/.exec(key);
  if (!match) {
    throw new RangeError(`"${key}" is not of the form surah:ayah`);
  }
  return ayahId(Number(match[1]), Number(match[2]));
}
