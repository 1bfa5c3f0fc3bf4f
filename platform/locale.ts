import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/core/api/generated';

export function getLocale(): DeviceLocale {
  const [{ measurementSystem, regionCode, temperatureUnit }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const system = measurementSystem ?? (regionCode === 'US' ? 'us' : 'metric');
  return {
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? system !== 'us',
    temperatureUnit: temperatureUnit ?? (system === 'us' ? 'fahrenheit' : 'celsius'),
    speedUnit: system === 'metric' ? 'kmh' : 'mph',
    precipitationUnit: system === 'us' ? 'in' : 'mm',
  };
}
