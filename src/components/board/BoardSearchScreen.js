import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { usePostSearch } from '../../api/posts';
import { spacing } from '../../theme';
import { limits } from '../../utils/limits';
import { countCharacters, normalizeText } from '../../utils/text';
import { EmptyState, Header, QueryList, Screen, SearchField } from '../ui';
import { PostCard } from './PostCard';
import { PostSkeleton } from './PostSkeleton';

const { searchMaxLength } = limits.board;
const SEARCH_DELAY_MS = 400;

function SearchResults({ clubId, search, onClear }) {
  const { t } = useTranslation('board');
  const query = usePostSearch(clubId, search);
  return (
    <QueryList
      query={query}
      renderItem={({ item }) => <PostCard post={item} search={search} />}
      skeleton={<PostSkeleton />}
      empty={
        <EmptyState
          isCompact
          illustration="book"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage')}
          action={{ label: t('search.again'), variant: 'secondary', onPress: onClear }}
        />
      }
    />
  );
}

export function BoardSearchScreen({ route }) {
  const { t } = useTranslation('board');
  const [text, setText] = useState('');
  const [search] = useDebounce(normalizeText(text), SEARCH_DELAY_MS);
  const isTooLong = countCharacters(search) > searchMaxLength;
  const inputRef = useRef(null);

  function restartSearch() {
    setText('');
    inputRef.current.focus();
  }

  return (
    <Screen header={<Header title={t('search.title')} />}>
      <SearchField
        ref={inputRef}
        label={t('search.label')}
        value={text}
        onChangeText={setText}
        autoFocus
        style={styles.field}
      />
      {search && !isTooLong ? (
        <SearchResults clubId={route.params.clubId} search={search} onClear={restartSearch} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.hint}>
          <EmptyState
            isCompact
            illustration="book"
            title={t('search.hintTitle')}
            message={
              isTooLong
                ? t('common:validation.tooLong', { max: searchMaxLength })
                : t('search.hintMessage')
            }
          />
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  hint: { padding: spacing.gutter },
});
