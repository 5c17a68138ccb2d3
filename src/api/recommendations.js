/** @import { RecommendationList } from './schema' */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from './client';

const RECOMMENDATIONS_QUERY_KEY = ['recommendations'];

/** Decisions run in order, so an undo cannot overtake its Pass. */
export const DECISION_OPTIONS = { mutationKey: ['decision'], scope: { id: 'decision' } };

/** @returns {import('@tanstack/react-query').UseQueryResult<RecommendationList>} */
export function useRecommendations() {
  return useQuery({
    queryKey: RECOMMENDATIONS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/recommendations', { signal }),
    meta: { isEssential: true },
  });
}

/** Refetches the list, unless that could overwrite a decision that is still being sent. */
export function refreshRecommendations(queryClient) {
  if (queryClient.isMutating({ mutationKey: DECISION_OPTIONS.mutationKey })) return;
  queryClient.refetchQueries({ queryKey: RECOMMENDATIONS_QUERY_KEY }, { cancelRefetch: false });
}

/** Merges `getChanges(list)` into the cached list, if there is one. */
function updateList(queryClient, getChanges) {
  queryClient.setQueryData(
    RECOMMENDATIONS_QUERY_KEY,
    (list) => list && { ...list, ...getChanges(list) },
  );
}

const isCardOf = (card, userId) => card.profile.member.id === userId;

function updateCard(queryClient, userId, changes) {
  updateList(queryClient, ({ results }) => ({
    results: results.map((card) => (isCardOf(card, userId) ? { ...card, ...changes } : card)),
  }));
}

/** Sets the cached action of the card of `userId`; returns a function that restores the old one. */
export function applyCardAction(queryClient, userId, action) {
  const cards = queryClient.getQueryData(RECOMMENDATIONS_QUERY_KEY)?.results;
  const card = cards?.find((candidate) => isCardOf(candidate, userId));
  if (!card) return () => {};
  queryClient.cancelQueries({ queryKey: RECOMMENDATIONS_QUERY_KEY });
  updateCard(queryClient, userId, { action });
  return () => updateCard(queryClient, userId, { action: card.action });
}

export function setRemainingLikeCount(queryClient, remainingLikeCount) {
  updateList(queryClient, () => ({ remainingLikeCount }));
}

export function removeMemberFromRecommendations(queryClient, userId) {
  updateList(queryClient, ({ results }) => ({
    results: results.filter((card) => !isCardOf(card, userId)),
  }));
}

function useCardMutation(mutationFn, action) {
  const queryClient = useQueryClient();
  return useMutation({
    ...DECISION_OPTIONS,
    mutationFn,
    onMutate: (userId) => applyCardAction(queryClient, userId, action),
    onError: (error, userId, restoreAction) => restoreAction(),
  });
}

/** `mutate(userId)` passes on a card. */
export function usePass() {
  return useCardMutation((userId) => api.post(`/recommendations/${userId}/pass`), 'pass');
}

/** `mutate(userId)` puts a passed card back. */
export function useUndoPass() {
  return useCardMutation((userId) => api.delete(`/recommendations/${userId}/pass`), 'none');
}

/** `mutate(userId)` records that a card is on top. A failure only leaves the member eligible. */
export function useMarkShown() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => api.post(`/recommendations/${userId}/shown`),
    onSuccess: (response, userId) => updateCard(queryClient, userId, { isShown: true }),
    meta: { hasOwnErrorUi: true },
  });
}
