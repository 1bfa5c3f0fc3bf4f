import type { Bounds, Coordinates } from './coordinates';

export interface CameraPosition {
  center: Coordinates;
  zoom: number;
}

/** What a north-up map shows. `width` and `height` are in points. */
export interface Viewport extends CameraPosition {
  width: number;
  height: number;
}

/** Web Mercator, where the world spans 0 to 1 from its north-west corner. */
export interface MercatorPoint {
  x: number;
  y: number;
}

/** `left` and `right` are outside 0 to 1 when the box crosses the antimeridian. */
export interface MercatorBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

// MapLibre's world is this many points wide at zoom 0.
const WORLD_SIZE_POINTS = 512;
const MAX_LATITUDE = 85.051129;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function computeWorldSize(zoom: number): number {
  return WORLD_SIZE_POINTS * 2 ** zoom;
}

export function projectToMercator({ lat, lon }: Coordinates): MercatorPoint {
  const latitudeRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI) };
}

export function unprojectFromMercator({ x, y }: MercatorPoint): Coordinates {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE, lon: (x - 0.5) * 360 };
}

export function computeViewportBox({ center, zoom, width, height }: Viewport): MercatorBox {
  const { x, y } = projectToMercator(center);
  const halfWidth = width / 2 / computeWorldSize(zoom);
  const halfHeight = height / 2 / computeWorldSize(zoom);
  return {
    left: x - halfWidth,
    top: Math.max(0, y - halfHeight),
    right: x + halfWidth,
    bottom: Math.min(1, y + halfHeight),
  };
}

export function computeViewportBounds(viewport: Viewport): Bounds {
  const { left, top, right, bottom } = computeViewportBox(viewport);
  const southWest = unprojectFromMercator({ x: left, y: bottom });
  const northEast = unprojectFromMercator({ x: right, y: top });
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}
