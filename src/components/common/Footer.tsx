import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {spacing, themedStyles} from '../../theme';
import {Column} from './Column';
import {useIsShort} from './room';

/** A screen's main actions, ruled off from what scrolls above them. */
export function Footer({style, children}: ViewProps): ReactElement {
  const styles = useStyles();
  const short = useIsShort();
  return (
    <View style={[styles.foot, style]}>
      <Column style={[styles.actions, short && styles.slim]}>{children}</Column>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  foot: {borderTopWidth: 1, borderTopColor: colors.line},
  actions: {gap: spacing.sm, paddingVertical: spacing.md},
  slim: {paddingVertical: spacing.sm},
}));
