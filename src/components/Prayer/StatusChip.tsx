import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsDeaf} from '../../hooks/useTroubles';
import type {PrayerStatus} from '../../model/prayer/events';
import {radii, spacing, useTheme} from '../../theme';
import {AppText, Icon, useIsShort} from '../common';
import {PRAYER_LOOKS} from './statusLooks';

/** Read from a metre and a half by its colour and its large icon. It is pale until the place is known. */
export function StatusChip({status}: {status: PrayerStatus}): ReactElement {
  const {t} = useTranslation('prayer');
  const {colors, washes} = useTheme();
  const deaf = useIsDeaf();
  const height = useIsShort() ? 36 : 40;
  const shown = deaf ? 'off' : status;
  const {tone, icon} = PRAYER_LOOKS[shown];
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
