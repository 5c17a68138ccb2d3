import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

/** A column; `gap` is a key of `spacing`. */
export function Stack({ gap = 'md', style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, style]} {...props} />;
}

/** A vertically centered row; `gap` is a key of `spacing`. */
export function Inline({ gap = 'sm', wrap = false, style, ...props }) {
  return (
    <View style={[styles.row, wrap && styles.wrap, { gap: spacing[gap] }, style]} {...props} />
  );
}

/** Buttons side by side, which stack when their labels do not fit on one line. */
export function ButtonRow({ children, style }) {
  return (
    <View style={[styles.buttonRow, style]}>
      {Children.map(children, (child) => child && <View style={styles.buttonCell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  buttonCell: { flexGrow: 1, maxWidth: '100%' },
});
