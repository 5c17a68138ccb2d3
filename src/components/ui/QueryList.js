import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connection';
import { getItems } from '../../api/paging';
import { colors, spacing } from '../../theme';
import { useBottomInset } from './hooks/useBottomInset';
import { useRefreshControl } from './hooks/useRefreshControl';
import { Notice } from './Notice';
import { hasQueryData, QueryFallback } from './QueryView';

const getItemId = (item) => String(item.id);
// FlashList would otherwise keep a newly prepended item above the viewport.
const NO_POSITION_MAINTENANCE = { disabled: true };

function Separator() {
  return <View style={styles.separator} />;
}

function RetryNotice({ onRetry, style }) {
  const { t } = useTranslation();
  const action = { label: t('actions.retry'), onPress: onRetry };
  return (
    <Notice tone="warning" message={t('status.refreshFailed')} action={action} style={style} />
  );
}

/**
 * A FlashList of a paged or plain `query`, with its `skeleton`, `empty` element, error and offline
 * states, pull to refresh and paging. `items` replaces the query's items, for example with
 * section rows. `header` scrolls with the list and stays mounted in every state.
 */
export function QueryList({
  query,
  items,
  header,
  skeleton,
  empty,
  contentContainerStyle,
  ...props
}) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset() + spacing.gutter;
  const { refreshControl, refresh } = useRefreshControl(query);
  const [height, setHeight] = useState(0);
  const queryItems = useMemo(() => items ?? getItems(query.data), [items, query.data]);
  const hasData = hasQueryData(query);
  const canRetry = hasData && isOnline && !query.isFetching;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <FlashList
        data={hasData ? queryItems : []}
        keyExtractor={getItemId}
        ItemSeparatorComponent={Separator}
        ListHeaderComponent={
          <>
            {header && <View style={styles.header}>{header}</View>}
            {canRetry && query.isRefetchError && (
              <RetryNotice onRetry={refresh} style={styles.header} />
            )}
          </>
        }
        ListEmptyComponent={
          <View style={!header && { minHeight: height - paddingBottom - spacing.md }}>
            {hasData ? empty : <QueryFallback query={query} skeleton={skeleton} />}
          </View>
        }
        ListFooterComponent={
          <>
            {query.isFetchingNextPage && (
              <ActivityIndicator
                aria-label={t('status.loading')}
                size="large"
                color={colors.primary}
                style={styles.footer}
              />
            )}
            {canRetry && query.isFetchNextPageError && (
              <RetryNotice onRetry={query.fetchNextPage} style={styles.footer} />
            )}
          </>
        }
        refreshControl={refreshControl}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={StyleSheet.flatten([
          styles.content,
          { paddingBottom },
          contentContainerStyle,
        ])}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.lg },
  separator: { height: spacing.md },
});
