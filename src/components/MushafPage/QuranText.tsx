import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {QURAN_FONT, useTheme} from '../../theme';
import {LINE_HEIGHT} from './Ink';

interface QuranTextProps extends TextProps {
  size: number;
  color?: string;
}

/** Words of the Quran away from the page, centred unless styled otherwise. */
export function QuranText({
  size,
  color,
  style,
  ...text
}: QuranTextProps): ReactElement {
  const {page} = useTheme();
  const look = {
    fontSize: size,
    lineHeight: size * LINE_HEIGHT,
    color: color ?? page.ink,
  };
  return (
    <Text
      allowFontScaling={false}
      accessibilityLanguage="ar"
      {...text}
      style={[styles.text, look, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {fontFamily: QURAN_FONT, textAlign: 'center', writingDirection: 'rtl'},
});
