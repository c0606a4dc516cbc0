/** Brings the many ways of typing one thing to the same letters. */
type Rules = [RegExp, string][];

const apply = (rules: Rules, text: string): string =>
  rules.reduce((result, [from, to]) => result.replace(from, to), text);

const TYPING: Rules = [
  // Accents, vowel marks, hamzas and tatweel.
  [
    /[\u0300-\u036f\u0610-\u061a\u0621\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u08d3-\u08ff]/g,
    '',
  ],
  // The unseen marks that come with pasted text.
  [/[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\ufe0f/g, ''],
  [/['"`‘’“”«»ʻʼʾʿ]/g, ''],
  [/[\u2010-\u2015\u2212_]/g, '-'],
  [/ٱ/g, 'ا'],
  // With the letters of Persian and Urdu keyboards.
  [/[ةۃہھە]/g, 'ه'],
  [/[ىیے]/g, 'ي'],
  [/ک/g, 'ك'],
];

/** Arabic and Persian digits both start at a multiple of 16. */
const westernDigit = (digit: string): string =>
  String(digit.charCodeAt(0) % 16);

/** Lower case, western digits, and letters without their marks. */
export function plainSpelling(text: string): string {
  return apply(
    TYPING,
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[٠-٩۰-۹]/g, westernDigit),
  ).trim();
}

/** A whole number typed in western, Arabic or Persian digits, or null for anything else. */
export function parseDigits(text: string): number | null {
  const digits = plainSpelling(text);
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

const ARTICLE = /^(?:the |[aeu](?:[lnrstdz]|[sdt]h) |[ae]l|ال ?)/;

export function withoutArticle(words: string): string {
  return words.replace(ARTICLE, '');
}

const TRANSLITERATION: Rules = [
  [/[ey]/g, 'i'],
  [/[ow]/g, 'u'],
  [/q/g, 'k'],
  [/th/g, 's'],
  [/dh/g, 'z'],
  [/([a-z])\1+/g, '$1'],
  [/ah$/, 'a'],
];

/** What the usual Latin spellings of an Arabic name share: yaseen and yasin, kauthar and kawsar. */
export function soundOf(letters: string): string {
  return letters < 'ء' ? apply(TRANSLITERATION, letters) : letters;
}

export function consonantsOf(sound: string): string {
  return sound.replace(/[aiuاوي]/g, '');
}

/** Whether one letter added, dropped, changed, or swapped with its neighbour makes the two the same. */
export function isOneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let at = 0;
  while (at < a.length && a[at] === b[at]) {
    at++;
  }
  const sameAfter = (inA: number, inB: number): boolean =>
    a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2);
  return swapped || sameAfter(1, 1) || sameAfter(1, 0) || sameAfter(0, 1);
}
