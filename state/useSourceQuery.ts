import { useQuery, type QueryClient } from '@tanstack/react-query';

import { getErrorCode } from '@/core/api/errors';
import type { DataSource } from '@/core/sources/dataSource';
import { readCachedData, writeCachedData } from '@/core/sources/sourceCache';
import { SECOND_MS } from '@/core/time';

import { useIsOnline, useIsScreenActive } from './activity';
import { useServices } from './services';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export interface SourceQuery<Data> {
  /** The last good data, from the network or else from disk. Undefined without `errorCode` means loading. */
  data: Data | undefined;
  /** Set while the phone is offline or the last request failed, also when there is `data`. See `getErrorCode`. */
  errorCode: string | undefined;
  refetch(): Promise<unknown>;
}

/** Loads `source`, and polls it while the screen is active. */
export function useSourceQuery<Data, Params>(
  source: DataSource<Data, Params>,
  params: Params,
  isEnabled = true,
): SourceQuery<Data> {
  const { sourceLoader, files } = useServices();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();

  const { data, error, refetch } = useQuery({
    queryKey: ['source', source.layerId ?? null, source.id, params],
    queryFn: async ({ signal }) => {
      const loadedData = await sourceLoader.loadSource(source, params, signal);
      void writeCachedData(files, source, params, loadedData);
      return loadedData;
    },
    enabled: isEnabled && isScreenActive,
    staleTime: source.refreshIntervalMs,
    refetchInterval: ({ state }) => Math.min(source.refreshIntervalMs, state.error ? RETRY_INTERVAL_MS : Infinity),
  });

  const { data: cachedData, isLoading: isReadingCache } = useQuery({
    queryKey: ['cachedSource', source.id, params],
    queryFn: () => readCachedData(files, source, params),
    enabled: isEnabled && data === undefined,
    staleTime: 'static',
  });

  if (!isEnabled || (data === undefined && isReadingCache)) return { data: undefined, errorCode: undefined, refetch };
  const requestErrorCode = error ? getErrorCode(error) : undefined;
  return { data: data ?? cachedData ?? undefined, errorCode: isOnline ? requestErrorCode : 'unreachable', refetch };
}

/** Reloads the sources of `layerId` that are on screen, and the others when they next appear. */
export function invalidateLayerSources(queryClient: QueryClient, layerId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['source', layerId] });
}
