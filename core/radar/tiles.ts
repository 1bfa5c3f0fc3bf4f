import { computeViewportBox, type MercatorBox, type Viewport } from '@/core/geo/viewport';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

// Above this zoom the provider answers 200 with an image of an error text.
export const MAX_TILE_ZOOM = 7;
// 13 frames of 6 tiles fit in the provider's 100 requests a minute.
export const MAX_TILES_PER_FRAME = 6;

function listTilesInBox({ left, top, right, bottom }: MercatorBox, z: number): Tile[] {
  const tileCount = 2 ** z;
  const firstColumn = Math.floor(left * tileCount);
  const columnCount = Math.min(tileCount, Math.ceil(right * tileCount) - firstColumn);
  const tiles: Tile[] = [];
  for (let y = Math.floor(top * tileCount); y < bottom * tileCount; y++) {
    for (let column = firstColumn; column < firstColumn + columnCount; column++) {
      tiles.push({ z, x: ((column % tileCount) + tileCount) % tileCount, y });
    }
  }
  return tiles;
}

/** The sharpest zoom at which MAX_TILES_PER_FRAME tiles cover `viewport`. */
export function selectTileZoom(viewport: Viewport): number {
  const box = computeViewportBox(viewport);
  // MapLibre reads a 256-point source at this zoom, and never falls back to a higher one.
  let zoom = Math.min(MAX_TILE_ZOOM, Math.round(viewport.zoom) + 1);
  while (listTilesInBox(box, zoom).length > MAX_TILES_PER_FRAME) zoom--;
  return zoom;
}

export function selectTiles(viewport: Viewport): Tile[] {
  return listTilesInBox(computeViewportBox(viewport), selectTileZoom(viewport));
}

/** The fraction of `box` that `tile` covers, including the tile's copies beyond the antimeridian. */
export function computeCoveredFraction({ z, x, y }: Tile, box: MercatorBox): number {
  const tileSize = 2 ** -z;
  const measureOverlap = (tileStart: number, start: number, end: number): number =>
    Math.max(0, Math.min(tileStart + tileSize, end) - Math.max(tileStart, start)) / (end - start);
  const widthFraction = [-1, 0, 1].reduce(
    (sum, worldOffset) => sum + measureOverlap(x * tileSize + worldOffset, box.left, box.right),
    0,
  );
  return widthFraction * measureOverlap(y * tileSize, box.top, box.bottom);
}

export function fillTileTemplate(template: string, { z, x, y }: Tile): string {
  return template.replace('{z}', String(z)).replace('{x}', String(x)).replace('{y}', String(y));
}
