import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../../theme';

const MIN_REGULAR_WIDTH = 375;

/** Returns whether a line holds less text than on a regular phone at the Large font size. */
export function useIsNarrow() {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
