import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {radii, spacing, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps extends ViewProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** `plain` stands on the lead card, and `solid` reads from a distance. */
  fill?: 'wash' | 'plain' | 'solid';
}

export function Chip({
  label,
  icon,
  tone = 'neutral',
  fill = 'wash',
  style,
  ...view
}: ChipProps): ReactElement {
  const {colors, washes} = useTheme();
  const backgroundColor = {
    wash: washes[tone],
    plain: colors.surface,
    solid: colors[tone],
  }[fill];
  const color = fill === 'solid' ? colors.surface : colors[tone];
  return (
    <View {...view} style={[styles.chip, {backgroundColor}, style]}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="label" style={[styles.label, {color}]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
