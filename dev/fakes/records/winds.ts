import type { WindField } from '@/core/api/generated';
import type { Coordinates } from '@/core/geo/coordinates';

/** `lon` runs from 0 to 359. */
type WindFunction = (coordinates: Coordinates) => [eastwardMps: number, northwardMps: number];

/** By default a south-westerly of 14 m/s blows everywhere. */
export function buildWindField(now: number, computeWind: WindFunction = () => [10, 10]): WindField {
  const winds = Array.from({ length: 181 * 360 }, (_, index) =>
    computeWind({ lat: 90 - Math.floor(index / 360), lon: index % 360 }),
  );
  const encodeComponent = (componentIndex: 0 | 1): string =>
    btoa(winds.map((wind) => String.fromCharCode(wind[componentIndex] & 0xff)).join(''));
  return {
    updatedAt: new Date(now).toISOString(),
    validAt: new Date(now).toISOString(),
    level: 'surface',
    spacingDeg: 1,
    mpsPerUnit: 1,
    eastward: encodeComponent(0),
    northward: encodeComponent(1),
  };
}

export function buildCalmWindField(now: number): WindField {
  return buildWindField(now, () => [0, 0]);
}
