import {lastWordOf} from '../following/places';
import {ayahId, getAyah, isAyah, type WordId} from '../quran';

export interface Passage {
  surah: number;
  fromAyah: number;
  toAyah: number;
}

/** Both ends belong to it. */
export interface WordRange {
  first: WordId;
  last: WordId;
}

export function isPassage({surah, fromAyah, toAyah}: Passage): boolean {
  return isAyah(surah, fromAyah) && isAyah(surah, toAyah) && fromAyah <= toAyah;
}

/** Throws a RangeError when the passage isn't in the Quran or runs backwards. */
export function rangeOf({surah, fromAyah, toAyah}: Passage): WordRange {
  const from = getAyah(ayahId(surah, fromAyah));
  const to = getAyah(ayahId(surah, toAyah));
  if (fromAyah > toAyah) {
    throw new RangeError(`${surah}:${fromAyah}-${toAyah} runs backwards`);
  }
  return {first: from.firstWord, last: lastWordOf(to)};
}
