import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';
import { getKeywordLabel } from '../../../utils/labels';
import { Button, Chip, Inline, showActionMenu, Stack, Text } from '../../ui';
import { getOtherSide, isFull, SIDE_TONES } from './selection';

const MOVE_ICONS = { self: 'arrow-down', ideal: 'arrow-up' };

/**
 * The chips of one `side`, with remove, add and move. The `note` element stands above them, and
 * `suggestions` are keywords that one press adds.
 */
export function KeywordSection({ side, editor, note, suggestions = [], onAdd }) {
  const { t } = useTranslation('voice');
  const { selection, edit } = editor;
  const keywords = selection[side];
  const title = t(`keywords.sides.${side}`);
  const moveTitle = t('keywords.moveTo', { side: t(`keywords.sides.${getOtherSide(side)}`) });

  function chooseKeywordToMove() {
    showActionMenu({
      title: moveTitle,
      message: t('keywords.moveMessage'),
      actions: keywords.map((keyword) => ({
        label: getKeywordLabel(keyword),
        icon: MOVE_ICONS[side],
        onPress: () => edit({ type: 'move', side, keyword }),
      })),
    });
  }

  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Inline gap="xs" style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {title}
        </Text>
        {keywords.length > 0 && (
          <Button
            label={t('keywords.move')}
            aria-label={moveTitle}
            icon={MOVE_ICONS[side]}
            variant="plain"
            size="pill"
            onPress={chooseKeywordToMove}
            style={styles.move}
          />
        )}
      </Inline>
      {note}
      <Inline wrap>
        {keywords.map((keyword) => (
          <Chip
            key={keyword.id}
            label={getKeywordLabel(keyword)}
            tone={SIDE_TONES[side]}
            onRemove={() => edit({ type: 'remove', side, keyword })}
          />
        ))}
        {suggestions.map((keyword) => (
          <Chip
            key={keyword.id}
            label={getKeywordLabel(keyword)}
            aria-label={t('keywords.addKeyword', { label: getKeywordLabel(keyword) })}
            icon="add"
            tone="surface"
            onPress={() => edit({ type: 'add', side, keyword })}
          />
        ))}
        {!isFull(selection) && (
          <Chip
            label={t('keywords.add')}
            aria-label={t('keywords.addTo', { side: title })}
            icon="add"
            tone="dashed"
            onPress={onAdd}
          />
        )}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, marginBottom: -spacing.sm },
  title: { flex: 1 },
  move: { paddingHorizontal: 0 },
});
