import {memo, type ReactElement} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {PlacedToken} from '../../model/quran/layout';
import type {WordMark} from '../../stores/marks';
import {useTheme, type Theme} from '../../theme';
import {Ink, LINE_HEIGHT, type Pen} from './Ink';

interface PageTokenProps {
  token: PlacedToken;
  mark: WordMark;
  pen: Pen;
  /** Where a full line begins, from the page's left. */
  margin: number;
}

const INKS: Record<WordMark, keyof Theme['page']> = {
  plain: 'ink',
  green: 'green',
  red: 'red',
  amber: 'amber',
  grey: 'grey',
  faint: 'faded',
  hidden: 'ornament',
};

/** Colour never speaks alone: red has a solid line, and these a dash and a gap, in thicknesses of the line. */
const DASHES: Partial<Record<WordMark, number[]>> = {
  amber: [2.5, 2.5],
  grey: [0.01, 2],
};

// In ems, from the top of the line.
const UNDERLINE_DROP = LINE_HEIGHT / 2 + 0.86;
const UNDERLINE_THICKNESS = 0.09;
const BLANK_DROP = LINE_HEIGHT / 2 + 0.5;
const BLANK_THICKNESS = 0.07;

/** A word, marker or sign. A new mark redraws it, and none of the others in its line. */
export const PageToken = memo(function TokenOfLine({
  token,
  mark,
  pen,
  margin,
}: PageTokenProps): ReactElement {
  const {kind, word, stretch} = token;
  const {em, scale} = pen;
  const {page} = useTheme();
  const color =
    kind !== 'word' && mark === 'plain' ? page.marker : page[INKS[mark]];
  const left = (margin + token.left * em) / scale;
  const width = (token.width * em) / scale;
  const testID = `${kind}:${word}:${mark}`;

  if (mark === 'hidden') {
    const blank = {
      left,
      width,
      top: BLANK_DROP * em,
      // In whole pixels, or the lines would come out thick and thin by turns.
      height: PixelRatio.roundToNearestPixel(BLANK_THICKNESS * em),
      backgroundColor: color,
    };
    return <View testID={testID} style={[styles.blank, blank]} />;
  }

  const dashes = DASHES[mark];
  const thickness = UNDERLINE_THICKNESS * em;
  return (
    <>
      <Ink
        text={token.text}
        pen={pen}
        x={left + width / 2}
        advance={token.width / stretch}
        color={color}
        testID={testID}
      />
      {mark === 'red' && (
        <View
          testID="solid-underline"
          style={[
            styles.solid,
            {
              left: left + thickness / 2,
              top: UNDERLINE_DROP * em - thickness / 2,
              width: width - thickness,
              height: PixelRatio.roundToNearestPixel(thickness),
              backgroundColor: color,
            },
          ]}
        />
      )}
      {dashes && (
        <Svg
          width={width}
          height={2 * thickness}
          style={[
            styles.underline,
            {left, top: UNDERLINE_DROP * em - thickness},
          ]}>
          <Line
            x1={width - thickness}
            x2={thickness}
            y1={thickness}
            y2={thickness}
            stroke={color}
            strokeWidth={thickness}
            strokeLinecap="round"
            strokeDasharray={dashes.map(length => length * thickness)}
          />
        </Svg>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  blank: {position: 'absolute', borderRadius: 2, opacity: 0.4},
  solid: {position: 'absolute', borderRadius: 2},
  underline: {position: 'absolute'},
});
