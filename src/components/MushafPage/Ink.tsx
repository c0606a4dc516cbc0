import type {ReactElement} from 'react';
import {PixelRatio, StyleSheet, Text, type ViewStyle} from 'react-native';
import {QURAN_FONT} from '../../theme';

/** How one line is written. The line is stretched as a whole, which spares each word a transform. */
export interface Pen {
  em: number;
  fontSize: number;
  /** A length across the page is divided by this inside the line. */
  scale: number;
  /** For the view that holds the line. */
  place: ViewStyle;
}

interface InkProps {
  text: string;
  pen: Pen;
  /** The text's centre, inside the line. */
  x: number;
  /** The text's own width, in ems. */
  advance: number;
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

/** For a line whose centre is at the height `y` of a page of that width. */
export function penFor(
  pageWidth: number,
  y: number,
  em: number,
  stretch: number,
): Pen {
  const fontSize = wholePixels(em);
  const scale = (stretch * em) / fontSize;
  const [width, height] = [pageWidth / scale, LINE_HEIGHT * em];
  const place: ViewStyle = {
    position: 'absolute',
    left: (pageWidth - width) / 2,
    top: y - height / 2,
    width,
    height,
    transform: [{scaleX: scale}],
  };
  return {em, fontSize, scale, place};
}

/** Text in the Hafs font, at its place in a line. SVG text would break Arabic joining on phones. */
export function Ink({
  text,
  pen: {em, fontSize},
  x,
  advance,
  color,
  testID,
}: InkProps): ReactElement {
  const overhang = text.includes(SAJDA_RULE) ? SAJDA_RULE_OVERHANG : OVERHANG;
  const width = (advance + 2 * overhang) * em;
  const look = {
    left: x - width / 2,
    width,
    fontSize,
    lineHeight: LINE_HEIGHT * em,
    color,
  };
  return (
    <Text allowFontScaling={false} testID={testID} style={[styles.ink, look]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  ink: {
    position: 'absolute',
    top: 0,
    fontFamily: QURAN_FONT,
    textAlign: 'center',
    writingDirection: 'rtl',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
