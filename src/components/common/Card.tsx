import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {radii, spacing, themedStyles} from '../../theme';

export function Card({style, ...view}: ViewProps): ReactElement {
  return <View {...view} style={[useStyles().card, style]} />;
}

/** The pale green card that holds a screen's main fact. */
export function LeadCard({style, ...view}: ViewProps): ReactElement {
  return <Card {...view} style={[useStyles().lead, style]} />;
}

const useStyles = themedStyles(({colors, shadows}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
    boxShadow: shadows.row,
  },
  lead: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));
