import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';

import { toSeoulDate } from '../../utils/dates';

const INTERVALS = {
  week: (date, count) => addWeeks(date, count),
  twoWeeks: (date, count) => addWeeks(date, count * 2),
  month: (date, count) => addMonths(date, count),
};

export const INTERVAL_NAMES = Object.keys(INTERVALS);

export function hasStarted(meetup, now = Date.now()) {
  return new Date(meetup.startsAt) <= now;
}

/** Returns open, full, past or cancelled. A cached meetup may have started since it was read. */
export function getMeetupState(meetup, now = Date.now()) {
  return meetup.state !== 'cancelled' && hasStarted(meetup, now) ? 'past' : meetup.state;
}

export function isScheduled(meetup, now = Date.now()) {
  return ['open', 'full'].includes(getMeetupState(meetup, now));
}

export function countDaysUntil(startsAt, now = Date.now()) {
  return differenceInCalendarDays(toSeoulDate(startsAt), toSeoulDate(now));
}

/** Returns the Date at `hours` o'clock in Seoul, `dayCount` days after the day of `value`. */
export function getSeoulHour(value, { dayCount, hours }) {
  const day = addDays(toSeoulDate(value), dayCount);
  return new Date(set(day, { hours, minutes: 0, seconds: 0, milliseconds: 0 }).getTime());
}

/** Returns the ISO time of the first repetition of `startsAt` by `intervalName` after `now`. */
export function getNextStart(startsAt, intervalName, now = Date.now()) {
  for (let count = 1; ; count += 1) {
    const time = INTERVALS[intervalName](toSeoulDate(startsAt), count).getTime();
    if (time > now) return new Date(time).toISOString();
  }
}
