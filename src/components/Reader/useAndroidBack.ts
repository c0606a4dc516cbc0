import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Takes over Android's Back while the caller is drawn on the screen in front. */
export function useAndroidBack(onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'android') {
        const back = BackHandler.addEventListener('hardwareBackPress', () => {
          onBack();
          return true;
        });
        return () => back.remove();
      }
    }, [onBack]),
  );
}
