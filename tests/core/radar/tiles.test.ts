import fc from 'fast-check';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/cameraTarget';
import { computeViewportBox } from '@/core/geo/viewport';
import { computeCoveredFraction, MAX_TILE_ZOOM, MAX_TILES_PER_FRAME, selectTiles } from '@/core/radar/tiles';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

const generateNumber = (min: number, max: number) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const viewports = fc.record({
  center: fc.record({ lat: generateNumber(-85, 85), lon: generateNumber(-180, 180) }),
  zoom: generateNumber(MIN_ZOOM, MAX_ZOOM),
  width: fc.integer({ min: 320, max: 430 }),
  height: fc.integer({ min: 568, max: 932 }),
});

it('selects at most six tiles for any view', () => {
  fc.assert(
    fc.property(viewports, (viewport) => expect(selectTiles(viewport).length).toBeLessThanOrEqual(MAX_TILES_PER_FRAME)),
  );
});

it('covers any view exactly once', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const fractions = selectTiles(viewport).map((tile) => computeCoveredFraction(tile, computeViewportBox(viewport)));
      expect(fractions.reduce((sum, fraction) => sum + fraction)).toBeCloseTo(1, 6);
    }),
  );
});

it('selects only tiles that the provider has', () => {
  fc.assert(
    fc.property(viewports, (viewport) => {
      const invalidTiles = selectTiles(viewport).filter(
        ({ z, x, y }) => z > MAX_TILE_ZOOM || Math.min(x, y) < 0 || Math.max(x, y) >= 2 ** z,
      );
      expect(invalidTiles).toEqual([]);
    }),
  );
});

it('selects the tile that contains Bordeaux', () => {
  expect(selectTiles({ center: { lat: 44.84, lon: -0.58 }, zoom: 10, width: 390, height: 844 })).toEqual([
    { z: 7, x: 63, y: 46 },
  ]);
});

it('selects tiles on both sides of the antimeridian', () => {
  const tiles = selectTiles({ center: { lat: -17, lon: 179.9 }, zoom: 7, width: 390, height: 844 });

  expect(new Set(tiles.map(({ x }) => x))).toEqual(new Set([127, 0]));
});
