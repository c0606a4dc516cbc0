import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, type Ink} from '../../theme';
import {Icon, type IconName} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

export interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  ink?: Ink;
  color?: string;
}

export function IconButton({
  icon,
  label,
  ink = 'soft',
  color,
  style,
  ...tappable
}: IconButtonProps): ReactElement {
  return (
    <Tappable {...tappable} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} ink={ink} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
