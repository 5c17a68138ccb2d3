import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api } from './client';
import { getItems, removePagedItems, updatePagedItems, usePagedQuery } from './paging';
import { useScreenQuery } from './screenQuery';

/** @import { Meetup } from './schema' */

const MEETUPS_KEY = ['meetups'];
const LISTS_KEY = [...MEETUPS_KEY, 'list'];
const DETAIL_KEY = [...MEETUPS_KEY, 'detail'];
const ATTENDEES_KEY = [...MEETUPS_KEY, 'attendees'];

/** Reads a page of `period`. The last upcoming page continues into the past ones. */
async function fetchSchedulePage(clubId, { period, cursor }, signal) {
  const page = await api.get(`/clubs/${clubId}/meetups`, { params: { period, cursor }, signal });
  if (page.nextCursor || period === 'past') {
    return {
      results: page.results,
      nextCursor: page.nextCursor && { period, cursor: page.nextCursor },
    };
  }
  const pastPage = await fetchSchedulePage(clubId, { period: 'past' }, signal);
  return { ...pastPage, results: [...page.results, ...pastPage.results] };
}

/** A club's upcoming meetups, soonest first, then its past ones, latest first. */
export function useClubMeetups(clubId) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'club', clubId],
    queryFn: ({ pageParam, signal }) => fetchSchedulePage(clubId, pageParam, signal),
    initialPageParam: { period: 'upcoming' },
    refetchOnMount: 'always',
  });
}

/** The scheduled meetups that the member attends, soonest first. */
export function useAttendingMeetups() {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'attending'],
    url: '/me/meetups',
    meta: { isEssential: true },
  });
}

/**
 * Starts from the copy in a cached list, so that a meetup opens at once and offline.
 * @returns {import('@tanstack/react-query').UseQueryResult<Meetup>}
 */
export function useMeetup(meetupId) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    queryKey: [...DETAIL_KEY, meetupId],
    queryFn: ({ signal }) => api.get(`/meetups/${meetupId}`, { signal }),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: LISTS_KEY })
        .flatMap(([, data]) => getItems(data))
        .find(({ id }) => id === meetupId),
    refetchOnMount: 'always',
  });
}

export function useMeetupAttendees(meetupId) {
  return usePagedQuery({
    queryKey: [...ATTENDEES_KEY, meetupId],
    url: `/meetups/${meetupId}/attendees`,
    refetchOnMount: 'always',
  });
}

export function refreshMeetups(queryClient) {
  return queryClient.invalidateQueries({ queryKey: MEETUPS_KEY });
}

function updateCachedMeetups(queryClient, updateMeetup) {
  updatePagedItems(queryClient, LISTS_KEY, updateMeetup);
  queryClient.setQueriesData({ queryKey: DETAIL_KEY }, (meetup) => meetup && updateMeetup(meetup));
}

/** A refusal also refetches, since it means that the cached meetup is out of date. */
function useMeetupMutation(mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess(saved) {
      queryClient.setQueryData([...DETAIL_KEY, saved.id], saved);
      updateCachedMeetups(queryClient, (meetup) => (meetup.id === saved.id ? saved : meetup));
    },
    onSettled() {
      refreshMeetups(queryClient);
    },
  });
}

/** `mutate({id, ...fields})` creates the meetup, or with `isNew` false edits it. */
export function useSaveMeetup({ clubId, isNew }) {
  return useMeetupMutation(
    ({ id, ...fields }) =>
      isNew
        ? api.post(`/clubs/${clubId}/meetups`, { id, ...fields })
        : api.patch(`/meetups/${id}`, fields),
    { hasOwnErrorUi: true },
  );
}

export function useCancelMeetup() {
  return useMeetupMutation((meetupId) => api.post(`/meetups/${meetupId}/cancel`));
}

export function useSetAttendance() {
  return useMeetupMutation(({ meetupId, isAttending }) => {
    const url = `/meetups/${meetupId}/attend`;
    return isAttending ? api.post(url) : api.delete(url);
  });
}

export function useSetSeatRequest() {
  return useMeetupMutation(({ meetupId, hasSeatRequest }) => {
    const url = `/meetups/${meetupId}/seat-request`;
    return hasSeatRequest ? api.post(url) : api.delete(url);
  });
}

/** Hides a blocked member at once. */
export function removeMemberFromMeetups(queryClient, userId) {
  const isBlocked = ({ member }) => member.id === userId;
  removePagedItems(queryClient, ATTENDEES_KEY, isBlocked);
  updateCachedMeetups(queryClient, (meetup) => ({
    ...meetup,
    attendeePreviews: meetup.attendeePreviews.filter((row) => !isBlocked(row)),
  }));
}
