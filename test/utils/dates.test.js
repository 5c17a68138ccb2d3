import { setPreferences } from '../../src/stores/preferences';
import { formatDateTime, formatDuration, formatRelativeTime } from '../../src/utils/dates';

const NOW = '2027-01-11T14:00:00+09:00';

test.each([
  ['ko', '2027-01-16T00:30:00Z', '1월 16일 토요일 오전 9:30'],
  ['ko', '2027-01-15T15:30:00Z', '1월 16일 토요일 오전 12:30'],
  ['ko', '2027-12-31T15:00:00Z', '2028년 1월 1일 토요일 오전 12:00'],
  ['en', '2027-01-16T00:30:00Z', 'Sat, Jan 16, 9:30 AM'],
])('in %s, %s reads %s', (language, value, expected) => {
  setPreferences({ language });
  expect(formatDateTime(value, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11T14:02:00+09:00', '방금'],
  ['2027-01-11T13:55:00+09:00', '5분 전'],
  ['2027-01-11T12:00:00+09:00', '2시간 전'],
  ['2027-01-11T00:10:00+09:00', '13시간 전'],
  ['2027-01-10T23:50:00+09:00', '어제'],
  ['2027-01-09T10:00:00+09:00', '1월 9일'],
  ['2026-12-25T10:00:00+09:00', '2026년 12월 25일'],
])('the relative time of %s is %s', (value, expected) => {
  setPreferences({ language: 'ko' });
  expect(formatRelativeTime(value, NOW)).toBe(expected);
});

test.each([
  [8.9, '0:08'],
  [120, '2:00'],
])('%d seconds read %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
