import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { Avatar } from './Avatar';

/** The overlapping, decorative faces of `rows` (`{member}`). */
export function AvatarStack({ rows, size = 36 }) {
  if (rows.length === 0) return null;
  return (
    <View aria-hidden style={styles.stack}>
      {rows.map(({ member }, index) => (
        <View key={member.id} style={[styles.ring, index > 0 && { marginLeft: -size / 3 }]}>
          <Avatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: radii.full, backgroundColor: colors.surface },
});
