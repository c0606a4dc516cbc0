import type {ReactElement} from 'react';
import {radii, spacing, themedStyles, useTheme} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

const INKS = {
  primary: 'onPrimary',
  danger: 'onPrimary',
  secondary: 'text',
  quiet: 'good',
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: keyof typeof INKS;
  /** For bars, cards and dialogs. */
  compact?: boolean;
}

export function Button({
  label,
  icon,
  kind = 'primary',
  compact,
  style,
  ...tappable
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = useTheme().colors[INKS[kind]];
  return (
    <Tappable
      {...tappable}

      style={[styles.button, compact && styles.compact, styles[kind], style]}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <AppText variant="strong" centred style={[styles.label, {color}]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles(({colors}) => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  compact: {
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
  },
  primary: {backgroundColor: colors.primary},
  danger: {backgroundColor: colors.danger},
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.line,
  },
  quiet: {paddingHorizontal: spacing.md},
  label: {flexShrink: 1},
}));
