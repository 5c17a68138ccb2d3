import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NOTCH_MIN_HEIGHT = 800;
const NOTCH_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Provides the insets of a phone whose screen has the size of the browser window. */
export function SafeAreaProvider({ children }) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets =
    window.doranPreview.insets ?? (height >= NOTCH_MIN_HEIGHT ? NOTCH_INSETS : STATUS_BAR_INSETS);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
