import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

/** Returns whether `query` has data to show. A 404 withdraws cached data. */
export function hasQueryData(query) {
  return query.data !== undefined && query.error?.status !== 404;
}

/** The loading, error or offline state of a `query` without data. */
export function QueryFallback({ query, skeleton = <SkeletonList /> }) {
  const hasFailed = query.isPaused || (query.isError && !query.isFetching);
  return hasFailed ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}

/**
 * Renders `children(data)`, or the query's fallback. Inside a scrolling `Screen`, which has its
 * own gutters, pass `isInline`.
 */
export function QueryView({ query, skeleton, isInline = false, children }) {
  if (hasQueryData(query)) return children(query.data);
  const fallback = <QueryFallback query={query} skeleton={skeleton} />;
  return isInline ? (
    fallback
  ) : (
    <ScrollView contentContainerStyle={styles.content}>{fallback}</ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
