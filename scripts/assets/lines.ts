/** Sets each page's tokens in their printed lines, and fills the empty lines with headers and basmalas. */
import {BASMALA_PREFIX, HEADER_PREFIX} from '../../src/model/quran/format';
import {OPENING_PAGES, type SourceAyah} from './source';

export interface PrintedLine {
  /** Stands for a header or a basmala, on a line that has no tokens. */
  label?: string;
  tokens: string[];
}

/** Al-Fatihah's basmala is its first ayah, and at-Tawbah has none. */
const WITHOUT_BASMALA_LINE = [1, 9];

function labelsBefore(surah: number): string[] {
  return WITHOUT_BASMALA_LINE.includes(surah)
    ? [HEADER_PREFIX + surah]
    : [HEADER_PREFIX + surah, BASMALA_PREFIX + surah];
}

export function setLines(source: SourceAyah[][]): PrintedLine[][] {
  const pages = source.map((ayahs, index) => {
    const length = index < OPENING_PAGES ? 8 : 15;
    const lines = Array.from({length}, (): PrintedLine => ({tokens: []}));
    for (const {text, line} of ayahs.flatMap(ayah => ayah.tokens)) {
      lines[line - 1].tokens.push(text);
    }
    return lines;
  });

  // Counted through the whole book, since a header can stand at the foot of the page before.
  const book = pages.flat();
  source.forEach((ayahs, index) => {
    for (const {surah, tokens} of ayahs.filter(ayah => ayah.number === 1)) {
      const labels = labelsBefore(surah);
      const start =
        book.indexOf(pages[index][tokens[0].line - 1]) - labels.length;
      labels.forEach((label, offset) => (book[start + offset].label = label));
    }
  });

  if (book.some(({label, tokens}) => Boolean(label) === tokens.length > 0)) {
    throw new Error('The headers and basmalas do not match the empty lines.');
  }
  return pages;
}
