import { useWindowDimensions } from 'react-native';

const SHORT_SCREEN_MAX_HEIGHT = 740;

/** Returns whether artwork must shrink to leave room for the text. */
export function useIsShortScreen() {
  return useWindowDimensions().height <= SHORT_SCREEN_MAX_HEIGHT;
}
