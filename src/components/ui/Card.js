import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

/** A white card; a button with `onPress`. `isFlush` drops the padding for edge-to-edge content. */
export function Card({ isFlush = false, onPress, style, ...props }) {
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, ...shadows.card },
  padded: { padding: 18, gap: spacing.md },
  flush: { overflow: 'hidden' },
});
