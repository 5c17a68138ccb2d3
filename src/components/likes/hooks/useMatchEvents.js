import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getLikesQueryKey, LIKES_QUERY_KEY, removeMemberFromLikes } from '../../../api/likes';
import { MATCHES_QUERY_KEY, removeMemberFromMatches } from '../../../api/matches';
import { getProfileQueryKey, setProfileRelation } from '../../../api/profiles';
import { subscribeToEvent } from '../../../realtime/events';

const CACHE_UPDATES = {
  // The socket has connected; events from before that are lost.
  ready(queryClient) {
    queryClient.invalidateQueries({ queryKey: LIKES_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: MATCHES_QUERY_KEY });
  },
  'like.received'(queryClient, { userId }) {
    queryClient.invalidateQueries({ queryKey: getLikesQueryKey('received') });
    queryClient.invalidateQueries({ queryKey: getProfileQueryKey(userId) });
  },
  'match.created'(queryClient, { profile: { member }, channelId }) {
    removeMemberFromLikes(queryClient, member.id);
    setProfileRelation(queryClient, member.id, { relation: 'matched', channelId });
    queryClient.invalidateQueries({ queryKey: MATCHES_QUERY_KEY });
  },
  'match.ended'(queryClient, { userId }) {
    removeMemberFromMatches(queryClient, userId);
    setProfileRelation(queryClient, userId, { relation: 'ended' });
  },
};

/** Keeps the cached Likes, matches and profiles current. */
export function useMatchEvents() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const unsubscribers = Object.entries(CACHE_UPDATES).map(([type, updateCache]) =>
      subscribeToEvent(type, (payload) => updateCache(queryClient, payload)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);
}
