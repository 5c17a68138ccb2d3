import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, shadows } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';

const HALO_RATIO = 1.3;
const HALO_RESPONSE_MS = 180;

/** The big microphone button. Its halo follows the level in `meter` without re-rendering. */
export function RecordButton({ meter, size, isRecording, isBusy, onPress }) {
  const { t } = useTranslation('voice');
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(0);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.86 + 0.14 * level.get() }] }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    return meter.subscribe(({ peaks }) => {
      level.set(withTiming((peaks.at(-1) ?? 0) / 100, { duration: HALO_RESPONSE_MS }));
    });
  }, [meter, level, isMotionReduced]);

  function handlePress() {
    Haptics.selectionAsync();
    onPress();
  }

  const label = t(isRecording ? 'record.stop' : 'record.start');
  const iconSize = size * 0.34;
  return (
    <View style={[styles.frame, { width: size * HALO_RATIO, height: size * HALO_RATIO }]}>
      <View style={[styles.halo, styles.outerHalo]} />
      <Animated.View style={[styles.halo, styles.innerHalo, haloStyle]} />
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={handlePress}
        style={[styles.button, { width: size, height: size }]}
      >
        <View style={[styles.icon, { height: iconSize }]}>
          {isBusy ? (
            <ActivityIndicator aria-hidden size="large" color={colors.onPrimary} />
          ) : (
            <Icon name={isRecording ? 'stop' : 'mic'} size={iconSize} color="onPrimary" />
          )}
        </View>
        <Text variant="label" color="onPrimary" isScalable={false}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  halo: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
  outerHalo: { backgroundColor: colors.primarySoft },
  innerHalo: { backgroundColor: colors.primaryBorder },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
    ...shadows.primary,
  },
  icon: { justifyContent: 'center' },
});
