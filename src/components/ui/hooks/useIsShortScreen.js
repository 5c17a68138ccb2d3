import { useWindowDimensions } from 'react-native';

const DEFAULT_MIN_HEIGHT = 741;

/** Returns whether the window is lower than `minHeight`, so that artwork must give way to text. */
export function useIsShortScreen(minHeight = DEFAULT_MIN_HEIGHT) {
  return useWindowDimensions().height < minHeight;
}
