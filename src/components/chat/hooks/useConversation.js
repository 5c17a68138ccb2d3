import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { updateTimeline, useOlderMessagesQuery, useTimelineQuery } from '../../../api/messages';
import { outboxStore } from '../../../realtime/outbox';
import { trimTimeline } from '../../../realtime/timeline';
import { useSession } from '../../../stores/session';
import { buildMessageRows } from '../messages/buildMessageRows';

/** Joins the older pages, the live timeline and the outbox of `chat` into list rows. */
export function useConversation({ id, kind, partnerReadSequence }) {
  const userId = useSession((session) => session.userId);
  const query = useTimelineQuery(id);
  const floor = query.data?.floor ?? 0;
  const [requestedFloor, setRequestedFloor] = useState(null);
  const olderQuery = useOlderMessagesQuery(id, { floor, isEnabled: requestedFloor === floor });
  const queuedMessages = useStore(
    outboxStore,
    useShallow(({ messages }) => messages.filter(({ channelId }) => channelId === id)),
  );

  useEffect(() => () => updateTimeline(id, trimTimeline), [id]);

  const rows = useMemo(() => {
    const olderPages = [...(olderQuery.data?.pages ?? [])].reverse();
    const storedMessages = [
      ...olderPages.flatMap(({ results }) => results),
      ...(query.data?.messages ?? []),
    ];
    return buildMessageRows({ storedMessages, queuedMessages, userId, kind, partnerReadSequence });
  }, [olderQuery.data, query.data, queuedMessages, userId, kind, partnerReadSequence]);

  const hasOlder = olderQuery.data ? olderQuery.hasNextPage : floor > 0;

  function loadOlder() {
    if (!hasOlder || olderQuery.isFetching) return;
    if (requestedFloor === floor) olderQuery.fetchNextPage();
    else setRequestedFloor(floor);
  }

  const history = {
    hasOlder,
    loadOlder,
    isLoadingOlder: olderQuery.isFetching,
    isStale: query.isError && !query.isFetching,
    reload: query.refetch,
  };
  return { query, rows, history };
}
