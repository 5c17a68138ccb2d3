import { TZDate } from '@date-fns/tz';
import { UTCDate } from '@date-fns/utc';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

import { i18n } from '../i18n';

// Asia/Seoul has no daylight saving time, and a fixed offset needs no time zone data from Hermes.
const SEOUL_OFFSET = '+09:00';
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;
const LOCALES = { ko, en: enUS };

/** Returns `value` (Date, ISO string or timestamp) as a date whose fields are in Asia/Seoul. */
export function toSeoulDate(value = Date.now()) {
  return new TZDate(new Date(value).getTime(), SEOUL_OFFSET);
}

/**
 * Returns a date with the fields of `value` in Asia/Seoul but a shifted timestamp. List rows format
 * through it because every TZDate operation calls Intl, which Hermes implements in native code.
 */
function toWallClock(value) {
  return new UTCDate(new Date(value).getTime() + SEOUL_OFFSET_MS);
}

/** Formats `value` in Asia/Seoul and the app's language with a date-fns `pattern`. */
export function formatWithPattern(value, pattern) {
  return format(toWallClock(value), pattern, { locale: LOCALES[i18n.language] });
}

function formatNamedPattern(value, name) {
  return formatWithPattern(value, i18n.t(`time.patterns.${name}`));
}

function isInSameYear(first, second) {
  return toWallClock(first).getFullYear() === toWallClock(second).getFullYear();
}

/** Compares day numbers by arithmetic, since a chat calls it for every loaded message. */
export function isSameSeoulDay(first, second) {
  const getDayNumber = (value) =>
    Math.floor((new Date(value).getTime() + SEOUL_OFFSET_MS) / millisecondsInDay);
  return getDayNumber(first) === getDayNumber(second);
}

/** `오전 9:30` */
export function formatTime(value) {
  return formatNamedPattern(value, 'time');
}

/** `1월 16일 토요일`, with the year when it differs from that of `now`. */
export function formatDate(value, now = Date.now()) {
  return formatNamedPattern(value, isInSameYear(value, now) ? 'date' : 'dateWithYear');
}

/** `1월 16일 토요일 오전 9:30` */
export function formatDateTime(value, now = Date.now()) {
  return i18n.t('time.dateTime', { date: formatDate(value, now), time: formatTime(value) });
}

/** `2027년 1월` */
export function formatMonth(value) {
  return formatNamedPattern(value, 'month');
}

/** `방금`, `5분 전`, `2시간 전`, `어제`, then `1월 9일`. */
export function formatRelativeTime(value, now = Date.now()) {
  const minutes = differenceInMinutes(now, value);
  if (minutes < 1) return i18n.t('time.justNow');
  if (minutes < 60) return i18n.t('time.minutesAgo', { minutes });
  const dayCount = differenceInCalendarDays(toWallClock(now), toWallClock(value));
  if (dayCount === 0) return i18n.t('time.hoursAgo', { hours: Math.floor(minutes / 60) });
  if (dayCount === 1) return i18n.t('time.yesterday');
  return formatNamedPattern(value, isInSameYear(value, now) ? 'shortDate' : 'shortDateWithYear');
}

/** `0:48` */
export function formatDuration(seconds) {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
