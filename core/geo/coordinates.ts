import { distance } from '@turf/distance';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type LonLat = [lon: number, lat: number];

/** `west` is always less than `east`, so one of them is beyond ±180 when the box crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export function convertToLonLat({ lat, lon }: Coordinates): LonLat {
  return [lon, lat];
}

export function computeDistanceKm(start: Coordinates, end: Coordinates): number {
  return distance(convertToLonLat(start), convertToLonLat(end));
}

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

/** Two decimals is about 1 km, the radar's resolution. Rounding keeps GPS jitter from causing requests. */
export function roundCoordinates({ lat, lon }: Coordinates, decimalCount = 2): Coordinates {
  return { lat: Number(lat.toFixed(decimalCount)), lon: Number(lon.toFixed(decimalCount)) };
}

/** The box around `positions`, which must lie within 180° of longitude of the first. */
export function computeBounds(positions: GeoJSON.Position[]): Bounds {
  const referenceLon = positions[0]?.[0] ?? 0;
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = 0, lat = 0] of positions) {
    const unwrappedLon = referenceLon + wrapLongitude(lon - referenceLon);
    bounds[0] = Math.min(bounds[0], unwrappedLon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], unwrappedLon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function areBoundsOverlapping(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = first;
  const [otherWest, otherSouth, otherEast, otherNorth] = second;
  const centerDistance = Math.abs(wrapLongitude((west + east - otherWest - otherEast) / 2));
  return south <= otherNorth && north >= otherSouth && centerDistance <= (east - west + otherEast - otherWest) / 2;
}

export function isInsideBounds({ lat, lon }: Coordinates, bounds: Bounds): boolean {
  return areBoundsOverlapping([lon, lat, lon, lat], bounds);
}

export function formatCoordinates({ lat, lon }: Coordinates, decimalCount = 2): string {
  const formatDegrees = (degrees: number): string => `${Math.abs(degrees).toFixed(decimalCount)}°`;
  return `${formatDegrees(lat)}${lat < 0 ? 'S' : 'N'} ${formatDegrees(lon)}${lon < 0 ? 'W' : 'E'}`;
}
