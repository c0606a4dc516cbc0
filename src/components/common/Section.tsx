import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';

interface SectionProps {
  title: string;
  children?: ReactNode;
}

/** A heading over rows or cards. */
export function Section({title, children}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="strong" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm, paddingTop: spacing.sm},
  title: {paddingHorizontal: spacing.xs},
});
