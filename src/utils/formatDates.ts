import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

/** An ISO 8601 string or epoch milliseconds. Every format uses the phone's time zone. */
type Timestamp = string | number;

/** Formats as "9:41 AM". */
export function formatTime(timestamp: Timestamp): string {
  return format(timestamp, 'h:mm a');
}

/** Formats as "Jan 8, 2027, 9:41 AM". */
export function formatDateTime(timestamp: Timestamp): string {
  return format(timestamp, 'MMM d, yyyy, h:mm a');
}

/** Formats as "Jan 6", adding the year when it differs from that of `nowMs`. */
export function formatShortDate(timestamp: Timestamp, nowMs: number): string {
  return format(timestamp, isSameYear(timestamp, nowMs) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats as "Today, Jan 8" or "Wed, Jan 6". */
export function formatDayWithDate(timestamp: Timestamp, nowMs: number): string {
  const dayName = isSameDay(timestamp, nowMs) ? 'Today' : format(timestamp, 'EEE');
  return `${dayName}, ${formatShortDate(timestamp, nowMs)}`;
}

/** Formats as "Today" or "Wed, Jan 6". */
export function formatDay(timestamp: Timestamp, nowMs: number): string {
  return isSameDay(timestamp, nowMs) ? 'Today' : formatDayWithDate(timestamp, nowMs);
}

/** Formats as the time on the day of `nowMs`, and as the date on any other day. */
export function formatTimeOrDate(timestamp: Timestamp, nowMs: number): string {
  return isSameDay(timestamp, nowMs) ? formatTime(timestamp) : formatShortDate(timestamp, nowMs);
}

/** Formats as "Friday, January 8, 2027". */
export function formatLongDate(timestamp: Timestamp): string {
  return format(timestamp, 'EEEE, MMMM d, yyyy');
}

/** Formats as "2027-01-08". */
export function formatIsoDate(timestamp: Timestamp): string {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Formats as "21:41:05". */
export function formatIsoTime(timestamp: Timestamp): string {
  return format(timestamp, 'HH:mm:ss');
}
