import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useFormat} from '../../i18n';
import type {LivePrayer} from '../../services/prayer';
import {spacing} from '../../theme';
import {AppText, useIsShort} from '../common';
import {headingOf} from './heading';
import {StatusChip} from './StatusChip';

/** The bar keeps its height whatever it says, so that the page under it never moves. */
const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

export function UpperBar({live}: {live: LivePrayer}): ReactElement {
  const {t} = useTranslation('prayer');
  const format = useFormat();
  const short = useIsShort();
  const status = useStore(live.view, view => view.status);
  const {title, line, ink} = useStore(
    live.view,
    useShallow(view => headingOf(view, t, format)),
  );
  return (
    <View style={[styles.bar, short && styles.shortBar]}>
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
      <StatusChip status={status} />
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
  shortBar: {minHeight: 48},
  words: {flex: 1},
  wordsInLine: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  line: {flexShrink: 1},
});
