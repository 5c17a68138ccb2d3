import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

/** `progress` runs from 0 to 1; `label` names it for screen readers. */
export function ProgressBar({ progress, label, style }) {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.full, backgroundColor: colors.accentSoft },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
});
