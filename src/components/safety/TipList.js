import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Card, Divider, IconTile, Inline, Stack, Text } from '../ui';

/** A card of `tips`, each `{icon, title, message}`. The message takes the card's full width. */
export function TipList({ tips }) {
  return (
    <Card style={styles.card}>
      {tips.map(({ icon, title, message }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider />}
          <Stack gap="xs">
            <Inline gap="md">
              <IconTile icon={icon} size={40} />
              <Text role="heading" variant="label" style={styles.title}>
                {title}
              </Text>
            </Inline>
            <Text color="textMuted">{message}</Text>
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  title: { flex: 1 },
});
