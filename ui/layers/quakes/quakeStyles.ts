import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { computeEarliestTime, type QuakeFilter } from '@/core/quakes/quakeFilter';
import { DAY_MS, HOUR_MS } from '@/core/time';

export const QUAKE_LABEL_COLOR = '#2A1600';

export const AGE_STYLES = [
  { label: 'Past hour', maxAgeMs: HOUR_MS, color: '#FF6152', opacity: 0.95 },
  { label: 'Day', maxAgeMs: DAY_MS, color: '#FF9F2E', opacity: 0.88 },
  { label: 'Week', maxAgeMs: 7 * DAY_MS, color: '#F7CE46', opacity: 0.72 },
  { label: 'Month', maxAgeMs: Infinity, color: '#DDD0AE', opacity: 0.6 },
] as const;

export const MAGNITUDE_RADII = [
  { mag: 1, radius: 2.5 },
  { mag: 3, radius: 5.5 },
  { mag: 5, radius: 11 },
  { mag: 7, radius: 20 },
  { mag: 9, radius: 32 },
];

export const RADIUS_BY_MAGNITUDE: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  ['get', 'mag'],
  ...MAGNITUDE_RADII.flatMap(({ mag, radius }) => [mag, radius]),
];

export function getAgeColor(ageMs: number): string {
  return (AGE_STYLES.find(({ maxAgeMs }) => ageMs < maxAgeMs) ?? AGE_STYLES[0]).color;
}

export function buildAgeExpression(property: 'color' | 'opacity', now: number): ExpressionSpecification {
  const [hour, day, week, month] = AGE_STYLES;
  const age: ExpressionSpecification = ['-', now, ['get', 'time']];
  return [
    'step',
    age,
    hour[property],
    hour.maxAgeMs,
    day[property],
    day.maxAgeMs,
    week[property],
    week.maxAgeMs,
    month[property],
  ];
}

export function buildFilterExpression(filter: QuakeFilter, now: number): ExpressionSpecification {
  const isTooOld: ExpressionSpecification = ['<', ['get', 'time'], computeEarliestTime(filter, now)];
  // iOS converts `all` with two inclusive comparisons to a range of the first property, which drops the second.
  return ['all', ['>=', ['get', 'mag'], filter.minMag], ['!', isTooOld]];
}
