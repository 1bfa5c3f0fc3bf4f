import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import type { Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { readNearbyResponses, selectNearbyData, type PointResponse } from '@/core/sources/nearbyResponses';

import { useServices } from './services';
import { buildSourceKey, buildSourceQuery, useSourceRequest, type SourceQuery } from './useSourceQuery';

/** Every response in memory: those that the server sent, then those that were read from disk for any point. */
function listKnownResponses<Data>(
  queryClient: QueryClient,
  source: DataSource<Data, Coordinates>,
): PointResponse<Data>[] {
  const receivedResponses = queryClient
    .getQueriesData<Data>({ queryKey: buildSourceKey(source) })
    .flatMap(([queryKey, data]) => (data ? [{ point: queryKey.at(-1) as Coordinates, data }] : []));
  const diskResponses = queryClient
    .getQueriesData<PointResponse<Data>[]>({ queryKey: ['cachedNearby', source.id] })
    .flatMap(([, responses = []]) => responses);
  return [...receivedResponses, ...diskResponses];
}

/**
 * Unless `point` has a current response, returns the newest one within `radiusKm`, from memory or disk.
 * Each move starts a new request, and the data must outlast that request's delay or failure.
 */
export function useNearbyQuery<Data extends { updatedAt: string }>(
  source: DataSource<Data, Coordinates>,
  point: Coordinates | null,
  radiusKm: number,
): SourceQuery<Data> {
  const { files } = useServices();
  const queryClient = useQueryClient();
  const center = point ?? { lat: 0, lon: 0 };
  const request = useSourceRequest(source, center, point !== null);
  const pointQuery = queryClient.getQueryCache().find({ queryKey: [...buildSourceKey(source), center] });
  const needsFallback = point !== null && (pointQuery?.isStaleByTime(source.refreshIntervalMs) ?? true);

  const { isLoading: isReadingCache } = useQuery({
    queryKey: ['cachedNearby', source.id, center, radiusKm],
    queryFn: () => readNearbyResponses(files, source, center, radiusKm),
    enabled: needsFallback,
    // `listKnownResponses` reads the data from the query cache, where access is not tracked.
    notifyOnChangeProps: ['data', 'isLoading'],
  });
  if (!needsFallback) return request;

  const nearbyData = selectNearbyData(listKnownResponses(queryClient, source), center, radiusKm);
  return buildSourceQuery(request, nearbyData, isReadingCache);
}
