import {spokenWordCount} from '../pronunciation';
import {
  AYAH_COUNT,
  SURAH_COUNT,
  WORD_COUNT,
  ayahOfWord,
  firstWordOfAyah,
  getAyah,
  getSurah,
  partOf,
  type Ayah,
  type WordId,
} from '../quran';

export function ayahAround(word: WordId): Ayah {
  return getAyah(ayahOfWord(word));
}

export function lastWordOf(ayah: Ayah): WordId {
  return ayah.firstWord + ayah.wordCount - 1;
}

const SURAH_STARTS = [
  ...Array.from({length: SURAH_COUNT}, (_, i) =>
    firstWordOfAyah(getSurah(i + 1).firstAyah),
  ),
  WORD_COUNT,
];

/** The first and last word of the word's surah. */
export function surahAround(word: WordId): {first: WordId; last: WordId} {
  const surah = partOf(SURAH_STARTS, word);
  return {first: SURAH_STARTS[surah], last: SURAH_STARTS[surah + 1] - 1};
}

/** Al-Fatiha's words. Its basmala locates nothing, so it is known by `opening`, 1:2. */
export const FATIHA = {...surahAround(0), opening: getAyah(1).firstWord};

export function pastBasmala(word: WordId): WordId {
  return Math.max(word, FATIHA.opening);
}

export function wordsFrom(first: WordId, last: WordId): WordId[] {
  return Array.from({length: last - first + 1}, (_, i) => first + i);
}

/** Fewer words than three never settle a place. Each opening letter's name is one. */
export function areThreeWords(first: WordId, last: WordId): boolean {
  return (
    last - first >= 2 ||
    wordsFrom(first, last).reduce(
      (sum, word) => sum + spokenWordCount(word),
      0,
    ) >= 3
  );
}

/** The furthest that he can get from a place, in its surah and past no whole ayah. */
export function furthestAfter(place: WordId): WordId {
  const {last} = surahAround(place);
  const beyond = ayahOfWord(place) + 2;
  return beyond < AYAH_COUNT
    ? Math.min(last, firstWordOfAyah(beyond) - 1)
    : last;
}

/** Whether the word lies that close to the place, in its surah and past no whole ayah. */
export function isWithin(
  word: WordId,
  place: WordId,
  back: number,
  ahead: number,
): boolean {
  return (
    word >= Math.max(surahAround(place).first, place - back) &&
    word <= Math.min(furthestAfter(place), place + ahead)
  );
}
