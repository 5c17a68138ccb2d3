import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { createTimeline, mergeRange } from '../realtime/timeline';
import { api } from './client';
import { queryClient } from './queryClient';

export const TIMELINES_KEY = ['messages', 'newest'];
export const OLDER_MESSAGES_KEY = ['messages', 'older'];
// Further behind than this, a chat starts from its newest page and the rest loads on scrolling.
const MAX_CATCH_UP_COUNT = 300;

export function getTimelineKey(channelId) {
  return [...TIMELINES_KEY, channelId];
}

/** @returns {Promise<import('./schema').MessageRange>} */
function fetchMessages(channelId, params, signal) {
  return api.get(`/chats/${channelId}/messages`, { params, signal });
}

/**
 * Fetches every message above the sequence `after` and resolves to the cached timeline with them
 * merged in. Without `after`, resolves to a new timeline of the newest page.
 */
export async function fetchTimeline(channelId, { after, signal }) {
  const results = [];
  let page = { hasMore: after !== undefined };
  while (page.hasMore) {
    page = await fetchMessages(channelId, { after: results.at(-1)?.sequence ?? after }, signal);
    results.push(...page.results);
    const timeline = queryClient.getQueryData(getTimelineKey(channelId));
    if (!timeline || (page.hasMore && page.lastSequence - results[0].sequence > MAX_CATCH_UP_COUNT))
      break;
    if (!page.hasMore) return mergeRange(timeline, { ...page, after, results });
  }
  return createTimeline(await fetchMessages(channelId, {}, signal));
}

/** A refetch reads the whole timeline again, for removals and fresh media URLs. */
export function useTimelineQuery(channelId) {
  const queryKey = getTimelineKey(channelId);
  return useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      fetchTimeline(channelId, { after: queryClient.getQueryData(queryKey)?.floor, signal }),
    staleTime: 0,
  });
}

/** Pages backwards from the timeline's `floor`. The pages last only while the chat is open. */
export function useOlderMessagesQuery(channelId, { floor, isEnabled }) {
  return useInfiniteQuery({
    queryKey: [...OLDER_MESSAGES_KEY, channelId, floor],
    queryFn: ({ pageParam, signal }) => fetchMessages(channelId, { before: pageParam }, signal),
    initialPageParam: floor + 1,
    getNextPageParam: ({ hasMore, results }) => (hasMore ? results[0]?.sequence : undefined),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: true,
    meta: { isPersisted: false },
  });
}

/** Applies `update(timeline)` to a cached timeline, whose media URLs stay as old as they were. */
export function updateTimeline(channelId, update) {
  const queryKey = getTimelineKey(channelId);
  const { data, dataUpdatedAt } = queryClient.getQueryState(queryKey) ?? {};
  if (data) queryClient.setQueryData(queryKey, update(data), { updatedAt: dataUpdatedAt });
}
