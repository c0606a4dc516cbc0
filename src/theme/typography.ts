import type {TextStyle} from 'react-native';
import type {Language} from '../i18n/languages';

/** For the Quran's text alone. */
export const QURAN_FONT = 'kfgqpchafsuthmanicscript-Reg';

const SCALE = {
  display: ['Bold', 32, 40],
  title: ['Bold', 24, 32],
  heading: ['SemiBold', 20, 28],
  figure: ['Bold', 28, 32],
  strong: ['SemiBold', 16, 24],
  body: ['Regular', 16, 24],
  label: ['SemiBold', 13, 18],
  small: ['Regular', 13, 18],
  caption: ['Regular', 12, 16],
} as const;

export type TextVariant = keyof typeof SCALE;
type Typography = Record<TextVariant, TextStyle>;

function setIn(family: string, leastLineEms = 0): Typography {
  const variants = Object.entries(SCALE).map(
    ([variant, [weight, fontSize, lineHeight]]) => [
      variant,
      {
        fontFamily: `${family}-${weight}`,
        fontSize,
        lineHeight: Math.max(lineHeight, Math.round(fontSize * leastLineEms)),
      },
    ],
  );
  return Object.fromEntries(variants) as Typography;
}

export const typography: Record<Language, Typography> = {
  en: setIn('Sora'),
  // Phones clip a text at its box, and a shorter line would cut the tails of ع, م and ي.
  ar: setIn('ReadexPro', 1.75),
};
