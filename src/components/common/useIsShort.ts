import {useWindowDimensions} from 'react-native';

/** Whether height is scarce, as on a phone that lies on its side. */
export function useIsShort(): boolean {
  const {width, height} = useWindowDimensions();
  return height < 500 && width > height;
}
