import { subHours } from 'date-fns/subHours';

import { i18n } from '../../i18n';
import { formatTime } from '../../utils/dates';
import { joinLabels } from '../../utils/labels';
import { getSeoulHour, isScheduled } from './schedule';

const REMINDER_TIMES = {
  dayBefore: (startsAt) => getSeoulHour(startsAt, { dayCount: -1, hours: 19 }),
  hourBefore: (startsAt) => subHours(startsAt, 1),
};

// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

/** Returns the reminders still to come for those of `meetups` (soonest first) being attended. */
export function listReminders(meetups, now = Date.now()) {
  return meetups
    .filter((meetup) => meetup.isAttending && isScheduled(meetup, now))
    .flatMap(({ id, title, startsAt, placeName }) =>
      Object.entries(REMINDER_TIMES).map(([name, getDate]) => ({
        id: `${id}:${name}`,
        meetupId: id,
        title: i18n.t(`meetups:reminder.${name}`, { title }),
        body: joinLabels([formatTime(startsAt), placeName]),
        date: getDate(startsAt),
      })),
    )
    .filter(({ date }) => date > now)
    .slice(0, MAX_REMINDER_COUNT);
}
