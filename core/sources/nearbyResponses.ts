import { computeDistanceKm, type Coordinates } from '@/core/geo/coordinates';
import type { FileCache } from '@/core/storage/fileCache';
import { MINUTE_MS } from '@/core/time';

import type { DataSource } from './dataSource';
import { listCachedPoints, readCachedData } from './sourceCache';

// About a storm's speed. It keeps a place across town, polled a moment later, from replacing the phone's response.
const AGE_PENALTY_MS_PER_KM = MINUTE_MS;
// The phone, the selected place and the alert place are polled together, so any of them can have the newest file.
const RECENT_FILE_COUNT = 3;

export interface PointResponse<Data> {
  point: Coordinates;
  data: Data;
}

/** The newest data within `radiusKm` of `center`, where distance adds to a response's age. */
export function selectNearbyData<Data extends { updatedAt: string }>(
  responses: PointResponse<Data>[],
  center: Coordinates,
  radiusKm: number,
): Data | undefined {
  return responses
    .map(({ point, data }) => ({ data, distanceKm: computeDistanceKm(point, center) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .map(({ data, distanceKm }) => ({ data, time: Date.parse(data.updatedAt) - distanceKm * AGE_PENALTY_MS_PER_KM }))
    .sort((first, second) => second.time - first.time)[0]?.data;
}

/** Reads only the nearest and the most recent copies within `radiusKm`, because parsing all would slow a launch. */
export async function readNearbyResponses<Data>(
  files: FileCache,
  source: DataSource<Data, Coordinates>,
  center: Coordinates,
  radiusKm: number,
): Promise<PointResponse<Data>[]> {
  const getDistanceKm = (point: Coordinates): number => computeDistanceKm(point, center);
  const points = (await listCachedPoints(files, source.id)).filter((point) => getDistanceKm(point) <= radiusKm);
  const pointsByDistance = [...points].sort((first, second) => getDistanceKm(first) - getDistanceKm(second));

  const responses: PointResponse<Data>[] = [];
  for (const point of new Set([...pointsByDistance.slice(0, 1), ...points.slice(-RECENT_FILE_COUNT)])) {
    const data = await readCachedData(files, source, point);
    if (data) responses.push({ point, data });
  }
  return responses;
}
