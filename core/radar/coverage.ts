import type { Coordinates } from '@/core/geo/coordinates';
import { projectToMercator } from '@/core/geo/viewport';
import type { DecodedImage } from '@/core/png';

import type { Tile } from './tiles';

const MIN_UNCOVERED_ALPHA = 128;

export interface TilePosition {
  tile: Tile;
  /** From 0 to 1 within `tile`. */
  offsetX: number;
  offsetY: number;
}

export function computeTilePosition(coordinates: Coordinates, z: number): TilePosition {
  const point = projectToMercator(coordinates);
  const [x, y] = [(point.x % 1) * 2 ** z, point.y * 2 ** z];
  return { tile: { z, x: Math.floor(x), y: Math.floor(y) }, offsetX: x % 1, offsetY: y % 1 };
}

export function isPositionUncovered({ offsetX, offsetY }: TilePosition, maskTile: DecodedImage): boolean {
  const { width, height, rgba } = maskTile;
  const pixelIndex = Math.floor(offsetY * height) * width + Math.floor(offsetX * width);
  return (rgba[4 * pixelIndex + 3] ?? 0) >= MIN_UNCOVERED_ALPHA;
}
