import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, illustrations, radii, shadows } from '../../theme';

/** A round picture in a white ring; `name` is a key of `illustrations`. */
export function Illustration({ name, size, style }) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }, style]}>
      <Image source={illustrations[name]} accessibilityLabel="" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { padding: 6, borderRadius: radii.full, backgroundColor: colors.surface, ...shadows.card },
  image: { flex: 1, borderRadius: radii.full },
});
