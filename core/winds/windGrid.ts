import type { WindField } from '@/core/api/generated';
import type { Coordinates } from '@/core/geo/coordinates';
import { KMH_PER_METRE_PER_SECOND } from '@/core/units';

/** Rows run from 90°N to 90°S, and columns eastward from 0°E. */
export interface WindGrid {
  spacingDeg: number;
  kmhPerUnit: number;
  eastward: Int8Array;
  northward: Int8Array;
}

export interface Wind {
  eastwardKmh: number;
  northwardKmh: number;
  speedKmh: number;
}

function decodeComponent(base64: string): Int8Array {
  const bytes = atob(base64);
  const values = new Int8Array(bytes.length);
  for (let index = 0; index < bytes.length; index++) values[index] = bytes.charCodeAt(index);
  return values;
}

export function decodeWindField({ spacingDeg, mpsPerUnit, eastward, northward }: WindField): WindGrid {
  return {
    spacingDeg,
    kmhPerUnit: mpsPerUnit * KMH_PER_METRE_PER_SECOND,
    eastward: decodeComponent(eastward),
    northward: decodeComponent(northward),
  };
}

/** Interpolates bilinearly. `lon` may be outside ±180. */
export function sampleWind(grid: WindGrid, { lat, lon }: Coordinates): Wind {
  const columnCount = 360 / grid.spacingDeg;
  const row = (90 - lat) / grid.spacingDeg;
  const column = (((lon % 360) + 360) % 360) / grid.spacingDeg;
  const northOffset = Math.floor(row) * columnCount;
  const west = Math.floor(column);
  const east = (west + 1) % columnCount;
  const southWeight = row % 1;
  const eastWeight = column % 1;

  const interpolateRow = (values: Int8Array, offset: number): number =>
    (values[offset + west] ?? 0) * (1 - eastWeight) + (values[offset + east] ?? 0) * eastWeight;
  const interpolateComponent = (values: Int8Array): number =>
    interpolateRow(values, northOffset) * (1 - southWeight) +
    interpolateRow(values, northOffset + columnCount) * southWeight;

  const eastwardKmh = interpolateComponent(grid.eastward) * grid.kmhPerUnit;
  const northwardKmh = interpolateComponent(grid.northward) * grid.kmhPerUnit;
  return { eastwardKmh, northwardKmh, speedKmh: Math.hypot(eastwardKmh, northwardKmh) };
}

/** The direction that the wind comes from, in degrees clockwise from north. */
export function computeWindDirection({ eastwardKmh, northwardKmh }: Wind): number {
  return ((Math.atan2(eastwardKmh, northwardKmh) * 180) / Math.PI + 180) % 360;
}
