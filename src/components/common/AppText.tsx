import type {ReactElement} from 'react';
import {Platform, StyleSheet, Text, type TextProps} from 'react-native';
import {directionOf, useLanguage, type Language} from '../../i18n';
import {typography, useTheme, type Ink, type TextVariant} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
  /** For text that isn't in the interface's language. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  ink = 'text',
  centred,
  language,
  style,
  ...text
}: AppTextProps): ReactElement {
  const interfaceLanguage = useLanguage();
  const {colors} = useTheme();
  const written = language ?? interfaceLanguage;
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        typography[written][variant],
        styles[directionOf(written)],
        centred ? styles.centred : styles.atStart,
        {color: colors[ink]},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ltr: {writingDirection: 'ltr'},
  rtl: {writingDirection: 'rtl'},
  // iOS aligns by the phone's language unless it is told "left", which it mirrors with the layout.
  atStart: {textAlign: Platform.select({ios: 'left'})},
  centred: {textAlign: 'center'},
});
