import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

import { onSignOut } from '../stores/session';
import { KEPT_PAGE_COUNT, takePages } from './pageTrimming';
import { CACHE_MAX_AGE_MS } from './queryClient';

/** Increment it when the shape of cached data changes. */
const CACHE_VERSION = 1;
// Android reads at most 2 MB per AsyncStorage value.
export const MAX_CACHE_BYTES = 1_500_000;

const encoder = new TextEncoder();
// Unchanged data keeps its identity, so a write measures only what has changed.
const byteCountsByData = new WeakMap();

const countBytes = (value) => encoder.encode(JSON.stringify(value)).length;

function countDataBytes(data) {
  if (Object(data) !== data) return countBytes(data);
  if (!byteCountsByData.has(data)) byteCountsByData.set(data, countBytes(data));
  return byteCountsByData.get(data);
}

function toStoredQuery(query, pageCount) {
  const { data } = query.state;
  // A restored query refetches on first use, and keeps its data after a failed refetch.
  const state = {
    ...query.state,
    data: data?.pages ? takePages(data, pageCount) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
    isInvalidated: true,
  };
  return { ...query, state };
}

/** Returns the bytes that the page `pageIndex` adds. Unpaged data counts as one page. */
function countPageBytes(query, pageIndex) {
  const { data, ...state } = query.state;
  const pageParam = data?.pageParams?.[pageIndex];
  const overhead = pageIndex === 0 ? { ...query, state, pageParam } : { pageParam };
  return countBytes(overhead) + countDataBytes(data?.pages ? data.pages[pageIndex] : data);
}

const isEssential = (query) => Boolean(query.meta?.isEssential);

function compareByPriority(first, second) {
  return (
    isEssential(second) - isEssential(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

/**
 * Serializes what fits in `MAX_CACHE_BYTES`: the first page of each query of `client`, essential
 * and then newest first, before any second page.
 */
export function serializeCache(client) {
  const candidates = [...client.clientState.queries].sort(compareByPriority);
  const pageCounts = new Map();
  let remainingBytes = MAX_CACHE_BYTES;
  for (let pageIndex = 0; pageIndex < KEPT_PAGE_COUNT; pageIndex += 1) {
    for (const query of candidates) {
      const hasPage = pageIndex < (query.state.data?.pages?.length ?? 1);
      if (!hasPage || (pageCounts.get(query) ?? 0) < pageIndex) continue;
      const byteCount = countPageBytes(query, pageIndex);
      if (byteCount > remainingBytes) continue;
      remainingBytes -= byteCount;
      pageCounts.set(query, pageIndex + 1);
    }
  }
  const queries = [...pageCounts].map(([query, pageCount]) => toStoredQuery(query, pageCount));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function shouldDehydrateQuery(query) {
  const { data, dataUpdatedAt, error } = query.state;
  // `maxAge` applies to the time of the last write, which every use of the app renews.
  const isExpired = !isEssential(query) && Date.now() - dataUpdatedAt > CACHE_MAX_AGE_MS;
  return (
    data !== undefined && error?.status !== 404 && query.meta?.isPersisted !== false && !isExpired
  );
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
    dehydrateOptions: { shouldDehydrateMutation: () => false, shouldDehydrateQuery },
    hydrateOptions: { defaultOptions: { queries: { gcTime: CACHE_MAX_AGE_MS } } },
  };
}
