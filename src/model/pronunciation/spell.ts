import {toSymbols, type Sound} from './sounds';

const SHADDA = '\u0651';
const SUKUN = '\u0652';

const WRITTEN: Record<string, string> = {
  a: '\u064e',
  i: '\u0650',
  u: '\u064f',
  A: '\u064eا',
  I: '\u0650ي',
  U: '\u064fو',
  N: 'ن',
};

/** A hamza sits on the letter of the strongest vowel beside it. */
function seatOfHamza(before: string, after: string, isLast: boolean): string {
  if (!before) {
    return /[iI]/.test(after) ? 'إ' : 'أ';
  }
  if (isLast) {
    return {a: 'أ', i: 'ئ', u: 'ؤ'}[before] ?? 'ء';
  }
  const vowels = before + after;
  if (/[iIي]/.test(vowels)) {
    return 'ئ';
  }
  if (/U.|A[aA]/.test(vowels)) {
    return 'ء';
  }
  return /[uU]/.test(vowels) ? 'ؤ' : 'أ';
}

/**
 * Heard sounds as vowelled Arabic in everyday Unicode, for the interface's
 * font. A vowel heard without its consonant stands on a tatweel.
 */
export function spell(sounds: ArrayLike<Sound>): string {
  const symbols = toSymbols(sounds).replace(/_/g, '');
  return symbols
    .replace(/ء/g, (_, at: number) =>
      seatOfHamza(
        symbols.charAt(at - 1),
        symbols.charAt(at + 1),
        /^[aiu]?$/.test(symbols.slice(at + 1)),
      ),
    )
    .replace(/([ء-ي])(\1*)([aiuAIU]?)|[aiuAIUN]/g, writeSyllable)
    .replace(/أ\u064eا/g, 'آ');
}

function writeSyllable(
  whole: string,
  consonant: string | undefined,
  doubled: string,
  vowel: string,
): string {
  if (!consonant) {
    return (whole === 'N' ? '' : '\u0640') + WRITTEN[whole];
  }
  return consonant + (doubled ? SHADDA : '') + (WRITTEN[vowel] ?? SUKUN);
}
