import { focusManager, onlineManager } from '@tanstack/react-query';

import {
  applyMessageToChat,
  applyReadMark,
  CHAT_LIST_KEY,
  CHATS_KEY,
  findListedChat,
} from '../api/chats';
import {
  fetchTimeline,
  getTimelineKey,
  OLDER_MESSAGES_KEY,
  TIMELINES_KEY,
  updateTimeline,
} from '../api/messages';
import { queryClient } from '../api/queryClient';
import { subscribeToEvents } from './events';
import { hasGap, insertMessage, trimTimeline } from './timeline';

export const RECONCILE_INTERVAL_MS = 60_000;

const syncingChannelIds = new Set();

/** Calls `applyEvent` now, and again after a fetch in flight, whose older response would undo it. */
function applyAroundFetch(queryKey, applyEvent) {
  applyEvent();
  if (!queryClient.isFetching({ queryKey })) return;
  queryClient
    .refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false })
    .then(applyEvent);
}

/** Unlike a plain invalidation, also restarts a first fetch, which may predate the change. */
async function restartQueries(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function findOpenTimelines(queryKey) {
  return queryClient.getQueryCache().findAll({ queryKey, type: 'active' });
}

/** Fetches what follows the cursor of a cached timeline, until no gap is left. */
async function syncTimeline(channelId) {
  const queryKey = getTimelineKey(channelId);
  const { cursor } = queryClient.getQueryData(queryKey);
  syncingChannelIds.add(channelId);
  try {
    const timeline = await fetchTimeline(channelId, { after: cursor });
    updateTimeline(channelId, () => timeline);
    if (hasGap(timeline) && timeline.cursor > cursor) await syncTimeline(channelId);
  } catch {
    // The query retries, and then shows the failure.
    queryClient.invalidateQueries({ queryKey });
  } finally {
    syncingChannelIds.delete(channelId);
  }
}

function addMessageToTimeline(message) {
  const { channelId } = message;
  const queryKey = getTimelineKey(channelId);
  updateTimeline(channelId, (timeline) => insertMessage(timeline, message));
  if (findOpenTimelines(queryKey).length === 0) {
    updateTimeline(channelId, trimTimeline);
    return;
  }
  const timeline = queryClient.getQueryData(queryKey);
  if (timeline && hasGap(timeline) && !syncingChannelIds.has(channelId)) syncTimeline(channelId);
}

function resyncChats() {
  restartQueries(CHATS_KEY);
  for (const { queryKey, state } of findOpenTimelines(TIMELINES_KEY)) {
    if (state.data) syncTimeline(queryKey.at(-1));
    else restartQueries(queryKey);
  }
}

/** An event that the server dropped leaves no gap to detect when it was the last of its chat. */
function reconcileChats() {
  if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
  queryClient.invalidateQueries({ queryKey: CHATS_KEY }, { cancelRefetch: false });
  for (const { queryKey, state } of findOpenTimelines(TIMELINES_KEY)) {
    const channelId = queryKey.at(-1);
    if (state.data && !syncingChannelIds.has(channelId)) syncTimeline(channelId);
  }
}

function reloadHistory({ channelId }) {
  restartQueries(CHATS_KEY);
  queryClient.removeQueries({ queryKey: getTimelineKey(channelId), type: 'inactive' });
  restartQueries(getTimelineKey(channelId));
  restartQueries([...OLDER_MESSAGES_KEY, channelId]);
}

/** The list's `laterUnreadCount` covers a chat that is not in a loaded page. */
function refetchListIfUnlisted(channelId) {
  if (findListedChat(queryClient, channelId)) return;
  queryClient.invalidateQueries({ queryKey: CHAT_LIST_KEY }, { cancelRefetch: false });
}

/** Keeps the cached chats of `userId` in step with the socket; returns the function that stops it. */
export function startChatSync(userId) {
  function receiveMessage(message) {
    const { channelId, senderId } = message;
    applyAroundFetch(getTimelineKey(channelId), () => addMessageToTimeline(message));
    applyAroundFetch(CHATS_KEY, () =>
      applyMessageToChat(queryClient, message, { isOwn: senderId === userId }),
    );
    refetchListIfUnlisted(channelId);
  }

  function receiveReadMark(mark) {
    applyAroundFetch(CHATS_KEY, () =>
      applyReadMark(queryClient, mark, { isOwn: mark.userId === userId }),
    );
    refetchListIfUnlisted(mark.channelId);
  }

  const unsubscribe = subscribeToEvents({
    ready: resyncChats,
    'message.new': receiveMessage,
    'message.ack': receiveMessage,
    'chat.read': receiveReadMark,
    'chat.changed': () => restartQueries(CHATS_KEY),
    'history.changed': reloadHistory,
  });
  const reconcileTimer = setInterval(reconcileChats, RECONCILE_INTERVAL_MS);
  return () => {
    clearInterval(reconcileTimer);
    unsubscribe();
  };
}
