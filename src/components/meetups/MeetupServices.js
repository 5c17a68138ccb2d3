import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiAdapters } from '../../api/client';
import { refreshClubs } from '../../api/clubs';
import { useMe } from '../../api/me';
import { refreshMeetups, useAttendingMeetups } from '../../api/meetups';
import { getItems } from '../../api/paging';
import { useAdapters } from '../../context/adapters';
import { navigate } from '../../navigation/navigationRef';
import { subscribeToEvent } from '../../realtime/events';
import { onSignOut } from '../../stores/session';
import { useReminderPermission } from './hooks/useReminderPermission';
import { listReminders } from './reminderSchedule';

const REFRESHERS_BY_EVENT = {
  'meetup.updated': refreshMeetups,
  'meetup.cancelled': refreshMeetups,
  'club.left': refreshClubs,
};
const REFRESHERS_BY_NOTICE_KIND = { meetup_seat_open: refreshMeetups, club_host: refreshClubs };

// Not an unmount effect: a suspended member signs out with this component already gone.
onSignOut(() => getApiAdapters().reminders.replaceAll([]));

function useClubEvents() {
  const queryClient = useQueryClient();
  useEffect(() => {
    const unsubscribers = [
      ...Object.entries(REFRESHERS_BY_EVENT).map(([type, refresh]) =>
        subscribeToEvent(type, () => refresh(queryClient)),
      ),
      subscribeToEvent('notice.new', ({ kind }) => REFRESHERS_BY_NOTICE_KIND[kind]?.(queryClient)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient]);
}

function useReminderSync() {
  const { reminders } = useAdapters();
  const { language } = useTranslation().i18n;
  const { isGranted } = useReminderPermission();
  const isSwitchedOn = useMe()?.notifyMeetups;
  const { data } = useAttendingMeetups();

  useEffect(() => {
    // Until both are known, the reminders that are already scheduled stay.
    if (!data || isGranted === undefined) return;
    reminders.replaceAll(isGranted && isSwitchedOn ? listReminders(getItems(data)) : []);
  }, [reminders, data, isGranted, isSwitchedOn, language]);

  useEffect(
    () => reminders.onPress((meetupId) => navigate('MeetupDetail', { meetupId })),
    [reminders],
  );
}

/** Applies club and meetup events, and keeps the phone's reminders equal to the attendance. */
export function MeetupServices() {
  useClubEvents();
  useReminderSync();
  return null;
}
