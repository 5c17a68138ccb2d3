import { formatCost } from '../../../src/components/meetups/labels';
import { listReminders } from '../../../src/components/meetups/reminderSchedule';
import {
  countDaysUntil,
  getMeetupState,
  getNextStart,
} from '../../../src/components/meetups/schedule';
import { setPreferences } from '../../../src/stores/preferences';
import { buildMeetup } from '../../support/clubBuilders';

const parseSeoulTime = (text) => new Date(`${text}+09:00`);
const NOW = parseSeoulTime('2027-01-11T13:00').getTime();
const STARTS_AT = '2027-01-16T00:30:00+09:00';

test.each([
  ['week', STARTS_AT, '2027-01-23T00:30'],
  ['twoWeeks', STARTS_AT, '2027-01-30T00:30'],
  ['month', '2027-03-01T00:30:00+09:00', '2027-04-01T00:30'],
  ['month', '2027-01-31T09:30:00+09:00', '2027-02-28T09:30'],
  ['week', '2026-12-05T09:30:00+09:00', '2027-01-16T09:30'],
])('the next start a %s after %s is %s in Seoul', (intervalName, startsAt, expected) => {
  expect(getNextStart(startsAt, intervalName, NOW)).toBe(parseSeoulTime(expected).toISOString());
});

test('days are counted on the Seoul calendar', () => {
  expect(countDaysUntil('2027-01-12T00:30:00+09:00', NOW)).toBe(1);
});

test.each([
  ['full', 'past'],
  ['cancelled', 'cancelled'],
])('a cached %s meetup is %s from its start', (state, expected) => {
  expect(getMeetupState({ state, startsAt: STARTS_AT }, Date.parse(STARTS_AT))).toBe(expected);
});

test.each([
  [0, '무료'],
  [5000, '5,000원'],
])('a cost of %d reads %s', (costKrw, expected) => {
  setPreferences({ language: 'ko' });

  expect(formatCost(costKrw)).toBe(expected);
});

describe('listReminders', () => {
  const meetup = buildMeetup({ startsAt: STARTS_AT, isAttending: true });
  const listDates = (now) => listReminders([meetup], now).map(({ date }) => date);

  test('reminds at 19:00 Seoul time the day before, and an hour ahead', () => {
    expect(listDates(NOW)).toEqual(['2027-01-15T19:00', '2027-01-15T23:30'].map(parseSeoulTime));
  });

  test('omits a reminder whose time has passed', () => {
    expect(listDates(parseSeoulTime('2027-01-15T20:00').getTime())).toHaveLength(1);
  });

  test.each([{ state: 'cancelled' }, { isAttending: false }])(
    'omits a meetup with %o',
    (changes) => {
      expect(listReminders([{ ...meetup, ...changes }], NOW)).toEqual([]);
    },
  );
});
