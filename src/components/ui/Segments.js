import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { TabOptions } from './TabOptions';
import { Text } from './Text';

function getSegmentProps({ label }, isSelected) {
  return {
    style: [styles.segment, isSelected && styles.selected],
    children: (
      <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
        {label}
      </Text>
    ),
  };
}

/** A pill switch between `options` (`{value, label}`), which wraps when the labels do not fit. */
export function Segments({ style, ...props }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      <TabOptions {...props} getTabProps={getSegmentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: 32,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: 28,
  },
  selected: { backgroundColor: colors.primary },
});
