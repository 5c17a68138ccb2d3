import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../../theme';
import { Text } from './Text';

const MAX_COUNT = 99;

/** A short `label`, or a `count` that is hidden at 0. */
export function Badge({ label, count, tone = 'filled', style, ...props }) {
  if (!label && !count) return null;
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }, style]} {...props}>
      <Text variant="label" color={color}>
        {label ?? (count > MAX_COUNT ? `${MAX_COUNT}+` : count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: spacing.xxl,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
