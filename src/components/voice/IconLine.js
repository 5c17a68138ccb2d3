import { StyleSheet, View } from 'react-native';
import { IconTile, Inline, useIsNarrow } from '../ui';

// On a narrower line the icon would leave the text two words a line.
const ICON_MIN_WIDTH = 300;

/** `children` beside a decorative `IconTile`, which receives the other props. */
export function IconLine({ children, ...tileProps }) {
  const hasIcon = !useIsNarrow(ICON_MIN_WIDTH);
  return (
    <Inline gap="md">
      {hasIcon && <IconTile {...tileProps} />}
      <View style={styles.content}>{children}</View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
