import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../../../theme';

/** Returns whether a line holds less text than `minWidth` points do at the Large font size. */
export function useIsNarrow(minWidth) {
  return useWindowDimensions().width / useFontScale() < minWidth;
}
