import {plainSpelling} from './spelling';

export type Unit = 'page' | 'juz' | 'surah';

/** What was typed, taken apart. "surah al-baqarah 255" has a unit, a name and a number. */
export interface Query {
  unit?: Unit;
  name: string;
  /** None, one, or the two of "2:255". */
  numbers: number[];
}

export const MAX_QUERY_LENGTH = 60;

const UNIT_WORDS: [Unit, RegExp][] = [
  ['page', /^(page|pg|(ال)?صفحه)$/],
  ['juz', /^(juz+[ua]?|(si)?parah?|part|(ال)?جز[وي]?|پاره)$/],
  ['surah', /^(s(u|oo|ou)ra(h|te?|tu[a-z]h?)?|chapter|(ال)?سور[هت])$/],
];

/** These stand for a unit only beside a number: ص alone is a surah. */
const UNIT_LETTERS = new Map<string, Unit>([
  ['p', 'page'],
  ['ص', 'page'],
  ['j', 'juz'],
  ['ج', 'juz'],
]);

/** Words that only accompany a number, as in "ayah 5" or "30th". */
const FILLER = /^(no|number|رقم|ayah?|ayat|verse|(ال)?ايه|st|nd|rd|th)$/;

const FOREIGN_CHARACTER = /[^a-z\u0621-\u06d3\d\s.,،:#()-]|[٪٫٬]/;
const SIGNED_OR_FRACTION = /(^|\s)[-.]\d|\d[.,،-]\d/;

/** Null when it can't name a place. */
export function parseQuery(typed: string): Query | null {
  if (typed.trim().length > MAX_QUERY_LENGTH) {
    return null;
  }
  const text = plainSpelling(typed);
  if (FOREIGN_CHARACTER.test(text) || SIGNED_OR_FRACTION.test(text)) {
    return null;
  }

  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const words = (text.match(/[a-z\u0621-\u06d3]+/g) ?? []).filter(
    word => numbers.length === 0 || !FILLER.test(word),
  );
  if (
    numbers.length === 1 &&
    words.length === 1 &&
    UNIT_LETTERS.has(words[0])
  ) {
    return {unit: UNIT_LETTERS.get(words[0]), name: '', numbers};
  }
  const [unit, unitWord] =
    UNIT_WORDS.find(([, pattern]) => words.some(word => pattern.test(word))) ??
    [];
  return {
    unit,
    name: words.filter(word => !unitWord?.test(word)).join(' '),
    numbers,
  };
}
