import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii } from '../../theme';
import { resamplePeaks } from './audio/peaks';

// Fewer bars do not read as a waveform.
const MIN_BAR_COUNT = 5;

/** As many bars as fit the width. `getBars(barCount)` returns their `{peak, isActive}`. */
function Bars({ getBars, height = 28, barWidth = 4, color = 'accent', restColor, style }) {
  const [width, setWidth] = useState(0);
  const barCount = Math.floor(width / (barWidth * 1.8));
  const bars = barCount >= MIN_BAR_COUNT ? getBars(barCount) : [];
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      <View style={styles.bars}>
        {bars.map(({ peak, isActive }, index) => (
          <View
            key={index}
            style={{
              width: barWidth,
              height: barWidth + ((height - barWidth) * peak) / 100,
              borderRadius: radii.full,
              backgroundColor: colors[isActive ? color : (restColor ?? 'primaryBorder')],
            }}
          />
        ))}
      </View>
    </View>
  );
}

/**
 * Draws `peaks` (0 to 100). Bars up to `progress` (0 to 1) take `color` and the others
 * `restColor`; both are keys of `colors`.
 */
export function Waveform({ peaks, progress = 1, ...props }) {
  const getBars = (barCount) =>
    resamplePeaks(peaks, barCount).map((peak, index) => ({
      peak,
      isActive: index < progress * barCount,
    }));
  return <Bars getBars={getBars} {...props} />;
}

/** The latest levels of a recorder's `meter`: fills from the left, then scrolls. */
export function LiveWaveform({ meter, ...props }) {
  const peaks = useStore(meter, (state) => state.peaks);
  function getBars(barCount) {
    const recentPeaks = peaks.slice(Math.max(peaks.length - barCount, 0));
    return Array.from({ length: barCount }, (_, index) => ({
      peak: recentPeaks[index] ?? 0,
      isActive: index < recentPeaks.length,
    }));
  }
  return <Bars getBars={getBars} {...props} />;
}

const styles = StyleSheet.create({
  bars: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
