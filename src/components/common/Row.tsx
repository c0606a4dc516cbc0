import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {radii, spacing, themedStyles, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Disc} from './Disc';
import {Icon, type IconName} from './Icon';
import {NumberStar} from './NumberStar';
import {useHasLargeText, useIsNarrow} from './room';
import {Tappable} from './Tappable';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** Text, which may hold an `AppText` in another ink. */
  detail?: ReactNode;
  icon?: IconName;
  /** Stands in place of the icon. */
  number?: number;
  tone?: Tone;
  /** Stands at the end, in place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Row({
  title,
  detail,
  icon,
  number,
  tone,
  trailing,
  onPress,
  disabled,
  style,
  ...accessibility
}: RowProps): ReactElement {
  const styles = useStyles();
  const narrow = useIsNarrow();
  const crowded = useHasLargeText() || (narrow && Boolean(trailing));
  const content = (
    <>
      {number !== undefined && <NumberStar value={number} />}
      {icon && !crowded && <Disc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail ? (
          <AppText variant="small" ink="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" ink="muted" />)}
    </>
  );
  return onPress ? (
    <Tappable
      {...accessibility}
      onPress={onPress}
      disabled={disabled}
      style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View {...accessibility} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({colors, shadows}) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.row,
  },
  words: {flex: 1, gap: 2},
}));
