import { selectCachedLoop } from '@/core/radar/cachedFrames';
import { selectTiles } from '@/core/radar/tiles';
import { HOME_COORDINATES } from '@/dev/fakes/location';

const VIEWPORT = { center: HOME_COORDINATES, zoom: 7, width: 390, height: 844 };

const buildTiles = (time: number, zoom = 7) => selectTiles({ ...VIEWPORT, zoom }).map((tile) => ({ ...tile, time }));

it('leaves out a frame that lacks a tile in view', () => {
  const { frames } = selectCachedLoop([...buildTiles(1), ...buildTiles(2).slice(1)], VIEWPORT);

  expect(frames.map(({ time }) => time)).toEqual([1]);
});

it('plays coarser tiles of a frame until the sharper ones are complete', () => {
  const { frames } = selectCachedLoop([...buildTiles(1, 6), ...buildTiles(2, 6), ...buildTiles(2)], VIEWPORT);

  expect(frames.map(({ tileZoom }) => tileZoom)).toEqual([6, 7]);
});

it('keeps partial frames, and says so, when none covers the view', () => {
  const loop = selectCachedLoop(buildTiles(1), { ...VIEWPORT, zoom: 5 });

  expect(loop).toMatchObject({ frames: [{ time: 1 }], isViewCached: false });
});

it('gives a frame a new id when a tile in view arrives', () => {
  const getFrameId = (tileCount: number) => selectCachedLoop(buildTiles(1).slice(0, tileCount), VIEWPORT).frames[0]?.id;

  expect(getFrameId(2)).not.toBe(getFrameId(1));
});
