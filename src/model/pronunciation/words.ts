import {
  WORD_COUNT,
  ayahOfWord,
  getAyah,
  parseAyahKey,
  wordText,
  type WordId,
} from '../quran';
import {formsOfText, type Form} from './form';
import {lettersOf} from './letters';
import {MERGING_LETTERS} from './noon';
import {areOpeningLetters} from './openingLetters';
import {PHRASE_TEXTS} from './phrases';
import {VARIANTS} from './variants';

const VARIANT_OF_AYAH = new Map(
  VARIANTS.flatMap(variant =>
    variant.ayahs.split(' ').map(key => [parseAyahKey(key), variant] as const),
  ),
);

function opensSurah(word: WordId): boolean {
  const ayah = getAyah(ayahOfWord(word));
  return ayah.number === 1 && ayah.firstWord === word;
}

/** A surah's last word joins the basmala, as the mushaf marks it. */
function textAfter(word: WordId): string {
  const next = word + 1;
  return next === WORD_COUNT || opensSurah(next)
    ? PHRASE_TEXTS.basmala
    : wordText(next);
}

/**
 * Every right way to say a word. The first four are the usual ones, placed by
 * `formIndex`; Hafs's permitted alternatives follow.
 */
export function formsOf(word: WordId): readonly Form[] {
  const variant = VARIANT_OF_AYAH.get(ayahOfWord(word));
  return formsOfText(wordText(word), textAfter(word), variant);
}

/** One, but for opening letters, where each letter's name is a word. */
export function spokenWordCount(word: WordId): number {
  const letters = lettersOf(wordText(word));
  return areOpeningLetters(letters) ? letters.length : 1;
}

/** A word's last noon, tanween or meem, and the letter into which it merges. */
export interface Merger {
  letter: 'ن' | 'م';
  into: string;
}

/** What merges when the word is joined to the next. Its sounds no longer show it. */
export function mergerAfter(word: WordId): Merger | null {
  const letters = lettersOf(wordText(word));
  const [{base: into}] = lettersOf(textAfter(word), 1);
  const {base, vowel, sukun} = letters[letters.length - 1];
  const bare = vowel || sukun || areOpeningLetters(letters) ? null : base;
  if (bare === 'ن' || letters.some(letter => letter.tanween)) {
    return MERGING_LETTERS.includes(into) ? {letter: 'ن', into} : null;
  }
  return bare === 'م' && into === 'م' ? {letter: 'م', into} : null;
}
