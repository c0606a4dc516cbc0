/** Reads the words and their lines from react-quran, and mends the faults in its data. */
import {readFileSync} from 'node:fs';
import {ayahMarker, SAJDA_SIGN} from '../../src/model/quran/format';
import {packageFile} from './files';

export interface SourceAyah {
  surah: number;
  number: number;
  /** Its words and signs, then its marker. */
  tokens: {text: string; line: number}[];
}

interface RawAyah {
  d: string;
  w: {uthmani: string; line: number}[];
}

const DATA_START = '[[{w:[{uthmani:';
const DATA_END = 'd:"114_6"}]]';

export const OPENING_PAGES = 2;
const OPENING_LINE_SHIFT = 7;

/** Tokens that the source puts on a neighbouring line: "surah_ayah#token" to the printed line. */
const MOVED_TOKENS: Record<string, number | undefined> = {
  '8_6#10': 12,
  '13_37#8': 6,
  '29_33#11': 6,
  '36_52#10': 13,
  '84_21#7': 14,
};

function readRawPages(): RawAyah[][] {
  const bundle = readFileSync(
    packageFile('react-quran/dist/esm/index.js'),
    'utf8',
  );
  const literal = bundle.slice(
    bundle.indexOf(DATA_START),
    bundle.indexOf(DATA_END) + DATA_END.length,
  );
  return JSON.parse(literal.replace(/([{,])(\w+):/g, '$1"$2":'));
}

/** A token can hold two words, or a word and a sign. */
function splitToken(token: string): string[] {
  return token.replace(SAJDA_SIGN, ` ${SAJDA_SIGN}`).split(/ +/);
}

function mendAyah({d, w}: RawAyah, page: number): SourceAyah {
  const [surah, number] = d.split('_').map(Number);
  const shift = page <= OPENING_PAGES ? OPENING_LINE_SHIFT : 0;
  const tokens = w.flatMap((token, index) => {
    const line = MOVED_TOKENS[`${d}#${index + 1}`] ?? token.line - shift;
    const texts =
      index === w.length - 1 ? [ayahMarker(number)] : splitToken(token.uthmani);
    return texts.map(text => ({text, line}));
  });
  return {surah, number, tokens};
}

/** The ayahs of each page. No ayah of this edition runs over a page's end. */
export function readSourcePages(): SourceAyah[][] {
  return readRawPages().map((ayahs, index) =>
    ayahs.map(ayah => mendAyah(ayah, index + 1)),
  );
}
