import type { CurrentConditions, DailyForecast, Forecast, HourlyForecast } from '@/core/api/generated';
import { formatDateTime, HOUR_MS, MINUTE_MS } from '@/core/time';

const MAX_CURRENT_CONDITIONS_AGE_MS = 30 * MINUTE_MS;

/** The part of a forecast that has not passed. A cached forecast can be days old. */
export interface RemainingForecast {
  /** The forecast for this hour replaces current conditions that have aged. */
  current: CurrentConditions | HourlyForecast | undefined;
  hours: HourlyForecast[];
  days: DailyForecast[];
}

/** Returns undefined once the last day has passed. */
export function selectRemainingForecast(forecast: Forecast, now: number): RemainingForecast | undefined {
  const hours = forecast.hours.filter(({ time }) => Date.parse(time) + HOUR_MS > now);
  const days = forecast.days.filter(({ endsAt }) => Date.parse(endsAt) > now);
  const isCurrent = now - Date.parse(forecast.current.time) <= MAX_CURRENT_CONDITIONS_AGE_MS;
  return days.length > 0 ? { current: isCurrent ? forecast.current : hours[0], hours, days } : undefined;
}

// The server writes times and dates as they are at the location. Reading them as text does not depend on the
// phone's time zone rules, which can be years old.

export function getLocalHour(localTime: string): number {
  return Number(localTime.slice(11, 13));
}

export function formatLocalHour(localTime: string, uses24HourClock: boolean): string {
  const hour = getLocalHour(localTime);
  return uses24HourClock ? localTime.slice(11, 16) : `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatLocalDate(localTime: string, options: Intl.DateTimeFormatOptions): string {
  return formatDateTime(localTime.slice(0, 10), { ...options, timeZone: 'UTC' });
}
