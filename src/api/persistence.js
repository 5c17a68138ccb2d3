import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { onSignOut } from '../stores/session';
import { CACHE_MAX_AGE_MS } from './queryClient';

/** Increment it when the shape of cached data changes. */
const CACHE_VERSION = 1;
const MAX_PAGE_COUNT = 3;
// Android reads at most 2 MB per AsyncStorage value, and a Hangul syllable takes 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;

function toStoredQuery(query) {
  const { data } = query.state;
  const storedData = data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  // A restored query refetches on first use, and keeps its data after a failed refetch.
  const state = {
    ...query.state,
    data: storedData,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

function compareByPriority(first, second) {
  const getPriority = (query) => Number(Boolean(query.meta?.isEssential));
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/** Serializes the essential and the newest queries of `client` that fit in `MAX_CACHE_LENGTH`. */
export function serializeCache(client) {
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries.map(toStoredQuery).sort(compareByPriority)) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'doran.queryCache',
  serialize: serializeCache,
});

export function deletePersistedCache() {
  return persister.removeClient();
}

onSignOut(deletePersistedCache);

/** A cache that another account or another `CACHE_VERSION` wrote is discarded on restore. */
export function getPersistOptions(userId) {
  return {
    persister,
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ state, meta }) =>
        state.data !== undefined && state.error?.status !== 404 && meta?.isPersisted !== false,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } } },
  };
}
