import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { useBottomInset } from './hooks/useBottomInset';

/** The bottom bar of a screen, above the home indicator. `isRaised` makes it a white panel. */
export function Footer({ isRaised = true, style, ...props }) {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={[styles.footer, isRaised && styles.raised, { paddingBottom }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
  raised: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    ...shadows.bar,
  },
});
