/** A "day" is a business date as the API writes it, YYYY-MM-DD. It never passes through UTC. */
import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

// Read once, because it is a native call and many rows show a time.
const TIME_PATTERN = getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm\u00A0a';

export const parseDay = (day) => parseISO(day);

export const convertToDay = (date) => format(date, 'yyyy-MM-dd');

export const shiftDay = (day, dayCount) => convertToDay(addDays(parseDay(day), dayCount));

/** Returns "Mar 3, 2027". */
export const formatDay = (day) => format(parseDay(day), 'MMM d, yyyy');

/** Returns "Mar 3", with the year if it is not that of `currentDate`. */
export function formatShortDay(day, currentDate = day) {
  const isCurrentYear = day.slice(0, 4) === currentDate.slice(0, 4);
  return isCurrentYear ? format(parseDay(day), 'MMM d') : formatDay(day);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the short day. */
export function formatRelativeDay(day, currentDate) {
  if (day === currentDate) return 'Today';
  if (day === shiftDay(currentDate, -1)) return 'Yesterday';
  if (day === shiftDay(currentDate, 1)) return 'Tomorrow';
  return formatShortDay(day, currentDate);
}

/** Returns "Mar 1 – Mar 24, 2027". */
export function formatDayRange(from, to) {
  return from === to ? formatDay(to) : `${formatShortDay(from, to)} – ${formatDay(to)}`;
}

/** Returns "14:05" or "2:05 PM", as the phone's clock is set. */
export const formatTime = (date) => format(date, TIME_PATTERN);

/** Returns "Today 9:12" or "Mar 3, 9:12", in the phone's time zone. */
export function formatTimestamp(timestamp, now = new Date()) {
  const date = new Date(timestamp);
  if (isSameDay(date, now)) return `Today ${formatTime(date)}`;
  return `${format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy')}, ${formatTime(date)}`;
}

/** Returns "9:12" today, and the date with it on any other day. */
export function formatUpdateTime(timestamp, now = new Date()) {
  return isSameDay(timestamp, now) ? formatTime(timestamp) : formatTimestamp(timestamp, now);
}

/** Returns "12 min ago" or "3 h ago" within a day, and the timestamp after that. */
export function formatElapsedTime(timestamp, now = new Date()) {
  const minuteCount = differenceInMinutes(now, new Date(timestamp));
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatTimestamp(timestamp, now);
}
