import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../../theme';
import { Card } from './Card';
import { Inline, Stack } from './Stack';

const PULSE_DURATION_MS = 900;

/** One grey block of a loading layout. */
export function Skeleton({ width = '100%', height = 22, radius = radii.tile, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** Pulses its `Skeleton` children and announces them as loading. */
export function SkeletonGroup({ style, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('status.loading')}
      style={[styles.group, pulse, style]}
    >
      {children}
    </Animated.View>
  );
}

function TextLines() {
  return (
    <Stack style={styles.lines}>
      <Skeleton width="55%" />
      <Skeleton width="85%" />
    </Stack>
  );
}

const ITEMS = {
  row: (
    <Card>
      <Inline gap="lg">
        <Skeleton width={64} height={64} radius={radii.full} />
        <TextLines />
      </Inline>
    </Card>
  ),
  card: (
    <Card>
      <Skeleton height={140} />
      <Inline>
        <TextLines />
      </Inline>
    </Card>
  ),
};

/** A loading list; `variant` is row or card. */
export function SkeletonList({ variant = 'row', count = 4 }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <View key={index}>{ITEMS[variant]}</View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.track },
  group: { gap: spacing.md },
  lines: { flex: 1 },
});
