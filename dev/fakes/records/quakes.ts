import type { Quake, QuakesResponse } from '@/core/api/generated';
import { HOUR_MS } from '@/core/time';

export const EMPTY_QUAKES: QuakesResponse = { updatedAt: '2026-07-28T11:01:00Z', quakes: [] };

export function buildQuake(id: string, mag: number, ageHours: number, overrides?: Partial<Quake>): Quake {
  const time = new Date(Date.parse(EMPTY_QUAKES.updatedAt) - ageHours * HOUR_MS).toISOString();
  return {
    id,
    mag,
    time,
    depthKm: 8,
    lat: 38.52,
    lon: -95.33,
    place: '16 km SSW of Ottawa, Kansas',
    type: 'earthquake',
    ...overrides,
  };
}

export const FIXED_RECENT_QUAKES: QuakesResponse = {
  ...EMPTY_QUAKES,
  quakes: [buildQuake('past-hour', 5.4, 0.5), buildQuake('past-day', 3.1, 20, { lat: 39.5, lon: -96.2 })],
};

export const FIXED_QUAKE_HISTORY: QuakesResponse = {
  ...EMPTY_QUAKES,
  quakes: [
    ...FIXED_RECENT_QUAKES.quakes,
    buildQuake('past-week', 6.2, 100, { lat: 39.6, lon: -95.2 }),
    buildQuake('past-month', 4.4, 500, { lat: 38.4, lon: -96.3 }),
  ],
};
