import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts a sheet as open; returns the function that undoes it. */
export function registerOpenSheet() {
  useOpenSheetCount.setState((count) => count + 1);
  return () => useOpenSheetCount.setState((count) => count - 1);
}

/** Hides `children` from screen readers while a `Sheet`, which is no native modal, covers them. */
export function SheetUnderlay({ children }) {
  const isCovered = useOpenSheetCount((count) => count > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
