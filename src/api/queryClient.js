import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../components/ui/toast';
import { onSignOut } from '../stores/session';
import { ME_QUERY_KEY } from './me';

const STALE_TIME_MS = 30_000;
export const CACHE_MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;

const fetchTimes = new WeakMap();

/** Returns when `query` last finished a fetch, or 0. Local edits also move `dataUpdatedAt`. */
export function getFetchTime(query) {
  return fetchTimes.get(query) ?? 0;
}

function shouldRetry(failureCount, error) {
  return failureCount < 1 && (error.code === 'no_connection' || error.status >= 500);
}

/** These refusals mean that the account has moved to an earlier stage than the cached `me`. */
function refetchMeIfOutdated(error) {
  if (['profile_not_active', 'consent_required'].includes(error.code)) {
    queryClient.invalidateQueries({ queryKey: ME_QUERY_KEY }, { cancelRefetch: false });
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      gcTime: CACHE_MAX_AGE_MS,
      retry: shouldRetry,
      refetchOnReconnect: 'always',
    },
    // An offline write fails at once instead of waiting unseen for a connection.
    mutations: { networkMode: 'always' },
  },
  queryCache: new QueryCache({
    onError: refetchMeIfOutdated,
    onSettled(data, error, query) {
      fetchTimes.set(query, Date.now());
    },
  }),
  mutationCache: new MutationCache({
    onError(error, ...[, , mutation]) {
      refetchMeIfOutdated(error);
      if (!mutation.meta?.hasOwnErrorUi) showErrorToast(error);
    },
  }),
});

onSignOut(() => queryClient.clear());
