import type { StormMovement, StormSummary } from '@/core/api/generated';
import { formatCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { formatClockTime, formatDateTime } from '@/core/time';
import { convertSpeed, formatSpeed, getSpeedUnitLabel, KMH_PER_KNOT, NOT_REPORTED, type Units } from '@/core/units';

import { getStormIntensity, type StormCategory, type StormIntensity } from './intensity';

export const TEXT_BY_AGENCY: Record<StormSummary['agency'], { name: string; region: string; stormNoun: string }> = {
  NHC: {
    name: 'National Hurricane Center',
    region: 'the Atlantic and the East and Central Pacific',
    stormNoun: 'Hurricane',
  },
  JTWC: {
    name: 'Joint Typhoon Warning Center',
    region: 'the West and South Pacific and the Indian Ocean',
    stormNoun: 'Typhoon and cyclone',
  },
};

export const TEXT_BY_BASIN: Record<StormSummary['basin'], { name: string; stormNoun: string }> = {
  AL: { name: 'Atlantic', stormNoun: 'hurricane' },
  EP: { name: 'East Pacific', stormNoun: 'hurricane' },
  CP: { name: 'Central Pacific', stormNoun: 'hurricane' },
  WP: { name: 'West Pacific', stormNoun: 'typhoon' },
  IO: { name: 'North Indian Ocean', stormNoun: 'cyclone' },
  SH: { name: 'Southern Hemisphere', stormNoun: 'cyclone' },
};

// Advisories give headings on 16 points, and the synopsis beside this text quotes them.
const HEADINGS = ['N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW'];
const WIND_ROUNDING_STEP = 5;

/** "TD", "TS", "1" to "5", or "L" for a low. */
export function abbreviateIntensity({ category, isTropical }: StormIntensity): string {
  return isTropical ? category.replace('H', '') : 'L';
}

function describeCategory(category: StormCategory, prefix = 'Tropical'): string {
  if (category === 'TD') return `${prefix} depression`;
  return category === 'TS' ? `${prefix} storm` : category.replace('H', 'Category ');
}

export function describeStorm({ classification, category, currentBasin }: StormSummary): string {
  if (classification === 'potential') return 'Potential tropical cyclone';
  if (classification === 'post_tropical') return 'Post-tropical cyclone';
  const description = describeCategory(category, classification === 'subtropical' ? 'Subtropical' : 'Tropical');
  return category.startsWith('H') ? `${description} ${TEXT_BY_BASIN[currentBasin].stormNoun}` : description;
}

/** "Marlow · Cat 3". */
export function formatStormLabel(storm: StormSummary): string {
  return getStormIntensity(storm).isTropical ? `${storm.name} · ${storm.category.replace('H', 'Cat ')}` : storm.name;
}

export function describeIntensity({ category, isTropical }: StormIntensity): string {
  return isTropical ? describeCategory(category) : 'Low or post-tropical';
}

/** Rounded to 5, as in the official advisory: 155 kt is 180 mph. */
export function formatStormWind(windKt: number, units: Units): string {
  const speed = Math.round(convertSpeed(windKt * KMH_PER_KNOT, units) / WIND_ROUNDING_STEP) * WIND_ROUNDING_STEP;
  return `${speed} ${getSpeedUnitLabel(units)}`;
}

export function formatStormPressure(pressureMb: number | null): string {
  return pressureMb === null ? NOT_REPORTED : `${pressureMb} mb`;
}

export function formatMovement(movement: StormMovement | null, units: Units): string {
  if (!movement) return NOT_REPORTED;
  const { directionDegrees, speedKt } = movement;
  if (speedKt === 0) return 'Stationary';
  const heading = HEADINGS[Math.round((directionDegrees / 360) * HEADINGS.length) % HEADINGS.length];
  return `${heading} at ${formatSpeed(speedKt * KMH_PER_KNOT, units)}`;
}

export function formatStormPosition(position: Coordinates): string {
  return formatCoordinates(position, 1);
}

/** "Thu 7 PM". A forecast spans five days, so the weekday is enough. */
export function formatForecastTime(time: string, uses24HourClock: boolean): string {
  const clockTime = formatClockTime(time, uses24HourClock);
  return `${formatDateTime(time, { weekday: 'short' })} ${uses24HourClock ? clockTime : clockTime.replace(':00', '')}`;
}
