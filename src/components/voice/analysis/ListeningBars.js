import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii } from '../../../theme';

const BAR_HEIGHTS = ['40%', '75%', '100%', '75%', '40%'];
const PULSE_MS = 620;
const STAGGER_MS = 130;

function Bar({ height, delayMs }) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scaleY: scale.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return;
    scale.set(withDelay(delayMs, withRepeat(withTiming(0.5, { duration: PULSE_MS }), -1, true)));
  }, [scale, delayMs, isMotionReduced]);

  return <Animated.View style={[styles.bar, { height }, style]} />;
}

/** Five bars that pulse in turn, sized by their container. */
export function ListeningBars() {
  return (
    <View style={styles.bars}>
      {BAR_HEIGHTS.map((height, index) => (
        <Bar key={index} height={height} delayMs={index * STAGGER_MS} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '56%',
    height: '52%',
  },
  bar: { width: '12%', borderRadius: radii.full, backgroundColor: colors.accent },
});
