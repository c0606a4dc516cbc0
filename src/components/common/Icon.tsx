import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDirection} from '../../i18n';
import {useTheme, type Ink} from '../../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  /** For a ground that isn't the theme's. */
  color?: string;
}

const POINTS_ALONG_THE_LINE = /^(chevron|arrow)-(left|right)$|^skip-|^undo/;

/** Decoration: the control around it bears the label. Arrows are named as in English and mirror themselves. */
export function Icon({
  name,
  size = 24,
  ink = 'text',
  color,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  const mirrored = useDirection() === 'rtl' && POINTS_ALONG_THE_LINE.test(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[ink]}
      style={mirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
