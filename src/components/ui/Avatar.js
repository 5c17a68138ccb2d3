import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme';
import { Icon } from './Icon';
import { Photo } from './Photo';

/** The round, decorative photo of `member`; a silhouette for a deleted (null) member. */
export function Avatar({ member, size = 52, style }) {
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (member?.photo) return <Photo photo={member.photo} size="thumbnail" style={[shape, style]} />;
  return (
    <View style={[styles.silhouette, shape, style]}>
      <Icon name="person" size={Math.round(size * 0.55)} color="outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  silhouette: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.neutral },
});
