import { useEffect } from 'react';

import { getLikesQueryKey, LIKES_QUERY_KEY, removeMemberFromLikes } from '../../../api/likes';
import { MATCHES_QUERY_KEY, removeMemberFromMatches } from '../../../api/matches';
import { getProfileQueryKey, setProfileRelation } from '../../../api/profiles';
import { queryClient } from '../../../api/queryClient';
import { subscribeToEvents } from '../../../realtime/events';

const EVENT_HANDLERS = {
  // The socket has connected; events from before that are lost.
  ready() {
    queryClient.invalidateQueries({ queryKey: LIKES_QUERY_KEY });
    queryClient.invalidateQueries({ queryKey: MATCHES_QUERY_KEY });
  },
  'like.received'({ userId }) {
    queryClient.invalidateQueries({ queryKey: getLikesQueryKey('received') });
    queryClient.invalidateQueries({ queryKey: getProfileQueryKey(userId) });
  },
  'match.created'({ profile: { member }, channelId }) {
    removeMemberFromLikes(queryClient, member.id);
    setProfileRelation(queryClient, member.id, { relation: 'matched', channelId });
    queryClient.invalidateQueries({ queryKey: MATCHES_QUERY_KEY });
  },
  'match.ended'({ userId }) {
    removeMemberFromMatches(queryClient, userId);
    setProfileRelation(queryClient, userId, { relation: 'ended' });
  },
};

/** Keeps the cached Likes, matches and profiles current. */
export function useMatchEvents() {
  useEffect(() => subscribeToEvents(EVENT_HANDLERS), []);
}
