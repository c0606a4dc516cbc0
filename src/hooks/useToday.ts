import {useNavigation} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';
import {useServices} from '../contexts';

/** The day's first moment, read again whenever the screen or the app comes back: a tab stays mounted for days. */
export function useToday(): number {
  const navigation = useNavigation();
  const {foreground} = useServices().device;
  return useSyncExternalStore(
    onChange => {
      const stops = [
        navigation.addListener('focus', onChange),
        foreground.subscribe(onChange),
      ];
      return () => stops.forEach(stop => stop());
    },
    () => new Date().setHours(0, 0, 0, 0),
  );
}
