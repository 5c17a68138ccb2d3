import { Pressable, StyleSheet } from 'react-native';

import { sizes } from '../../theme';

/** The base of every control: a 56 pt minimum target with a pressed state. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: { opacity: 0.7 },
});
