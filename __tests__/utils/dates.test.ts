import {
  DAY_MS,
  formatAge,
  formatClockTime,
  formatDateTime,
  formatDayHeading,
  formatDuration,
  formatTime,
  formatTimestamp,
  formatWeekday,
  HOUR_MS,
  MINUTE_MS,
} from '../../src/utils/dates';

const NOON = new Date(2027, 0, 10, 12).getTime();

test.each([
  [59_000, null],
  [45 * MINUTE_MS, '45 min'],
  [HOUR_MS, '1 h'],
  [200 * MINUTE_MS, '3 h 20 min'],
  [2 * DAY_MS + 4 * HOUR_MS + MINUTE_MS, '2 d 4 h'],
])('formatDuration shows %p ms as %p', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-MINUTE_MS, 'just now'],
  [59_000, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [3 * HOUR_MS, '3 h ago'],
  [25 * HOUR_MS, 'yesterday'],
  [37 * HOUR_MS, '2 days ago'],
])('formatAge shows an age of %p ms at noon as %p', (ageMs, expected) => {
  expect(formatAge(NOON - ageMs, NOON)).toBe(expected);
});

test('formatDayHeading counts calendar days, not periods of 24 h', () => {
  expect(formatDayHeading(NOON - 13 * HOUR_MS, NOON)).toBe('Yesterday');
});

test('formatTimestamp omits the date of a time today', () => {
  const time = NOON - HOUR_MS;

  expect(formatTimestamp(time, NOON)).toBe(formatTime(time));
});

test('formatTimestamp includes the date of an earlier day', () => {
  const time = NOON - DAY_MS;

  expect(formatTimestamp(time, NOON)).toBe(formatDateTime(time));
});

test('formatTime uses the given time zone', () => {
  expect(formatTime('2027-01-10T08:00:00Z', 'Asia/Kolkata')).toBe(
    formatClockTime('13:30'),
  );
});

test('formatWeekday treats ISO weekday 7 as Sunday', () => {
  const sundayName = new Date(NOON).toLocaleDateString(undefined, {
    weekday: 'long',
  });

  expect(formatWeekday(7, 'long')).toBe(sundayName);
});
