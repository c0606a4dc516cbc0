/** The words and their lines. A page is read from its string when it is first asked for. */
import pageTexts from '../../assets/generated/text.json';
import {
  BASMALA_PREFIX,
  HEADER_PREFIX,
  kindOfToken,
  LINE_BREAK,
  QUARTER_SIGN,
  TOKEN_BREAK,
} from './format';
import {keepingLatest} from './keepingLatest';
import {
  ayahOfWord,
  getAyah,
  getJuz,
  getPageOutline,
  pageOfWord,
} from './structure';
import type {AyahId, Line, Page, Token, Word, WordId} from './types';

interface ReadPage {
  page: Page;
  /** The text and the line of each word, from the page's first. */
  texts: string[];
  lineNos: number[];
}

const PAGES_KEPT = 16;

function parsePage(number: number): ReadPage {
  const outline = getPageOutline(number);
  const texts: string[] = [];
  const lineNos: number[] = [];

  function parseToken(text: string, lineNo: number): Token {
    const kind = kindOfToken(text);
    if (kind === 'word') {
      texts.push(text);
      lineNos.push(lineNo);
    }
    const latest = outline.firstWord + texts.length - 1;
    return {kind, text, word: text === QUARTER_SIGN ? latest + 1 : latest};
  }

  function parseLine(source: string, index: number): Line {
    const lineNo = index + 1;
    if (source[0] === HEADER_PREFIX || source[0] === BASMALA_PREFIX) {
      const type = source[0] === HEADER_PREFIX ? 'surah_header' : 'basmala';
      return {lineNo, type, surah: Number(source.slice(1))};
    }
    return {
      lineNo,
      type: 'text',
      tokens: source.split(TOKEN_BREAK).map(text => parseToken(text, lineNo)),
    };
  }

  const lines = pageTexts[number - 1].split(LINE_BREAK).map(parseLine);
  return {page: {...outline, lines}, texts, lineNos};
}

const readPage = keepingLatest(PAGES_KEPT, parsePage);

export function getPage(number: number): Page {
  return readPage(number).page;
}

/** A word in the Hafs font's own encoding, with its pause mark if it has one. Never normalise it for display. */
export function wordText(id: WordId): string {
  const {page, texts} = readPage(pageOfWord(id));
  return texts[id - page.firstWord];
}

export function getWord(id: WordId): Word {
  const ayah = getAyah(ayahOfWord(id));
  const {page, texts, lineNos} = readPage(ayah.page);
  return {
    id,
    surah: ayah.surah,
    ayah: ayah.number,
    position: id - ayah.firstWord + 1,
    text: texts[id - page.firstWord],
    page: ayah.page,
    line: lineNos[id - page.firstWord],
  };
}

export function ayahWords(id: AyahId): string[] {
  const ayah = getAyah(id);
  const {page, texts} = readPage(ayah.page);
  const start = ayah.firstWord - page.firstWord;
  return texts.slice(start, start + ayah.wordCount);
}

/** An ayah's words, parted by single spaces, without its marker or signs. */
export function ayahText(id: AyahId): string {
  return ayahWords(id).join(' ');
}

/** The juz whose names aren't two words long. */
const JUZ_OPENING_LENGTHS: Record<number, number | undefined> = {
  5: 1,
  6: 3,
  7: 1,
  10: 1,
  12: 3,
  13: 3,
  14: 1,
  27: 3,
  29: 1,
};

/** The first words of a juz, by which it is known. */
export function juzOpening(juz: number): string {
  return ayahWords(getJuz(juz).firstAyah)
    .slice(0, JUZ_OPENING_LENGTHS[juz] ?? 2)
    .join(' ');
}

/** The surahs before these end in a bare ba, which merges into the basmala's and gives it a shadda. */
const AFTER_A_BARE_BA = [95, 97];

/** The basmala that opens a surah, which is al-Fatihah's first ayah. */
export function basmalaText(surah: number): string {
  const text = ayahText(0);
  return AFTER_A_BARE_BA.includes(surah) ? text.replace('ب', 'ب\u0651') : text;
}
