import dayjs from 'dayjs';

import { formatCount } from './formatText';

/** An ISO 8601 string, epoch milliseconds or a `Date`. */
export type TimeInput = string | number | Date;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  dateTime: {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
  narrowWeekday: { weekday: 'narrow' },
  shortWeekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const formatters = new Map<string, Intl.DateTimeFormat>();

function applyFormat(
  formatName: keyof typeof FORMAT_OPTIONS,
  time: TimeInput,
  timeZone?: string,
): string {
  const key = `${formatName} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, {
      ...FORMAT_OPTIONS[formatName],
      timeZone,
    });
  formatters.set(key, formatter);
  return formatter.format(new Date(time));
}

function countCalendarDaysSince(time: TimeInput, now: TimeInput): number {
  return dayjs(now).startOf('day').diff(dayjs(time).startOf('day'), 'day');
}

/** "9:41". `timeZone` is an IANA name, and defaults to the phone's zone. */
export function formatTime(time: TimeInput, timeZone?: string): string {
  return applyFormat('time', time, timeZone);
}

/** "3 Sep 2026". */
export function formatDate(time: TimeInput, timeZone?: string): string {
  return applyFormat('date', time, timeZone);
}

/** "3 Sep". */
export function formatDayAndMonth(time: TimeInput): string {
  return applyFormat('dayAndMonth', time);
}

/** "3 Sep, 9:41". */
export function formatDateTime(time: TimeInput, timeZone?: string): string {
  return applyFormat('dateTime', time, timeZone);
}

/** The time alone on the day of `now`, and with its date on any other day. */
export function formatTimestamp(
  time: TimeInput,
  now: TimeInput = Date.now(),
): string {
  return countCalendarDaysSince(time, now) === 0
    ? formatTime(time)
    : formatDateTime(time);
}

/** "Today", "Yesterday" or the date. */
export function formatDayHeading(
  time: TimeInput,
  now: TimeInput = Date.now(),
): string {
  const dayCount = countCalendarDaysSince(time, now);
  if (dayCount <= 0) {
    return 'Today';
  }
  return dayCount === 1 ? 'Yesterday' : formatDate(time);
}

/** Formats a wall-clock "HH:mm" in the phone's locale. */
export function formatClockTime(clockTime: string): string {
  return formatTime(`1970-01-01T${clockTime}:00Z`, 'UTC');
}

/** The name of an ISO weekday, where 1 is Monday. */
export function formatWeekday(
  isoWeekday: number,
  width: 'narrow' | 'short' | 'long' = 'short',
): string {
  // 1 January 2024 was a Monday.
  return applyFormat(`${width}Weekday`, Date.UTC(2024, 0, isoWeekday), 'UTC');
}

/** The two largest units: "45 min", "3 h 20 min", "2 d 4 h". Null under 1 min. */
export function formatDuration(durationMs: number): string | null {
  if (durationMs < MINUTE_MS) {
    return null;
  }
  const days = Math.floor(durationMs / DAY_MS);
  const hours = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return [
    days > 0 && `${days} d`,
    hours > 0 && `${hours} h`,
    days === 0 && minutes > 0 && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** "just now", "5 min ago", "3 h ago", "yesterday", "4 days ago". */
export function formatAge(
  time: TimeInput,
  now: TimeInput = Date.now(),
): string {
  const ageMs = dayjs(now).diff(time);
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  if (ageMs < HOUR_MS) {
    return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  }
  if (ageMs < DAY_MS) {
    return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  }
  const dayCount = countCalendarDaysSince(time, now);
  return dayCount <= 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
}
