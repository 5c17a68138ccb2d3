import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill switch between `options` (`{value, label}`), which wraps when the labels do not fit. */
export function Segments({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
