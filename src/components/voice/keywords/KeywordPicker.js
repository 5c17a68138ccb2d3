import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useVocabulary } from '../../../api/voice';
import { spacing } from '../../../theme';
import { getKeywordLabel } from '../../../utils/labels';
import {
  Button,
  Chip,
  EmptyState,
  FullScreenModal,
  Inline,
  QueryView,
  SearchField,
  showToast,
  Stack,
  Text,
} from '../../ui';
import { countKeywords, hasKeyword, isFull, MAX_KEYWORD_COUNT } from './selection';
import { groupKeywords } from './vocabularyGroups';

function KeywordGroup({ group, selectedKeywords, onToggle }) {
  const { t } = useTranslation('voice');
  return (
    <Stack gap="sm">
      <Text role="heading" variant="subheading">
        {t([`picker.groups.${group.name}`, 'picker.groups.other'])}
      </Text>
      <Inline wrap>
        {group.keywords.map((keyword) => {
          const isSelected = hasKeyword(selectedKeywords, keyword);
          return (
            <Chip
              key={keyword.id}
              role="checkbox"
              label={getKeywordLabel(keyword)}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() => onToggle(keyword)}
            />
          );
        })}
      </Inline>
    </Stack>
  );
}

/** The searchable vocabulary. Each press adds to, or removes from, `side` of `editor` at once. */
export function KeywordPicker({ side, editor, ownKeywords, onClose }) {
  const { t } = useTranslation('voice');
  const query = useVocabulary();
  const [typedText, setTypedText] = useState('');
  const searchText = useDeferredValue(typedText);
  const { selection } = editor;

  function toggleKeyword(keyword) {
    const isSelected = hasKeyword(selection[side], keyword);
    if (!isSelected && isFull(selection)) {
      showToast(t('keywords.full', { max: MAX_KEYWORD_COUNT }), { tone: 'error' });
    } else {
      editor.edit({ type: isSelected ? 'remove' : 'add', side, keyword });
    }
  }

  function renderGroups({ keywords: vocabulary }) {
    const groups = groupKeywords({ vocabulary, ownKeywords, side, searchText });
    return (
      <ScrollView
        key={searchText}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.groups}
      >
        {groups.map((group) => (
          <KeywordGroup
            key={group.name}
            group={group}
            selectedKeywords={selection[side]}
            onToggle={toggleKeyword}
          />
        ))}
        {groups.length === 0 && (
          <EmptyState
            isCompact
            illustration="book"
            title={t('picker.noResultsTitle')}
            message={t('picker.noResultsMessage')}
            action={{
              label: t('picker.showAll'),
              variant: 'secondary',
              onPress: () => setTypedText(''),
            }}
          />
        )}
      </ScrollView>
    );
  }

  const count = { total: countKeywords(selection), max: MAX_KEYWORD_COUNT };
  return (
    <FullScreenModal
      title={t(`keywords.sides.${side}`)}
      onClose={onClose}
      isFooterRaised
      footer={
        <Inline gap="lg">
          <Text variant="label" aria-label={t('picker.count', count)}>
            {count.total} / {count.max}
          </Text>
          <Button label={t('picker.done')} onPress={onClose} style={styles.done} />
        </Inline>
      }
    >
      <SearchField
        label={t('picker.search')}
        value={typedText}
        onChangeText={setTypedText}
        style={styles.search}
      />
      <QueryView query={query}>{renderGroups}</QueryView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
  groups: { gap: spacing.xl, padding: spacing.gutter, paddingTop: spacing.md },
  done: { flex: 1 },
});
