import type {ReactElement} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, spacing} from '../../theme';

/** Keeps content to a readable, centred width, clear of a notch in landscape. */
export function Column({style, ...view}: ViewProps): ReactElement {
  const {left, right} = useSafeAreaInsets();
  const clearWidth = useWindowDimensions().width - 2 * Math.max(left, right);
  const maxWidth = Math.min(COLUMN_WIDTH, clearWidth);
  return <View {...view} style={[styles.column, {maxWidth}, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
});
