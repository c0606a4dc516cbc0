import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {spacing, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Disc} from './Disc';
import type {IconName} from './Icon';

interface StateProps {
  title: string;
  /** What to do next. */
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  action,
}: StateProps & {icon: IconName; tone?: Tone}): ReactElement {
  return (
    <View aria-live="polite" style={styles.state}>
      <Disc icon={icon} tone={tone} size={72} />
      <AppText variant="strong" centred>
        {title}
      </AppText>
      {message ? (
        <AppText variant="small" ink="muted" centred>
          {message}
        </AppText>
      ) : null}
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

export function FailedState(state: StateProps): ReactElement {
  return <EmptyState {...state} icon="alert-circle-outline" tone="bad" />;
}

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={styles.state}>
      <ActivityIndicator
        size="large"
        color={colors.good}
        aria-label={t('loading')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  action: {minWidth: 160, maxWidth: '100%', marginTop: spacing.xs},
});
