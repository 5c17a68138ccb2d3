import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getApiAdapters } from '../../api/client';
import { useMe } from '../../api/me';
import { useAttendingMeetups } from '../../api/meetups';
import { getItems } from '../../api/paging';
import { useAdapters } from '../../context/adapters';
import { navigate } from '../../navigation/navigationRef';
import { onSignOut } from '../../stores/session';
import { useReminderPermission } from './hooks/useReminderPermission';
import { listReminders } from './reminderSchedule';

// Not an unmount effect: a suspended member signs out with this component already gone.
onSignOut(() => getApiAdapters().reminders.replaceAll([]));

/** Keeps the phone's reminders equal to the member's attendance, and opens a tapped one. */
export function MeetupReminders() {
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

  return null;
}
