import {WASL, type Letter} from './letters';

const NAMES: Record<string, string> = {
  ا: 'ءaلiف',
  ل: 'لAم',
  م: 'مIم',
  ص: 'صAد',
  ر: 'رA',
  ك: 'كAف',
  ه: 'هA',
  ي: 'يA',
  ع: 'عaين',
  ط: 'طA',
  س: 'سIن',
  ح: 'حA',
  ق: 'قAف',
  ن: 'نUن',
};

/** The letters that open 29 surahs are the only words without a vowel. */
export function areOpeningLetters(letters: readonly Letter[]): boolean {
  return letters.every(letter => letter.vowel === undefined);
}

/** The letters' names; `next` is absent at a pause. */
export function nameLetters(
  letters: readonly Letter[],
  next: Letter | undefined,
): string {
  const names = letters
    .map(letter => NAMES[letter.base])
    .join('')
    .replace('نم', 'مم')
    .replace(/ن(?=[صسق])/g, 'N');
  if (next?.base === WASL) {
    // 3:1 into 3:2.
    return `${names}a`;
  }
  // The last noon is hidden in 27:1, but Hafs keeps it clear in 36:1 and 68:1.
  return next?.base === 'ت' ? names.replace(/ن$/, 'N') : names;
}
