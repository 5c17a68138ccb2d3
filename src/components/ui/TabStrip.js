import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme';
import { TabOptions } from './TabOptions';
import { Text } from './Text';

/** Underlined tabs (`{value, label, hasBadge}`), which scroll when the labels do not fit. */
export function TabStrip({ options, value, onChange }) {
  const scrollRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(selectedOffset - sizes.target * 2, 0) });
  }, [selectedOffset]);

  function getTabProps(option, isSelected) {
    return {
      style: [styles.tab, isSelected && styles.selected],
      onLayout: ({ nativeEvent: { layout } }) =>
        setOffsets((current) => ({ ...current, [option.value]: layout.x })),
      children: (
        <>
          <Text
            weight={isSelected ? 'extraBold' : 'medium'}
            color={isSelected ? 'primaryText' : 'textMuted'}
          >
            {option.label}
          </Text>
          {option.hasBadge && <View style={styles.dot} />}
        </>
      ),
    };
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        ref={scrollRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <TabOptions options={options} value={value} onChange={onChange} getTabProps={getTabProps} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 4,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.primary },
  dot: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.xs,
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.accent,
  },
});
