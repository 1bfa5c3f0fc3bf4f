import { MAX_CACHED_TILE_COUNT, TileCache } from '@/core/radar/tileCache';
import { HOUR_MS } from '@/core/time';
import { createMemoryFileCache } from '@/dev/fakes/storage';

const TILE = { time: HOUR_MS, z: 7, x: 29, y: 48 };
const BYTES = new Uint8Array(1);

it('finds its tiles after a restart', async () => {
  const files = createMemoryFileCache();
  await new TileCache(files, 'radar').writeTile(TILE, BYTES);
  const restartedCache = new TileCache(files, 'radar');

  await restartedCache.scanDirectory();

  expect(restartedCache.getTiles()).toEqual([TILE]);
});

it('forgets tiles that the system has deleted', async () => {
  const files = createMemoryFileCache();
  const cache = new TileCache(files, 'radar');
  await cache.writeTile(TILE, BYTES);
  await files.clear();

  await cache.scanDirectory();

  expect(cache.getTiles()).toEqual([]);
});

it('keeps its tiles when the disk is full', async () => {
  const files = createMemoryFileCache();
  const cache = new TileCache(files, 'radar');
  await cache.writeTile(TILE, BYTES);
  files.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await expect(cache.writeTile({ ...TILE, time: 9 * HOUR_MS }, BYTES)).rejects.toThrow('ENOSPC');

  expect(cache.getTiles()).toEqual([TILE]);
});

it('deletes tiles that are older than the longest loop', async () => {
  const files = createMemoryFileCache();
  const cache = new TileCache(files, 'radar');
  await cache.writeTile(TILE, BYTES);

  await cache.writeTile({ ...TILE, time: 4 * HOUR_MS }, BYTES);

  expect(await files.listFiles('radar')).toEqual([`${4 * HOUR_MS}_7_29_48.png`]);
});

it('bounds the number of files', async () => {
  const files = createMemoryFileCache();
  const cache = new TileCache(files, 'radar');

  for (let x = 0; x <= MAX_CACHED_TILE_COUNT; x++) await cache.writeTile({ ...TILE, x }, BYTES);

  expect(files.contentByPath.size).toBe(MAX_CACHED_TILE_COUNT);
});
