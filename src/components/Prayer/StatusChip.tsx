import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import type {PrayerStatus} from '../../model/prayer/events';
import {radii, spacing, useTheme, type Tone} from '../../theme';
import {AppText, Icon, useIsShort, type IconName} from '../common';

const LOOKS: Record<PrayerStatus | 'off', [Tone, IconName]> = {
  searching: ['warn', 'magnify'],
  following: ['good', 'check-bold'],
  paused: ['info', 'pause'],
  offTrack: ['bad', 'swap-vertical-bold'],
  off: ['neutral', 'microphone-off'],
};

/** Read from a metre and a half by its colour and its large icon. It is pale until the place is known. */
export function StatusChip({status}: {status: PrayerStatus}): ReactElement {
  const {t} = useTranslation('prayer');
  const {colors, washes} = useTheme();
  const deaf = useStore(
    useServices().listening.store,
    state => state.problem !== null,
  );
  const height = useIsShort() ? 36 : 40;
  const shown = deaf ? 'off' : status;
  const [tone, icon] = LOOKS[shown];
  const [backgroundColor, color] =
    deaf || status === 'searching'
      ? [washes[tone], colors[tone]]
      : [colors[tone], colors.surface];
  return (
    <View
      accessible
      role="status"
      style={[styles.chip, {height, backgroundColor}]}>
      <Icon name={icon} size={28} color={color} />
      <AppText variant="label" maxFontSizeMultiplier={1.2} style={{color}}>
        {t(`status.${shown}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingStart: spacing.sm,
    paddingEnd: spacing.md + 2,
    borderRadius: radii.pill,
  },
});
