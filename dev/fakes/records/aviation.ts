import type { Airport, Airports, AviationAdvisories, AviationAdvisory } from '@/core/api/generated';

const UPDATED_AT = '2026-07-28T11:00:00Z';

function buildBox(west: number, south: number, east: number, north: number): AviationAdvisory['polygon'] {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'MultiPolygon', coordinates: [[ring]] };
}

export const CONVECTIVE_SIGMET: AviationAdvisory = {
  id: 'sigmet-42c',
  type: 'SIGMET',
  series: '42C',
  hazard: 'CONVECTIVE',
  qualifier: null,
  region: null,
  polygon: buildBox(-96.5, 38.4, -95.8, 39.8),
  validFrom: '2026-07-28T09:55:00Z',
  validTo: '2026-07-28T11:55:00Z',
  altLowFt: null,
  altHighFt: 45_000,
  isBaseFreezingLevel: false,
  isTopAbove: true,
  rawText: 'CONVECTIVE SIGMET 42C\nVALID UNTIL 1155Z\nAREA SEV TS MOV FROM 27030KT. TOPS ABV FL450.',
};

export const ICING_AIRMET: AviationAdvisory = {
  ...CONVECTIVE_SIGMET,
  id: 'airmet-zulu',
  type: 'AIRMET',
  series: 'ZULU',
  hazard: 'ICE',
  qualifier: 'MOD',
  polygon: buildBox(-95.6, 39.3, -94.9, 39.9),
  validFrom: '2026-07-28T12:00:00Z',
  validTo: '2026-07-28T15:00:00Z',
  altLowFt: 9000,
  altHighFt: 22_000,
  isTopAbove: false,
  rawText: null,
};

export const TOPEKA_AIRPORT: Airport = {
  id: 'KTOP',
  name: 'Philip Billard Municipal Airport',
  lat: 39.069,
  lon: -95.622,
  observedAt: '2026-07-28T10:53:00Z',
  flightCategory: 'MVFR',
  windFromDeg: 170,
  windKt: 16,
  gustKt: 25,
  visibilityMi: 7,
  isVisibilityAbove: false,
  ceilingFt: 2800,
  temperatureC: 26,
  dewpointC: 21,
  altimeterInHg: 29.78,
  rawText: 'METAR KTOP 281053Z 17016G25KT 7SM BKN028 26/21 A2978',
};

export const EMPTY_ADVISORIES: AviationAdvisories = { updatedAt: UPDATED_AT, advisories: [], unavailableSources: [] };
export const FIXED_ADVISORIES: AviationAdvisories = {
  ...EMPTY_ADVISORIES,
  advisories: [CONVECTIVE_SIGMET, ICING_AIRMET],
};

const OTHER_AIRPORTS: Partial<Airport>[] = [
  { id: 'KLWC', lat: 39.011, lon: -95.217, flightCategory: 'VFR', ceilingFt: null },
  { id: 'KEMP', lat: 38.331, lon: -96.19, flightCategory: 'IFR', ceilingFt: 800 },
  { id: 'KMHK', lat: 39.141, lon: -96.672, flightCategory: 'LIFR', ceilingFt: 400 },
  { id: 'KFOE', lat: 38.951, lon: -95.664, flightCategory: null, ceilingFt: null, visibilityMi: null },
];

export const FIXED_AIRPORTS: Airports = {
  updatedAt: UPDATED_AT,
  airports: [TOPEKA_AIRPORT, ...OTHER_AIRPORTS.map((airport) => ({ ...TOPEKA_AIRPORT, name: null, ...airport }))],
};
