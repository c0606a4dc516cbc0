import type {ReactElement} from 'react';
import {PixelRatio, StyleSheet, Text} from 'react-native';
import {QURAN_FONT} from '../../theme';

interface InkProps {
  text: string;
  /** The text's centre. */
  x: number;
  y: number;
  em: number;
  /** The text's own width, in ems. */
  advance: number;
  stretch?: number;
  color: string;
  testID?: string;
}

// Phones clip a text at its box, so the box is larger than any ink: these are in ems.
export const LINE_HEIGHT = 2.1;
const OVERHANG = 0.3;
const SAJDA_RULE_OVERHANG = 1;

const SAJDA_RULE = '\u06e4';

/** Android rounds a font's size up to a whole pixel, which would widen words that were measured ahead. */
function wholePixels(size: number): number {
  const ratio = PixelRatio.get();
  return (Math.floor(size * ratio) - 0.01) / ratio;
}

/** Text in the Hafs font, at its place on the page. SVG text would break Arabic joining on phones. */
export function Ink({
  text,
  x,
  y,
  em,
  advance,
  stretch = 1,
  color,
  testID,
}: InkProps): ReactElement {
  const fontSize = wholePixels(em);
  const width =
    (advance +
      2 * (text.includes(SAJDA_RULE) ? SAJDA_RULE_OVERHANG : OVERHANG)) *
    em;
  const lineHeight = LINE_HEIGHT * em;
  const place = {
    left: x - width / 2,
    top: y - lineHeight / 2,
    width,
    fontSize,
    lineHeight,
    color,
    transform: [{scaleX: (stretch * em) / fontSize}],
  };
  return (
    <Text allowFontScaling={false} testID={testID} style={[styles.ink, place]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  ink: {
    position: 'absolute',
    fontFamily: QURAN_FONT,
    textAlign: 'center',
    writingDirection: 'rtl',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
