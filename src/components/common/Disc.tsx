import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n';
import {radii, useTheme, type Tone} from '../../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface DiscProps {
  icon?: IconName;
  /** A short number, in place of an icon. */
  text?: string;
  tone?: Tone;
  size?: number;
}

export function Disc({
  icon,
  text,
  tone = 'good',
  size = 40,
}: DiscProps): ReactElement {
  const {colors, washes} = useTheme();
  // Arabic digits are drawn much smaller than Latin ones of the same size.
  const variant = useLanguage() === 'ar' ? 'strong' : 'label';
  const backgroundColor = tone === 'good' ? colors.card : washes[tone];
  return (
    <View
      style={[styles.disc, {minWidth: size, minHeight: size, backgroundColor}]}>
      {icon ? (
        <Icon name={icon} ink={tone} size={size * 0.55} />
      ) : (
        <AppText variant={variant} ink={tone}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
