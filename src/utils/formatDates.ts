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

/** Formats as "Jan 6", adding the year when it differs from that of `todayMs`. */
export function formatShortDate(timestamp: Timestamp, todayMs: number): string {
  return format(timestamp, isSameYear(timestamp, todayMs) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats as "Today, Jan 8" or "Wed, Jan 6". */
export function formatDayWithDate(timestamp: Timestamp, todayMs: number): string {
  const dayName = isSameDay(timestamp, todayMs) ? 'Today' : format(timestamp, 'EEE');
  return `${dayName}, ${formatShortDate(timestamp, todayMs)}`;
}

/** Formats as "Today" or "Wed, Jan 6". */
export function formatDay(timestamp: Timestamp, todayMs: number): string {
  return isSameDay(timestamp, todayMs) ? 'Today' : formatDayWithDate(timestamp, todayMs);
}

/** Formats as the time on the day of `todayMs`, and as the date on any other day. */
export function formatTimeOrDate(timestamp: Timestamp, todayMs: number): string {
  return isSameDay(timestamp, todayMs)
    ? formatTime(timestamp)
    : formatShortDate(timestamp, todayMs);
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
