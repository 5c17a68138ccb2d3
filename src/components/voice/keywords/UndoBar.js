import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import { getKeywordLabel } from '../../../utils/labels';
import { Button, Inline, Text, useAnnouncement } from '../../ui';

/** Names the last change of `editor` and reverts it. It belongs in a footer, where it stays visible. */
export function UndoBar({ editor }) {
  const { t } = useTranslation('voice');
  const change = editor.lastChange;
  const message =
    change && t(`keywords.changes.${change.type}`, { label: getKeywordLabel(change.keyword) });
  useAnnouncement(message);
  if (!change) return null;
  return (
    <Inline style={styles.bar}>
      <Text style={styles.message}>{message}</Text>
      <Button
        label={t('keywords.undo')}
        icon="arrow-undo"
        variant="plain"
        size="pill"
        onPress={editor.undo}
        style={styles.button}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: -spacing.sm },
  message: { flex: 1 },
  button: { paddingHorizontal: 0 },
});
