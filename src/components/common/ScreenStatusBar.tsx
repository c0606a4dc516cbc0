import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';

/** Screens stay mounted under each other, so only the one in front may set the status bar. */
export function ScreenStatusBar({
  onDark,
}: {
  onDark: boolean;
}): ReactElement | null {
  return useIsFocused() ? (
    <StatusBar barStyle={onDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
