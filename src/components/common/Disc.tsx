import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, useTheme, type Tone} from '../../theme';
import {Icon, type IconName} from './Icon';

interface DiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function Disc({
  icon,
  tone = 'good',
  size = 40,
}: DiscProps): ReactElement {
  const {colors, washes} = useTheme();
  const backgroundColor = tone === 'good' ? colors.card : washes[tone];
  return (
    <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <Icon name={icon} ink={tone} size={size * 0.55} />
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
