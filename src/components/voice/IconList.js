import { StyleSheet } from 'react-native';

import { Card, IconTile, Inline, Text } from '../ui';

/** A card of short `items`, each `{icon, text}`. */
export function IconList({ items }) {
  return (
    <Card>
      {items.map(({ icon, text }) => (
        <Inline key={icon} gap="md">
          <IconTile icon={icon} size={40} />
          <Text style={styles.text}>{text}</Text>
        </Inline>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
