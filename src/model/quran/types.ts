import type {TokenKind} from './format';

/** A word's place in reading order, from 0 to 77,432. */
export type WordId = number;

/** An ayah's place in reading order, from 0 to 6,235. */
export type AyahId = number;

export interface Word {
  id: WordId;
  surah: number;
  /** The ayah's number in its surah. */
  ayah: number;
  /** Its place in the ayah, from 1. */
  position: number;
  text: string;
  page: number;
  line: number;
}

export interface Ayah {
  id: AyahId;
  surah: number;
  number: number;
  page: number;
  juz: number;
  firstWord: WordId;
  wordCount: number;
  /** Whether a prostration of recitation follows it. */
  sajda: boolean;
}

export interface Surah {
  number: number;
  nameAr: string;
  nameEn: string;
  meaningEn: string;
  /** The vowelled heading in its frame, in the Hafs font's encoding. */
  title: string;
  meccan: boolean;
  ayahCount: number;
  firstAyah: AyahId;
  /** The page of its first ayah. */
  page: number;
}

export interface Juz {
  number: number;
  firstAyah: AyahId;
  ayahCount: number;
  page: number;
}

/** One thing that is set on a line: a word, an ayah's marker, or the sign of a quarter or a sajda. */
export interface Token {
  kind: TokenKind;
  text: string;
  /** The word itself, or the one that the marker or sign stands by. */
  word: WordId;
}

export type Line<T extends Token = Token> =
  | {lineNo: number; type: 'surah_header' | 'basmala'; surah: number}
  | {lineNo: number; type: 'text'; tokens: T[]};

export interface Page {
  number: number;
  /** The juz named at the head of the printed page. */
  juz: number;
  /** The surah of its first ayah. */
  surah: number;
  firstAyah: AyahId;
  ayahCount: number;
  firstWord: WordId;
  wordCount: number;
  lines: Line[];
}
