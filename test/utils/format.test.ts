import { formatDay, formatTimeOrDate } from '@/utils/formatDates';
import { formatElapsedTime } from '@/utils/formatNumbers';

import { START_WALL_TIME_MS } from '../fakes/fakeClock';

test.each([
  [0, '00:00.0'],
  [21_449, '00:21.4'],
  [59_950, '01:00.0'],
  [6_000_000, '100:00.0'],
])('formats %d ms as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

test.each([
  ['2027-01-08T00:00', 'Today'],
  ['2027-01-07T23:59', 'Thu, Jan 7'],
  ['2026-01-08T09:41', 'Thu, Jan 8, 2026'],
])('formats the day of %s as %s', (timestamp, expectedText) => {
  expect(formatDay(timestamp, START_WALL_TIME_MS)).toBe(expectedText);
});

test.each([
  ['2027-01-08T00:05', '12:05 AM'],
  ['2027-01-07T23:59', 'Jan 7'],
])('formats the time or date of %s as %s', (timestamp, expectedText) => {
  expect(formatTimeOrDate(timestamp, START_WALL_TIME_MS)).toBe(expectedText);
});
