import type { GateReading, StationFrame } from '@/core/api/generated';
import {
  formatCompassPoint,
  formatDistance,
  formatInteger,
  formatSpeed,
  KMH_PER_METRE_PER_SECOND,
  type Units,
} from '@/core/units';

import type { Product } from './selection';

const FEET_PER_KM = 3280.84;
const TITLE_BY_STATUS = { no_echo: 'No echo', range_folded: 'Range folded', out_of_range: 'Not scanned here' };

export function describeReading(
  { status, value, distanceKm, azimuthDegrees, beamHeightKm }: GateReading,
  { product, stationId }: StationFrame,
  units: Units,
): { title: string; detail: string } {
  const position = `${formatDistance(distanceKm, units)} ${formatCompassPoint(azimuthDegrees)} of ${stationId}`;
  return {
    title: status === 'measured' ? formatValue(value ?? 0, product, units) : TITLE_BY_STATUS[status],
    detail: status === 'out_of_range' ? position : `${position} · Beam at ${formatHeight(beamHeightKm, units)}`,
  };
}

function formatValue(value: number, product: Product, units: Units): string {
  switch (product) {
    case 'reflectivity':
      return `${value.toFixed(1)} dBZ`;
    case 'correlation':
      return `${value.toFixed(2)} correlation`;
    case 'velocity': {
      const speed = formatSpeed(Math.abs(value) * KMH_PER_METRE_PER_SECOND, units);
      return value === 0 ? speed : `${speed} ${value < 0 ? 'toward' : 'away from'} radar`;
    }
  }
}

function formatHeight(heightKm: number, units: Units): string {
  return units.speedUnit === 'mph'
    ? `${formatInteger(Math.round((heightKm * FEET_PER_KM) / 100) * 100)} ft`
    : `${formatInteger(Math.round(heightKm * 100) * 10)} m`;
}
