import {
  AYAH_COUNT,
  ayahId,
  getAyah,
  getPageOutline,
  getSurah,
  type AyahId,
} from '../quran';
import type {Passage} from './range';

export function wholeSurah(surah: number): Passage {
  return {surah, fromAyah: 1, toAyah: getSurah(surah).ayahCount};
}

/** From an ayah to the foot of its page, or to the end of its surah if that comes first. */
function restOfPage(from: AyahId): Passage {
  const {surah, number, page} = getAyah(from);
  const {firstAyah, ayahCount} = getPageOutline(page);
  const toFoot = number + firstAyah + ayahCount - 1 - from;
  return {
    surah,
    fromAyah: number,
    toAyah: Math.min(toFoot, getSurah(surah).ayahCount),
  };
}

/** The Quran is memorised by the page, and few know a page's ayahs by their numbers. */
export function pagePortion(page: number): Passage {
  return restOfPage(getPageOutline(page).firstAyah);
}

export function portionAfter({surah, toAyah}: Passage): Passage {
  return restOfPage((ayahId(surah, toAyah) + 1) % AYAH_COUNT);
}
