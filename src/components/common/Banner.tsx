import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';

interface BannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says what has gone wrong, or changed, and what to do, without blocking the screen. */
export function Banner({
  title,
  message,
  tone = 'warn',
  icon = 'alert-circle-outline',
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const {t} = useTranslation();
  const {washes} = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, {backgroundColor: washes[tone]}, style]}>
      <Icon name={icon} ink={tone} />
      <View style={styles.words}>
        {title ? (
          <AppText variant="strong" ink={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="small">{message}</AppText>
        {action && (
          <Button compact kind="secondary" {...action} style={styles.action} />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('close')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.row,
  },
  words: {flex: 1, alignSelf: 'center', gap: 2},
  action: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm},
  dismiss: {margin: -10},
});
