import type { Quake, QuakeAgeHours } from '@/core/api/generated';
import { HOUR_MS } from '@/core/time';

/** Both limits are inclusive. */
export interface QuakeFilter {
  minMag: number;
  ageHours: QuakeAgeHours;
}

export function computeEarliestTime({ ageHours }: QuakeFilter, now: number): number {
  return now - ageHours * HOUR_MS;
}

export function countMatchingQuakes(quakes: Quake[], filter: QuakeFilter, now: number): number {
  const earliestTime = computeEarliestTime(filter, now);
  return quakes.filter(({ mag, time }) => mag >= filter.minMag && Date.parse(time) >= earliestTime).length;
}
