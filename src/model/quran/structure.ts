/** Where words, ayahs, surahs, pages and juz begin. Nothing here reads the text. */
import structure from '../../assets/generated/structure.json';
import type {Ayah, AyahId, Juz, Page, Surah, WordId} from './types';

export const WORD_COUNT = 77433;
export const AYAH_COUNT = 6236;
export const PAGE_COUNT = 604;
export const SURAH_COUNT = 114;
export const JUZ_COUNT = 30;

// Each list of starts has one entry more than there are parts: where the last part ends.
const {
  ayahFirstWords,
  pageFirstAyahs,
  surahFirstAyahs,
  juzFirstAyahs,
  sajdaAyahs,
  surahs,
} = structure;

function isWithin(value: number, first: number, last: number): boolean {
  return value >= first && value <= last && value % 1 === 0;
}

function check(what: string, value: number, first: number, last: number): void {
  if (!isWithin(value, first, last)) {
    throw new RangeError(
      `${what} ${value} is not between ${first} and ${last}`,
    );
  }
}

/** Which part holds a value, given where each part starts and then where the last ends. */
export function partOf(starts: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = starts.length - 1;
  while (high - low > 1) {
    // eslint-disable-next-line no-bitwise -- without a JIT, Math.floor doubles the cost of this loop
    const middle = (low + high) >> 1;
    if (starts[middle] <= value) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}

export function isPage(page: number): boolean {
  return isWithin(page, 1, PAGE_COUNT);
}

export function isAyah(surah: number, ayah: number): boolean {
  return (
    isWithin(surah, 1, SURAH_COUNT) &&
    isWithin(ayah, 1, surahFirstAyahs[surah] - surahFirstAyahs[surah - 1])
  );
}

/** Throws a RangeError when there is no such ayah, as every look-up here does. */
export function ayahId(surah: number, ayah: number): AyahId {
  if (!isAyah(surah, ayah)) {
    throw new RangeError(`There is no ayah ${surah}:${ayah}`);
  }
  return surahFirstAyahs[surah - 1] + ayah - 1;
}

export function ayahOfWord(id: WordId): AyahId {
  check('Word', id, 0, WORD_COUNT - 1);
  return partOf(ayahFirstWords, id);
}

export function firstWordOfAyah(id: AyahId): WordId {
  check('Ayah', id, 0, AYAH_COUNT - 1);
  return ayahFirstWords[id];
}

export function pageOfAyah(id: AyahId): number {
  check('Ayah', id, 0, AYAH_COUNT - 1);
  return partOf(pageFirstAyahs, id) + 1;
}

export function pageOfWord(id: WordId): number {
  return pageOfAyah(ayahOfWord(id));
}

export function getAyah(id: AyahId): Ayah {
  const page = pageOfAyah(id);
  const surahIndex = partOf(surahFirstAyahs, id);
  return {
    id,
    surah: surahIndex + 1,
    number: id - surahFirstAyahs[surahIndex] + 1,
    page,
    juz: partOf(juzFirstAyahs, id) + 1,
    firstWord: ayahFirstWords[id],
    wordCount: ayahFirstWords[id + 1] - ayahFirstWords[id],
    sajda: sajdaAyahs.includes(id),
  };
}

export function getSurah(number: number): Surah {
  check('Surah', number, 1, SURAH_COUNT);
  const firstAyah = surahFirstAyahs[number - 1];
  return {
    number,
    ...surahs[number - 1],
    ayahCount: surahFirstAyahs[number] - firstAyah,
    firstAyah,
    page: pageOfAyah(firstAyah),
  };
}

export function getJuz(number: number): Juz {
  check('Juz', number, 1, JUZ_COUNT);
  const firstAyah = juzFirstAyahs[number - 1];
  return {
    number,
    firstAyah,
    ayahCount: juzFirstAyahs[number] - firstAyah,
    page: pageOfAyah(firstAyah),
  };
}

/** All that is known of a page without its lines. No ayah runs over a page's end. */
export function getPageOutline(number: number): Omit<Page, 'lines'> {
  check('Page', number, 1, PAGE_COUNT);
  const {id: firstAyah, firstWord, surah} = getAyah(pageFirstAyahs[number - 1]);
  const wordCount = ayahFirstWords[pageFirstAyahs[number]] - firstWord;
  // Four juz start inside a page, which then bears the name of the one that fills most of it.
  const {juz} = getAyah(ayahOfWord(firstWord + Math.floor(wordCount / 2)));
  return {
    number,
    juz,
    surah,
    firstAyah,
    ayahCount: pageFirstAyahs[number] - firstAyah,
    firstWord,
    wordCount,
  };
}
