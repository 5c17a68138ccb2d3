import { StyleSheet, View } from 'react-native';

import { tones } from '../../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'primary', size = 44 }) {
  const { color, backgroundColor } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
