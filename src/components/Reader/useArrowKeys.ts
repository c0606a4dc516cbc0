import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {Platform} from 'react-native';

/** The next page lies on the left. */
const STEPS: Record<string, number | undefined> = {
  ArrowLeft: 1,
  ArrowRight: -1,
};

/** Turns pages by the keyboard, in a browser, while the screen is in front. */
export function useArrowKeys(turnBy: (step: number) => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !focused) {
      return;
    }
    function onKeyDown({key, altKey, metaKey, target}: KeyboardEvent): void {
      const step = STEPS[key];
      if (
        step &&
        !altKey &&
        !metaKey &&
        !(target as Element).matches('input, select, textarea')
      ) {
        turnBy(step);
      }
    }
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, [focused, turnBy]);
}
