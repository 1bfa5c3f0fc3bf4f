import type { Flight } from '@/core/api/generated';

export const FIXED_FLIGHT: Flight = {
  ident: 'UAL90',
  airline: 'United Airlines',
  icaoAddress: 'a44f10',
  registration: 'N37590',
  aircraftType: 'B39M',
  lat: 39.28,
  lon: -95.56,
  isOnGround: false,
  altFt: 37_000,
  speedKt: 480,
  trackDeg: 87,
  verticalRateFpm: 0,
  updatedAt: '2026-07-28T11:01:50Z',
  path: {
    type: 'MultiLineString',
    coordinates: [
      [
        [-104.67, 39.86],
        [-97.6, 39.1],
        [-95.56, 39.28],
      ],
    ],
  },
  routeStatus: 'filed',
  route: {
    type: 'MultiLineString',
    coordinates: [
      [
        [-104.67, 39.86],
        [-97.62, 38.93],
        [-94.74, 39.29],
        [-77.46, 38.95],
      ],
    ],
  },
  routeText: 'SLN MCI',
  origin: 'KDEN',
  destination: 'KIAD',
};

export const FLIGHT_WITHOUT_ROUTE: Flight = {
  ...FIXED_FLIGHT,
  routeStatus: 'not_filed',
  route: null,
  routeText: null,
  origin: null,
  destination: null,
};

export const FLIGHT_ON_GROUND: Flight = {
  ...FIXED_FLIGHT,
  lat: 39.86,
  lon: -104.67,
  isOnGround: true,
  altFt: 0,
  speedKt: 12,
  path: null,
};
