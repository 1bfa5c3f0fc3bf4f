import type { Coordinates } from '@/core/geo/coordinates';
import { pruneDirectory, type FileCache } from '@/core/storage/fileCache';

import type { DataSource } from './dataSource';

// These are files because Android's AsyncStorage cannot read an entry over 2 MB, such as a month of quakes.

// Enough for every saved place and the recent positions of the phone.
const MAX_FILES_PER_SOURCE = 32;
// The name that `buildCachePath` gives to `Coordinates`.
const POINT_FILE_NAME = /^_lat_(-?[\d.]+)_lon_(-?[\d.]+)_\.json$/;

function buildCacheDirectory(sourceId: string): string {
  return `source-${sourceId}`;
}

function buildCachePath(sourceId: string, params: unknown): string {
  return `${buildCacheDirectory(sourceId)}/${JSON.stringify(params ?? 'all').replace(/[^\w.-]+/g, '_')}.json`;
}

/** The points that have a copy, least recently written first. Empty if the directory cannot be read. */
export async function listCachedPoints(files: FileCache, sourceId: string): Promise<Coordinates[]> {
  const fileNames = await files.listFiles(buildCacheDirectory(sourceId)).catch(() => []);
  return fileNames.flatMap((fileName) => {
    const match = POINT_FILE_NAME.exec(fileName);
    return match ? [{ lat: Number(match[1]), lon: Number(match[2]) }] : [];
  });
}

/** Returns null if the copy is missing, corrupt or in another release's format. */
export async function readCachedData<Data, Params>(
  files: FileCache,
  source: DataSource<Data, Params>,
  params: Params,
): Promise<Data | null> {
  try {
    return source.cacheSchema?.parse(JSON.parse(await files.readText(buildCachePath(source.id, params)))) ?? null;
  } catch {
    return null;
  }
}

export async function writeCachedData<Data, Params>(
  files: FileCache,
  source: DataSource<Data, Params>,
  params: Params,
  data: Data,
): Promise<void> {
  if (!source.cacheSchema) return;
  try {
    await files.writeFile(buildCachePath(source.id, params), JSON.stringify(data));
    await pruneDirectory(files, buildCacheDirectory(source.id), MAX_FILES_PER_SOURCE);
  } catch (error) {
    // A full disk must not hide data that was just downloaded.
    console.warn(`Could not cache source ${source.id}`, error);
  }
}
