import circle from '@turf/circle';

import type { Storm, StormsResponse, StormSummary, TrackPoint } from '@/core/api/generated';
import type { StormCategory } from '@/core/storms/intensity';
import { HOUR_MS } from '@/core/time';

const ADVISORY_TIME = '2026-07-28T09:00:00Z';
const WIND_KT_BY_CATEGORY = { TD: 30, TS: 50, H1: 70, H2: 90, H3: 110, H4: 125, H5: 145 };

export function buildTrackPoint(offsetHours: number, lat: number, lon: number, category: StormCategory): TrackPoint {
  const time = new Date(Date.parse(ADVISORY_TIME) + offsetHours * HOUR_MS).toISOString();
  return { time, lat, lon, category, windKt: WIND_KT_BY_CATEGORY[category], pressureMb: null, isTropical: true };
}

export const HURRICANE: StormSummary = {
  id: 'al132026',
  formerId: null,
  name: 'Marlow',
  basin: 'AL',
  currentBasin: 'AL',
  agency: 'NHC',
  classification: 'tropical',
  category: 'H3',
  lat: 23.2,
  lon: -71.7,
  windKt: 110,
  pressureMb: 951,
  movement: { directionDegrees: 300, speedKt: 10 },
  updatedAt: ADVISORY_TIME,
  track: [
    { ...buildTrackPoint(-60, 18, -60, 'TD'), isTropical: false },
    buildTrackPoint(-48, 19.2, -62.3, 'TD'),
    buildTrackPoint(-36, 20.1, -64.6, 'TS'),
    buildTrackPoint(-24, 21, -66.9, 'H1'),
    buildTrackPoint(-12, 22, -69.3, 'H2'),
    buildTrackPoint(0, 23.2, -71.7, 'H3'),
  ],
};

/** Its track crosses the antimeridian. */
export const SOUTHERN_CYCLONE: StormSummary = {
  ...HURRICANE,
  id: 'sh022027',
  name: 'Tavita',
  basin: 'SH',
  currentBasin: 'SH',
  agency: 'JTWC',
  category: 'H1',
  lat: -17.2,
  lon: 178.5,
  windKt: 70,
  pressureMb: null,
  movement: null,
  track: [buildTrackPoint(-12, -16.5, -179, 'TS'), buildTrackPoint(0, -17.2, 178.5, 'H1')],
};

export const POST_TROPICAL_CYCLONE: StormSummary = {
  ...HURRICANE,
  id: 'al122026',
  name: 'Linnea',
  classification: 'post_tropical',
  category: 'TS',
  lat: 38,
  lon: -58,
  windKt: 50,
  pressureMb: 990,
  track: [{ ...buildTrackPoint(0, 38, -58, 'TS'), isTropical: false }],
};

export const EMPTY_STORMS: StormsResponse = { updatedAt: '2026-07-28T11:00:00Z', storms: [], unavailableAgencies: [] };

export const FIXED_STORMS: StormsResponse = {
  ...EMPTY_STORMS,
  storms: [HURRICANE, SOUTHERN_CYCLONE, POST_TROPICAL_CYCLONE],
};

export const FIXED_PREMIUM_STORM: Storm = {
  ...HURRICANE,
  cone: { type: 'MultiPolygon', coordinates: [circle([-74.5, 26], 450).geometry.coordinates] },
  coneIssuedAt: ADVISORY_TIME,
  forecastPoints: [buildTrackPoint(21, 25.3, -74.8, 'H4'), buildTrackPoint(45, 28, -76.5, 'H5')],
  forecastIssuedAt: ADVISORY_TIME,
  synopsis: 'Marlow is expected to turn north and pass east of the Bahamas.',
  synopsisIssuedAt: ADVISORY_TIME,
};

export const EMPTY_PREMIUM_STORM: Storm = {
  ...SOUTHERN_CYCLONE,
  cone: null,
  coneIssuedAt: null,
  forecastPoints: [],
  forecastIssuedAt: null,
  synopsis: null,
  synopsisIssuedAt: null,
};
