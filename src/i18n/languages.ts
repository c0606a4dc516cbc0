export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

export type ReadingDirection = 'ltr' | 'rtl';

/** Each in its own words, so that a reader finds it from either language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
};

export function directionOf(language: Language): ReadingDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export function inDigitsOf(language: Language, value: number | string): string {
  return language === 'ar'
    ? String(value)
        .replace(/(\d)\.(?=\d)/g, '$1٫')
        .replace(/\d/g, digit => ARABIC_DIGITS[Number(digit)])
    : String(value);
}
