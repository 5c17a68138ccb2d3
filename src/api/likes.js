import { useMutation, useQueryClient } from '@tanstack/react-query';

import { emitEvent } from '../realtime/events';
import { api } from './client';
import { removePagedItems, updatePagedItems, usePagedQuery } from './paging';
import { setProfileRelation } from './profiles';
import {
  applyCardAction,
  DECISION_OPTIONS,
  removeMemberFromRecommendations,
  setRemainingLikeCount,
} from './recommendations';

export const LIKES_QUERY_KEY = ['likes'];

export const getLikesQueryKey = (direction) => [...LIKES_QUERY_KEY, direction];

/** `direction` is received or sent. */
export function useLikes(direction) {
  return usePagedQuery({
    queryKey: getLikesQueryKey(direction),
    url: `/likes/${direction}`,
    meta: { isEssential: true },
  });
}

/** `mutate()` marks every received Like as seen. A failure only leaves the tab's badge on. */
export function useMarkLikesSeen() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/likes/received/seen'),
    onSuccess: () =>
      updatePagedItems(queryClient, LIKES_QUERY_KEY, (like) => ({ ...like, isNew: false })),
    meta: { hasOwnErrorUi: true },
  });
}

/** `mutate(member)` sends a Like, then calls `onSent(member)` unless it made a match. */
export function useCreateLike({ onSent, onFailed }) {
  const queryClient = useQueryClient();
  return useMutation({
    ...DECISION_OPTIONS,
    mutationFn: (member) => api.post('/likes', { toId: member.id }),
    onMutate: (member) => applyCardAction(queryClient, member.id, 'like'),
    /** @param {import('./schema').LikeResult} result */
    onSuccess({ match, remainingLikeCount }, member) {
      setRemainingLikeCount(queryClient, remainingLikeCount);
      // The socket reports the match too, but it may be down.
      if (match) return emitEvent('match.created', match);
      setProfileRelation(queryClient, member.id, { relation: 'like_sent' });
      queryClient.invalidateQueries({ queryKey: getLikesQueryKey('sent') });
      onSent(member);
    },
    onError(error, member, restoreAction) {
      restoreAction();
      if (error.code === 'like_limit_reached') setRemainingLikeCount(queryClient, 0);
      if (error.code === 'not_found') removeMemberFromRecommendations(queryClient, member.id);
      onFailed(error);
    },
    meta: { hasOwnErrorUi: true },
  });
}

export function removeMemberFromLikes(queryClient, userId) {
  removePagedItems(queryClient, LIKES_QUERY_KEY, (like) => like.profile.member.id === userId);
}
