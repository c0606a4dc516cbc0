import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../contexts';
import type {PrayerStatus} from '../../model/prayer/events';
import {radii, spacing, useTheme, type Tone} from '../../theme';
import {AppText, Icon, type IconName} from '../common';

const LOOKS: Record<PrayerStatus | 'off', [Tone, IconName]> = {
  searching: ['warn', 'magnify'],
  following: ['good', 'check-bold'],
  paused: ['info', 'pause'],
  offTrack: ['bad', 'swap-vertical-bold'],
  off: ['neutral', 'microphone-off'],
};

/** Read from a metre and a half by its colour and its large icon. Only Off-track fills the whole chip. */
export const StatusChip = memo(function Status({
  status,
}: {
  status: PrayerStatus;
}): ReactElement {
  const {t} = useTranslation('prayer');
  const {colors, washes} = useTheme();
  const deaf = useStore(
    useServices().listening.store,
    state => state.problem !== null,
  );
  const shown = deaf ? 'off' : status;
  const [tone, icon] = LOOKS[shown];
  const [ground, color] =
    shown === 'offTrack'
      ? [colors[tone], colors.surface]
      : [washes[tone], colors[tone]];
  return (
    <View
      accessible
      role="status"
      style={[styles.chip, {backgroundColor: ground}]}>
      <View style={[styles.lamp, {backgroundColor: colors[tone]}]}>
        <Icon name={icon} size={26} color={colors.surface} />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.2} style={{color}}>
        {t(`status.${shown}`)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
  },
  lamp: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
