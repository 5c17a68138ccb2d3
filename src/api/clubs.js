import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { refreshMeetups } from './meetups';
import { removePagedItems, usePagedQuery } from './paging';
import { useScreenQuery } from './screenQuery';

/** @import { Club, ClubSummary } from './schema' */

const CLUBS_KEY = ['clubs'];
const SEARCH_KEY = [...CLUBS_KEY, 'search'];
const JOINED_KEY = [...CLUBS_KEY, 'joined'];
const DETAIL_KEY = [...CLUBS_KEY, 'detail'];
const MEMBERS_KEY = [...CLUBS_KEY, 'members'];
const OWN_ERROR_UI = { hasOwnErrorUi: true };

/** `params` is `{radiusKm, category, search}`. Results depend on `origin`, the member's position. */
export function useClubSearch({ origin, params, enabled }) {
  return usePagedQuery({
    queryKey: [...SEARCH_KEY, origin, params],
    url: '/clubs',
    params,
    enabled,
    meta: { isPersisted: !params.search, isEssential: !params.category },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ClubSummary[]>} */
export function useJoinedClubs() {
  return useScreenQuery({
    queryKey: JOINED_KEY,
    queryFn: ({ signal }) => api.get('/me/clubs', { signal }),
    meta: { isEssential: true },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Club>} */
export function useClub(clubId) {
  return useScreenQuery({
    queryKey: [...DETAIL_KEY, clubId],
    queryFn: ({ signal }) => api.get(`/clubs/${clubId}`, { signal }),
  });
}

/** `listName` is members, or for the host roster or removals. */
export function useClubMembers(clubId, listName) {
  return usePagedQuery({
    queryKey: [...MEMBERS_KEY, clubId, listName],
    url: `/clubs/${clubId}/${listName}`,
    refetchOnMount: 'always',
  });
}

/** Refetches all that depends on membership and roles. */
export function refreshClubs(queryClient) {
  refreshMeetups(queryClient);
  return queryClient.invalidateQueries({ queryKey: CLUBS_KEY });
}

/** A refusal also refetches, since it means that the cached club is out of date. */
function useClubMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess(club) {
      if (club?.id) queryClient.setQueryData([...DETAIL_KEY, club.id], club);
    },
    onSettled() {
      refreshClubs(queryClient);
    },
  });
}

/** `mutate({id, ...fields})` creates the club, or with `isNew` false edits it. */
export function useSaveClub({ isNew }) {
  return useClubMutation(
    ({ id, ...fields }) =>
      isNew ? api.post('/clubs', { id, ...fields }) : api.patch(`/clubs/${id}`, fields),
    OWN_ERROR_UI,
  );
}

export function useJoinClub(clubId) {
  return useClubMutation(() => api.post(`/clubs/${clubId}/join`), OWN_ERROR_UI);
}

/** `mutate(action)` ends the member's own membership; `action` is leave or close. */
export function useExitClub(clubId) {
  const queryClient = useQueryClient();
  return useClubMutation(async (action) => {
    await api.post(`/clubs/${clubId}/${action}`);
    queryClient.setQueryData(JOINED_KEY, (clubs) => clubs?.filter(({ id }) => id !== clubId));
  });
}

export function useTransferHost(clubId) {
  return useClubMutation((userId) => api.post(`/clubs/${clubId}/host`, { userId }));
}

export function useRemoveClubMember(clubId) {
  return useClubMutation((userId) => api.delete(`/clubs/${clubId}/members/${userId}`));
}

export function useAllowRejoin(clubId) {
  return useClubMutation((userId) => api.delete(`/clubs/${clubId}/removals/${userId}`));
}

/** Hides a blocked member at once. The next search drops the clubs that they host. */
export function removeMemberFromClubs(queryClient, userId) {
  const isBlocked = ({ member }) => member.id === userId;
  removePagedItems(queryClient, MEMBERS_KEY, isBlocked);
  queryClient.setQueriesData(
    { queryKey: DETAIL_KEY },
    (club) =>
      club && { ...club, memberPreviews: club.memberPreviews.filter((row) => !isBlocked(row)) },
  );
  queryClient.invalidateQueries({ queryKey: SEARCH_KEY });
}
