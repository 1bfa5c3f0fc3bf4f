import type { LonLat } from '@/core/geo/coordinates';
import {
  computeViewportBox,
  computeWorldSize,
  unprojectFromMercator,
  type MercatorPoint,
  type Viewport,
} from '@/core/geo/viewport';

import { DASH_PERIOD } from './dashes';
import { sampleWind, type Wind, type WindGrid } from './windGrid';
import { CALM_SPEED_KMH } from './windText';

const SQUARE_POINTS_PER_LINE = 480;
const MAX_LINE_COUNT = 1400;
// Lines also start beyond the screen, so that its upwind edge and a short pan show no gap.
const MARGIN_POINTS = 60;
// Dashes are measured in line widths, so a wider line also has longer and faster particles.
const MIN_LINE_WIDTH = 1;
const MAX_LINE_WIDTH = 2.6;
const STEP_POINTS = 5;
// Multiples of these two ratios (the R2 sequence) cover a rectangle evenly, without visible rows.
const SEED_RATIO_X = 0.7548776662;
const SEED_RATIO_Y = 0.569840291;

export type Streamline = GeoJSON.Feature<GeoJSON.LineString, { speedKmh: number; lineWidth: number }>;

interface TracedPath {
  coordinates: LonLat[];
  meanSpeedKmh: number;
}

/** Four decimals are finer than a point at the highest zoom, and halve the JSON that crosses to the native map. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

/** Mercator preserves angles, so the wind's direction needs no correction for latitude. */
function moveDownwind({ x, y }: MercatorPoint, wind: Wind, length: number): MercatorPoint {
  return { x: x + (length * wind.eastwardKmh) / wind.speedKmh, y: y - (length * wind.northwardKmh) / wind.speedKmh };
}

/** Uses the midpoint method: following the wind at the start of each step would spiral out of a cyclone. */
function tracePath(grid: WindGrid, seed: MercatorPoint, stepLength: number, stepCount: number): TracedPath {
  const coordinates: LonLat[] = [];
  let point = seed;
  let speedSumKmh = 0;
  while (coordinates.length <= stepCount && point.y >= 0 && point.y <= 1) {
    const position = unprojectFromMercator(point);
    const wind = sampleWind(grid, position);
    if (wind.speedKmh < CALM_SPEED_KMH) break;
    coordinates.push([roundDegrees(position.lon), roundDegrees(position.lat)]);
    speedSumKmh += wind.speedKmh;

    const midpointWind = sampleWind(grid, unprojectFromMercator(moveDownwind(point, wind, stepLength / 2)));
    // Where winds meet head on, the line would zigzag across the boundary.
    const dotProduct = wind.eastwardKmh * midpointWind.eastwardKmh + wind.northwardKmh * midpointWind.northwardKmh;
    if (dotProduct <= 0) break;
    point = moveDownwind(point, midpointWind, stepLength);
  }
  return { coordinates, meanSpeedKmh: speedSumKmh / coordinates.length };
}

function listSeeds(viewport: Viewport): MercatorPoint[] {
  const width = viewport.width + 2 * MARGIN_POINTS;
  const height = viewport.height + 2 * MARGIN_POINTS;
  const { left, top, right, bottom } = computeViewportBox({ ...viewport, width, height });
  // Lines lengthen between whole zoom levels, so fewer fill the screen.
  const lineCount = (width * height) / SQUARE_POINTS_PER_LINE / 2 ** (viewport.zoom % 1);
  return Array.from({ length: Math.min(MAX_LINE_COUNT, lineCount) }, (_, index) => ({
    x: left + ((index * SEED_RATIO_X) % 1) * (right - left),
    y: top + ((index * SEED_RATIO_Y) % 1) * (bottom - top),
  }));
}

/** Each line runs downwind. Longitudes continue past ±180, so no line jumps across the world. */
export function buildStreamlines(grid: WindGrid, viewport: Viewport, maxSpeedKmh: number): Streamline[] {
  // MapLibre lays dashes out at the whole zoom level and scales them with the map.
  const worldSize = computeWorldSize(Math.floor(viewport.zoom));

  return listSeeds(viewport).flatMap((seed, index): Streamline[] => {
    const speedFraction = Math.min(1, sampleWind(grid, unprojectFromMercator(seed)).speedKmh / maxSpeedKmh);
    const lineWidth = MIN_LINE_WIDTH + speedFraction * (MAX_LINE_WIDTH - MIN_LINE_WIDTH);
    const periodPoints = DASH_PERIOD * lineWidth;
    const stepsPerPeriod = Math.round(periodPoints / STEP_POINTS);
    // In whole dash periods one particle enters as another leaves. Any other length makes the layer pulse.
    const stepCount = stepsPerPeriod * (1 + (index % 2));
    const { coordinates, meanSpeedKmh } = tracePath(grid, seed, periodPoints / stepsPerPeriod / worldSize, stepCount);
    if (coordinates.length < 2) return [];
    const properties = { speedKmh: Math.round(meanSpeedKmh), lineWidth };
    return [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }];
  });
}
