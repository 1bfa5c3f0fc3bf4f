import type { LonLat } from '@/core/geo/coordinates';
import {
  computeViewportBox,
  computeWorldSize,
  unprojectFromMercator,
  type MercatorPoint,
  type Viewport,
} from '@/core/geo/viewport';

import { sampleWind, type WindGrid } from './windGrid';
import { CALM_SPEED_KMH } from './windText';

const STREAMLINE_COUNT = 1100;
// Lines also start beyond the screen, so that its upwind edge and a short pan show no gap.
const MARGIN_POINTS = 60;
const STEP_POINTS = 8;
// Lengths vary, or every particle would reach the end of its line at the same moment.
const MIN_POSITION_COUNT = 7;
const POSITION_COUNT_VARIANTS = 5;
// Multiples of these two ratios (the R2 sequence) cover a rectangle evenly, without visible rows.
const SEED_RATIO_X = 0.7548776662;
const SEED_RATIO_Y = 0.569840291;

export type Streamline = GeoJSON.Feature<GeoJSON.LineString, { speedKmh: number }>;

/** Four decimals are finer than a point at the highest zoom, and halve the JSON that crosses to the native map. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

/** Mercator preserves angles, so the wind's direction needs no correction for latitude. */
function traceStreamline(grid: WindGrid, seed: MercatorPoint, stepLength: number, positionCount: number): Streamline[] {
  const coordinates: LonLat[] = [];
  const point = { ...seed };
  let speedSumKmh = 0;
  while (coordinates.length < positionCount && point.y >= 0 && point.y <= 1) {
    const position = unprojectFromMercator(point);
    const { eastwardKmh, northwardKmh, speedKmh } = sampleWind(grid, position);
    if (speedKmh < CALM_SPEED_KMH) break;
    coordinates.push([roundDegrees(position.lon), roundDegrees(position.lat)]);
    speedSumKmh += speedKmh;
    point.x += (stepLength * eastwardKmh) / speedKmh;
    point.y -= (stepLength * northwardKmh) / speedKmh;
  }
  if (coordinates.length < 2) return [];
  const properties = { speedKmh: Math.round(speedSumKmh / coordinates.length) };
  return [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
}

/** Each line runs downwind. Longitudes continue past ±180, so no line jumps across the world. */
export function buildStreamlines(grid: WindGrid, viewport: Viewport): Streamline[] {
  const { left, top, right, bottom } = computeViewportBox({
    ...viewport,
    width: viewport.width + 2 * MARGIN_POINTS,
    height: viewport.height + 2 * MARGIN_POINTS,
  });
  const stepLength = STEP_POINTS / computeWorldSize(viewport.zoom);
  const seeds = Array.from({ length: STREAMLINE_COUNT }, (_, index) => ({
    x: left + ((index * SEED_RATIO_X) % 1) * (right - left),
    y: top + ((index * SEED_RATIO_Y) % 1) * (bottom - top),
  }));
  return seeds.flatMap((seed, index) =>
    traceStreamline(grid, seed, stepLength, MIN_POSITION_COUNT + (index % POSITION_COUNT_VARIANTS)),
  );
}
