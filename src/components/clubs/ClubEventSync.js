import { useEffect } from 'react';
import { refreshClubs } from '../../api/clubs';
import { refreshMeetups } from '../../api/meetups';
import { queryClient } from '../../api/queryClient';
import { subscribeToEvents } from '../../realtime/events';

const EVENT_HANDLERS = {
  'club.left': () => refreshClubs(queryClient),
  'meetup.cancelled': () => refreshMeetups(queryClient),
  'meetup.updated': () => refreshMeetups(queryClient),
  'notice.new'({ kind }) {
    if (kind === 'club_host') refreshClubs(queryClient);
    if (kind === 'meetup_seat_open') refreshMeetups(queryClient);
  },
};

/** Refetches the cached clubs and meetups that a socket event has outdated. */
export function ClubEventSync() {
  useEffect(() => subscribeToEvents(EVENT_HANDLERS), []);
  return null;
}
