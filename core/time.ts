export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Epoch milliseconds, or an ISO 8601 string from the API. */
export type TimeInput = number | string;

// Constructing a DateTimeFormat takes milliseconds on Hermes, and the timeline formats four times a second.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

/** Without `options.timeZone`, formats in the phone's time zone. */
export function formatDateTime(time: TimeInput, options: Intl.DateTimeFormatOptions, locale = 'en-US'): string {
  // The offset is in the key because a formatter keeps the time zone that the phone had when it was created.
  const cacheKey = JSON.stringify([locale, options, new Date().getTimezoneOffset()]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(locale, options);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(new Date(time));
}

export function formatClockTime(time: TimeInput, uses24HourClock: boolean, timeZone?: string): string {
  // en-US with hour12: false writes midnight as 24:00.
  return uses24HourClock
    ? formatDateTime(time, { hour: '2-digit', minute: '2-digit', hour12: false, timeZone }, 'en-GB')
    : formatDateTime(time, { hour: 'numeric', minute: '2-digit', hour12: true, timeZone });
}

/** The clock time, preceded by the date unless it is today. */
export function formatTimestamp(time: TimeInput, now: number, uses24HourClock: boolean): string {
  const clockTime = formatClockTime(time, uses24HourClock);
  const isToday = new Date(time).toDateString() === new Date(now).toDateString();
  return isToday ? clockTime : `${formatDateTime(time, { month: 'short', day: 'numeric' })}, ${clockTime}`;
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

export function formatAge(time: TimeInput, now: number): string {
  const ageMs = now - new Date(time).getTime();
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
