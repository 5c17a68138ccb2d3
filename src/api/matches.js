import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { removePagedItems, usePagedQuery } from './paging';

export const MATCHES_QUERY_KEY = ['matches'];

export function useMatches() {
  return usePagedQuery({
    queryKey: MATCHES_QUERY_KEY,
    url: '/matches',
    staleTime: 0,
    meta: { isEssential: true },
  });
}

/** `mutate(matchId)` leaves the match chat, which ends the match. `options` go to `useMutation`. */
export function useEndMatch(options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    async mutationFn(matchId) {
      await api.delete(`/matches/${matchId}`);
      removePagedItems(queryClient, MATCHES_QUERY_KEY, (match) => match.id === matchId);
    },
  });
}

export function removeMemberFromMatches(queryClient, userId) {
  removePagedItems(queryClient, MATCHES_QUERY_KEY, (match) => match.profile.member.id === userId);
}
