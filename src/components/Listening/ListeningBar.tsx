import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, type Ink} from '../../theme';
import {AppText, useIsShort} from '../common';

const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

interface ListeningBarProps {
  title: string;
  line: string;
  ink?: Ink;
  leading?: ReactNode;
  trailing: ReactNode;
}

/** The slim bar over the page. It keeps its height whatever it says, so that the page never moves. */
export function ListeningBar({
  title,
  line,
  ink = 'muted',
  leading,
  trailing,
}: ListeningBarProps): ReactElement {
  const short = useIsShort();
  return (
    <View style={[styles.bar, short && styles.shortBar]}>
      {leading}
      <View style={[styles.words, short && styles.wordsInLine]}>
        <AppText role="heading" variant="heading" {...ONE_LINE}>
          {title}
        </AppText>
        <AppText
          variant={ink === 'muted' ? 'small' : 'label'}
          ink={ink}
          {...ONE_LINE}
          style={styles.line}>
          {line}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  shortBar: {minHeight: 52},
  words: {flex: 1},
  wordsInLine: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  line: {flexShrink: 1},
});
