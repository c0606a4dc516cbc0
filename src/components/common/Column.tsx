import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {COLUMN_WIDTH, spacing} from '../../theme';

/** Keeps content to a readable, centred width, which also clears a notch in landscape. */
export function Column({style, ...view}: ViewProps): ReactElement {
  return <View {...view} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
