import {WASL, type Letter} from './letters';

const THROAT_LETTERS = 'ءهعحغخ';
export const MERGING_LETTERS = 'يرملون';

/**
 * What is heard of a noon without a vowel, or of a tanween, before `next`.
 * A merged noon makes a doubled letter: both halves belong to the next word
 * where that is written with a shadda, and one to each word before و and ي.
 */
export function noonBefore(next: Letter | undefined): string {
  if (!next || THROAT_LETTERS.includes(next.base)) {
    return 'ن';
  }
  if (next.base === WASL) {
    return 'نi';
  }
  if (next.shadda) {
    return '';
  }
  if (next.base === 'ب') {
    return 'م';
  }
  return MERGING_LETTERS.includes(next.base) ? next.base : 'N';
}
