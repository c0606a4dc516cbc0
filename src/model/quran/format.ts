/**
 * How the generated text is laid down. A page is one string, so that reading it
 * touches no other: its lines are parted by newlines and their tokens by spaces.
 * Its widths are a second string of the same shape.
 */
export const LINE_BREAK = '\n';
export const TOKEN_BREAK = ' ';

/** A line that starts with one of these, followed by a surah's number, holds no tokens. */
export const HEADER_PREFIX = 'h';
export const BASMALA_PREFIX = 'b';

export const WIDTH_UNITS_PER_EM = 1000;

export const QUARTER_SIGN = '۞';
export const SAJDA_SIGN = '۩';

const FIRST_MARKER = 0xfc00;

/** The character that the Hafs font draws as the numbered rosette after an ayah. */
export function ayahMarker(number: number): string {
  return String.fromCharCode(FIRST_MARKER + number - 1);
}

export type TokenKind = 'word' | 'marker' | 'sign';

export function kindOfToken(token: string): TokenKind {
  if (token.charCodeAt(0) >= FIRST_MARKER) {
    return 'marker';
  }
  return token === QUARTER_SIGN || token === SAJDA_SIGN ? 'sign' : 'word';
}
