import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '../../theme';

/** A decorative Ionicon; `color` is a key of `colors`. */
export function Icon({ name, size = sizes.icon, color = 'text', style }) {
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
