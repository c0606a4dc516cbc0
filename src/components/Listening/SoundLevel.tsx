import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../contexts';
import {useUnhurried} from '../../hooks/useWatched';
import {spacing} from '../../theme';
import {AppText} from '../common';
import {LevelBars} from './LevelBars';

const INKS = {
  off: 'muted',
  quiet: 'muted',
  good: 'good',
  faint: 'warn',
  loud: 'warn',
} as const;

/** How well the phone hears, as bars and in plain words. */
export function SoundLevel(): ReactElement {
  const {t} = useTranslation('prayer');
  const hearing = useUnhurried(useServices().listening.store, state =>
    state.phase === 'listening' ? state.hearing : 'off',
  );
  const ink = INKS[hearing];
  return (
    <View style={styles.level}>
      <LevelBars height={28} ink={ink} />
      <AppText
        variant="small"
        ink={ink === 'good' ? 'muted' : ink}
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.words}>
        {t(`hearing.${hearing}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  level: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  words: {flexShrink: 1},
});
