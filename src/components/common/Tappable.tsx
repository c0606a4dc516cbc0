import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_TARGET} from '../../theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, dimmed while pressed, and silent. */
export function Tappable({style, ...pressable}: TappableProps): ReactElement {
  return (
    <Pressable
      role="button"
      android_disableSound
      {...pressable}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressable.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET},
  pressed: {opacity: 0.7},
  disabled: {opacity: 0.45},
});
