import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from './geometry';

/** A view's size, once it is known, and the `onLayout` that learns it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({nativeEvent}: LayoutChangeEvent) => {
    const {width, height} = nativeEvent.layout;
    // A covered screen can report no size. Its pages stay as drawn, ready for its return.
    if (width > 0 && height > 0) {
      setSize(known =>
        known?.width === width && known.height === height
          ? known
          : {width, height},
      );
    }
  }, []);
  return [size, onLayout];
}
