import { useTranslation } from 'react-i18next';

import { useMe, useUpdateMe } from '../../api/me';
import { useAdapters } from '../../context/adapters';
import { Notice } from '../ui';
import { useReminderPermission } from './hooks/useReminderPermission';
import { listReminders } from './reminderSchedule';

/** Says that the member will be reminded of `meetup`, or offers to turn reminders on. */
export function ReminderNotice({ meetup }) {
  const { t } = useTranslation('meetups');
  const { openSettings } = useAdapters();
  const { notifyMeetups } = useMe();
  const updateMe = useUpdateMe();
  const { isGranted, requestPermission } = useReminderPermission();
  const reminderCount = listReminders([meetup]).length;
  if (reminderCount === 0 || isGranted === undefined) return null;

  async function enableReminders() {
    if (!notifyMeetups) updateMe.mutate({ notifyMeetups: true });
    if (!(await requestPermission())) openSettings();
  }

  if (isGranted && notifyMeetups) {
    const message = t(reminderCount > 1 ? 'reminder.scheduledTwice' : 'reminder.scheduledOnce');
    return <Notice tone="success" icon="alarm-outline" message={message} />;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      message={t('reminder.off')}
      action={{ label: t('reminder.enable'), onPress: enableReminders }}
    />
  );
}
