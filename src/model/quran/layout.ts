/** Sets a page's lines from the widths measured at build time. All lengths are in ems. */
import pageWidths from '../../assets/generated/widths.json';
import {LINE_BREAK, TOKEN_BREAK, WIDTH_UNITS_PER_EM} from './format';
import {getPage} from './text';
import type {Line, Token, WordId} from './types';

/** The width of a full line. */
export const MEASURE = 16.5;

/** The first two pages are set narrower, inside their ornament. */
const OPENING_MEASURE = 13.2;
const NATURAL_SPACE = 0.22;
const LEAST_SPACE = 0.12;
const MOST_STRETCH = 1.2;

/** The lines that the print centres, as page:line. */
const CENTRED_LINES = new Set(
  '255:2 528:9 534:6 545:6 586:1 593:2 594:5 600:10 602:5 602:11 602:15 603:10 603:15 604:4 604:9 604:14 604:15'.split(
    ' ',
  ),
);

export interface PlacedToken extends Token {
  /** From the left end of a full line. */
  left: number;
  /** As drawn: its natural width times `stretch`. */
  width: number;
  stretch: number;
}

export type PlacedLine = Line<PlacedToken>;

export function isOpeningPage(page: number): boolean {
  return page <= 2;
}

function placeTokens(
  tokens: Token[],
  widths: number[],
  measure: number,
  centred: boolean,
): PlacedToken[] {
  const gaps = tokens.length - 1;
  const ink = widths.reduce((sum, width) => sum + width);
  const natural = ink + NATURAL_SPACE * gaps;
  const length = centred ? Math.min(natural, measure) : measure;
  const stretch =
    natural <= length
      ? Math.min(MOST_STRETCH, length / natural)
      : Math.min(1, (length - LEAST_SPACE * gaps) / ink);
  const space = (length - ink * stretch) / gaps;

  let right = (MEASURE + length) / 2;
  return tokens.map(({kind, text, word}, index) => {
    const width = widths[index] * stretch;
    const left = right - width;
    right = left - space;
    return {kind, text, word, left, width, stretch};
  });
}

export function layOutPage(page: number): PlacedLine[] {
  const {lines} = getPage(page);
  const lineWidths = pageWidths[page - 1].split(LINE_BREAK);
  const opening = isOpeningPage(page);

  return lines.map((line, index) => {
    if (line.type !== 'text') {
      return line;
    }
    const widths = lineWidths[index]
      .split(TOKEN_BREAK)
      .map(units => Number(units) / WIDTH_UNITS_PER_EM);
    const centred = opening || CENTRED_LINES.has(`${page}:${line.lineNo}`);
    return {
      ...line,
      tokens: placeTokens(
        line.tokens,
        widths,
        opening ? OPENING_MEASURE : MEASURE,
        centred,
      ),
    };
  });
}

export function tokensOf(line: PlacedLine): PlacedToken[] {
  return line.type === 'text' ? line.tokens : [];
}

/** The lines that hold a run of words, with `context` more on each side and the heading of a surah that it opens. */
export function linesAround(
  lines: PlacedLine[],
  from: WordId,
  to: WordId,
  context: number,
): PlacedLine[] {
  const holds = lines.map(line =>
    tokensOf(line).some(
      ({kind, word}) => kind === 'word' && word >= from && word <= to,
    ),
  );
  const first = holds.indexOf(true);
  if (first < 0) {
    return [];
  }
  let start = Math.max(0, first - context);
  while (context === 0 && start > 0 && lines[start - 1].type !== 'text') {
    start--;
  }
  return lines.slice(start, holds.lastIndexOf(true) + context + 1);
}
