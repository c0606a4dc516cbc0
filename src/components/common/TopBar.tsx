import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {AppText} from './AppText';
import {BackButton} from './NavigationButtons';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  back?: boolean;
  trailing?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  back,
  trailing,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {back && <BackButton style={styles.back} />}
      <View style={styles.words}>
        <AppText
          role="heading"
          variant={subtitle === undefined ? 'heading' : 'strong'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" ink="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  back: {marginStart: -spacing.sm},
  words: {flex: 1},
});
