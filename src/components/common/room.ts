import {useWindowDimensions} from 'react-native';

/** Whether height is scarce, as on a phone that lies on its side. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return height < 500 && width > height;
}

/** Whether width is scarce, as on a small phone. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < 360;
}

/** Whether the phone's text is so large that what stood side by side must be stacked. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
