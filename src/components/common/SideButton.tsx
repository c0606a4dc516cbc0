import type {ReactElement} from 'react';
import {radii, themedStyles} from '../../theme';
import {IconButton, type IconButtonProps} from './IconButton';

/** A lesser action that stands beside a screen's main button, as tall as it. */
export function SideButton(button: IconButtonProps): ReactElement {
  return <IconButton {...button} ink="text" style={useStyles().button} />;
}

const useStyles = themedStyles(({colors}) => ({
  button: {
    width: 52,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
}));
