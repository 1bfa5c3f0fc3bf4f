import type { Airport, GetAirportsData } from '@/core/api/generated';
import { wrapLongitude, type Bounds } from '@/core/geo/coordinates';
import { HOUR_MS } from '@/core/time';
import { formatInteger, formatTemperature, KM_PER_MILE, NOT_REPORTED, type Units } from '@/core/units';

import { formatBearing, formatReportedValue } from './readings';

export const MIN_AIRPORT_ZOOM = 5.5;

const MAX_METAR_AGE_MS = 2 * HOUR_MS;
const REQUEST_GRID_DEGREES = 5;
const HPA_PER_INCH_OF_MERCURY = 33.8639;

/** Widens `bounds` to a grid, so that a short pan needs no request. */
export function computeAirportRequestBounds([west, south, east, north]: Bounds): GetAirportsData['query'] {
  const roundDown = (degrees: number): number => Math.floor(degrees / REQUEST_GRID_DEGREES) * REQUEST_GRID_DEGREES;
  return {
    west: wrapLongitude(roundDown(west)),
    south: roundDown(south),
    east: wrapLongitude(roundDown(east) + REQUEST_GRID_DEGREES),
    north: roundDown(north) + REQUEST_GRID_DEGREES,
  };
}

export function getMetarExpiryTime({ observedAt }: Airport): number {
  return Date.parse(observedAt) + MAX_METAR_AGE_MS;
}

export function formatAirportWind({ windFromDeg, windKt, gustKt }: Airport): string {
  if (windKt === null) return NOT_REPORTED;
  if (windKt === 0 && !gustKt) return 'Calm';
  const direction = windFromDeg === null ? 'Variable' : formatBearing(windFromDeg);
  return `${direction} at ${windKt} kt${gustKt ? `, gusts ${gustKt}` : ''}`;
}

export function formatVisibility({ visibilityMi, isVisibilityAbove }: Airport, units: Units): string {
  if (visibilityMi === null) return NOT_REPORTED;
  const isMiles = units.speedUnit === 'mph';
  // The publisher converts metres to rounded miles. Two significant digits restore the reported value.
  const distance = isMiles ? visibilityMi : Number((visibilityMi * KM_PER_MILE).toPrecision(2));
  return `${distance}${isVisibilityAbove ? '+' : ''} ${isMiles ? 'mi' : 'km'}`;
}

export function listAirportReadings(airport: Airport, units: Units): { label: string; value: string }[] {
  const formatDegrees = (temperatureC: number): string => formatTemperature(temperatureC, units);
  const formatAltimeter = (inHg: number): string =>
    units.precipitationUnit === 'in' ? `${inHg.toFixed(2)} inHg` : `${Math.round(inHg * HPA_PER_INCH_OF_MERCURY)} hPa`;
  return [
    {
      label: 'Ceiling',
      value: airport.ceilingFt === null ? 'None reported' : `${formatInteger(airport.ceilingFt)} ft`,
    },
    { label: 'Visibility', value: formatVisibility(airport, units) },
    { label: 'Wind', value: formatAirportWind(airport) },
    { label: 'Altimeter', value: formatReportedValue(airport.altimeterInHg, formatAltimeter) },
    { label: 'Temperature', value: formatReportedValue(airport.temperatureC, formatDegrees) },
    { label: 'Dew point', value: formatReportedValue(airport.dewpointC, formatDegrees) },
  ];
}
