import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useServices} from '../contexts';

/** The day's first moment, read again whenever the screen or the app comes back: a tab stays mounted for days. */
export function useToday(): number {
  useIsFocused();
  const {foreground} = useServices().device;
  return useSyncExternalStore(
    onChange => foreground.subscribe(onChange),
    () => new Date().setHours(0, 0, 0, 0),
  );
}
