import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { Tab } from './Tab';
import { Text } from './Text';

/** A pill switch between `options` (`{value, label}`), which wraps when the labels do not fit. */
export function Segments({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Tab
            key={option.value}
            option={option}
            isSelected={isSelected}
            onChange={onChange}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="label" color={isSelected ? 'onPrimary' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Tab>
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
