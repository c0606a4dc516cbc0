import {plainSpelling} from './spelling';

export type Unit = 'page' | 'juz' | 'surah';

/** What was typed, taken apart. "surah al-baqarah 255" has a unit, a name and a number. */
export interface Query {
  unit?: Unit;
  name: string;
  /** None, one, or the two of "2:255". */
  numbers: number[];
  /** As in "36. Ya-Sin", where it is likelier the surah's number than an ayah's. */
  numberLeads: boolean;
}

const MAX_QUERY_LENGTH = 60;

const UNIT_WORDS: [Unit, RegExp][] = [
  ['page', /^(page|pg|(ال)?صفحه)$/],
  ['juz', /^(juz+[ua]?|(si)?parah?|part|(ال)?جز[وي]?|پاره)$/],
  ['surah', /^(s(u|oo|ou)ra(h|te?|tu[a-z]h?)?|suresi|chapter|(ال)?سور[هت])$/],
];

/** These stand for a unit only beside a number: ص alone is a surah. */
const UNIT_LETTERS = new Map<string, Unit>([
  ['p', 'page'],
  ['ص', 'page'],
  ['j', 'juz'],
  ['ج', 'juz'],
]);

/** Words that only accompany a number, as in "ayah 5", "30th" or "Quran 2:255". */
const FILLER =
  /^(no|number|رقم|ayah?|ayat|verse|(ال)?ايه|st|nd|rd|th|qs?|quran|(ال)?قران)$/;
/** A division that the Index doesn't list, and that would be taken for al-Ahzab. */
const HIZB = /^(hizb|(ال)?حزب)$/;

/** A citation's brackets, honorifics, exclamations and emoji. */
const DECORATION = /[[\]{}﴾﴿ﷺﷻ!?؟\u2600-\u27bf\u{1f000}-\u{1faff}]/gu;
/** A range, such as "al-kahf 1-10", opens at its start. */
const END_OF_RANGE = /([:a-z\u0621-\u06d3] *\d+) *- *\d+/;
const UNIT_RUN_INTO_NAME =
  /^(suratul|surah|سوره|juz|جز)(?=[a-z]{3}|[\u0621-\u06d3]{2})/;

const FOREIGN_CHARACTER = /[^a-z\u0621-\u06d3\d\s.,،:#()-]|[٪٫٬]/;
const SIGNED_OR_FRACTION = /(^|\s)[-.]\d|\d[.,،-]\d/;

/** Null when it can't name a place. */
export function parseQuery(typed: string): Query | null {
  if (typed.trim().length > MAX_QUERY_LENGTH) {
    return null;
  }
  const text = plainSpelling(typed.replace(DECORATION, ' '))
    .replace(END_OF_RANGE, '$1')
    .replace(UNIT_RUN_INTO_NAME, '$1 ');
  if (FOREIGN_CHARACTER.test(text) || SIGNED_OR_FRACTION.test(text)) {
    return null;
  }

  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const words = (text.match(/[a-z\u0621-\u06d3]+/g) ?? []).filter(
    word => numbers.length === 0 || !FILLER.test(word),
  );
  if (words.some(word => HIZB.test(word))) {
    return null;
  }
  const numberLeads = /\d.*[a-z\u0621-\u06d3]/.test(text);
  if (
    numbers.length === 1 &&
    words.length === 1 &&
    UNIT_LETTERS.has(words[0])
  ) {
    return {unit: UNIT_LETTERS.get(words[0]), name: '', numbers, numberLeads};
  }
  const [unit, unitWord] =
    UNIT_WORDS.find(([, pattern]) => words.some(word => pattern.test(word))) ??
    [];
  return {
    unit,
    name: words.filter(word => !unitWord?.test(word)).join(' '),
    numbers,
    numberLeads,
  };
}
