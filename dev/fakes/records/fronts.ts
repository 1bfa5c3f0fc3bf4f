import type { Front, FrontsResponse } from '@/core/api/generated';
import type { LonLat } from '@/core/geo/coordinates';

const VALID_AT = '2026-07-28T09:00:00Z';

export function buildFront(kind: Front['kind'], ...positions: LonLat[]): Front {
  return { kind, strength: null, validAt: VALID_AT, line: { type: 'MultiLineString', coordinates: [positions] } };
}

export const EMPTY_FRONTS: FrontsResponse = {
  updatedAt: '2026-07-28T11:00:00Z',
  validAt: VALID_AT,
  fronts: [],
  pressureCenters: [],
};

export const FIXED_FRONTS: FrontsResponse = {
  ...EMPTY_FRONTS,
  fronts: [
    buildFront('cold', [-94.8, 43.7], [-96.4, 39], [-100, 34.1]),
    buildFront('warm', [-94.8, 43.7], [-91.4, 43.3], [-87.8, 42]),
    buildFront('occluded', [-98, 47.1], [-96.1, 46.7], [-94.8, 43.7]),
    buildFront('stationary', [-100, 34.1], [-104, 33], [-107, 35]),
    buildFront('trough', [-104, 46], [-103.5, 43], [-104.5, 40]),
  ],
  pressureCenters: [
    { kind: 'low', pressureMb: 996, lat: 47.1, lon: -98, validAt: VALID_AT },
    { kind: 'low', pressureMb: null, lat: 34.1, lon: -100, validAt: VALID_AT },
    { kind: 'high', pressureMb: 1024, lat: 35, lon: -90, validAt: VALID_AT },
  ],
};
