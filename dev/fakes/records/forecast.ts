import type { DailyForecast, Forecast, HourlyForecast } from '@/core/api/generated';
import { isWetCondition, type Condition } from '@/core/forecast/conditions';
import { DAY_MS, HOUR_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';

const UTC_OFFSET_MS = -5 * HOUR_MS;

// One day for each condition.
const DAYS: [condition: Condition, lowC: number, highC: number][] = [
  ['thunderstorm', 19, 27],
  ['clear', 21, 39],
  ['partly_cloudy', 18, 30],
  ['mostly_cloudy', 14, 24],
  ['heavy_rain', 12, 17],
  ['rain', 8, 14],
  ['light_rain', 4, 11],
  ['cloudy', -0.4, 7],
  ['freezing_rain', -6, 1],
  ['snow', -24, -9],
];

function formatLocalTime(time: number): string {
  return `${new Date(time + UTC_OFFSET_MS).toISOString().slice(0, 19)}-05:00`;
}

function buildHour(time: number, index: number): HourlyForecast {
  const localHour = new Date(time + UTC_OFFSET_MS).getUTCHours();
  const isStormy = index === 1 || index === 2;
  return {
    time: formatLocalTime(time),
    condition: isStormy ? 'thunderstorm' : 'partly_cloudy',
    isDaytime: localHour >= 6 && localHour < 21,
    temperatureC: 23 + 4 * Math.cos(((localHour - 16) * Math.PI) / 12),
    precipitationChancePct: isStormy ? 80 : 0,
    precipitationMm: isStormy ? 4 : 0,
  };
}

/** Topeka on daylight saving time. */
export function buildForecast(now: number): Forecast {
  const midnight = now - ((now + UTC_OFFSET_MS) % DAY_MS);
  return {
    ...HOME_COORDINATES,
    updatedAt: new Date(now - 2 * HOUR_MS).toISOString(),
    timeZone: 'America/Chicago',
    current: {
      time: new Date(now).toISOString(),
      condition: 'cloudy',
      isDaytime: true,
      temperatureC: 21.7,
      feelsLikeC: 23.3,
      humidityPct: 84,
      windSpeedKmh: 14.5,
      windDirectionDeg: 225,
    },
    hours: Array.from({ length: 48 }, (_, index) => buildHour(now - (now % HOUR_MS) + index * HOUR_MS, index)),
    days: DAYS.map(([condition, lowC, highC], index): DailyForecast => ({
      date: formatLocalTime(midnight + index * DAY_MS).slice(0, 10),
      endsAt: new Date(midnight + (index + 1) * DAY_MS).toISOString(),
      condition,
      lowC,
      highC,
      precipitationChancePct: isWetCondition(condition) ? 80 : 0,
      precipitationMm: isWetCondition(condition) ? 8 : 0,
    })),
  };
}

export function buildEmptyForecast(now: number): Forecast {
  return { ...buildForecast(now), hours: [], days: [] };
}
