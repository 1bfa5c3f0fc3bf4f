import { useQuery, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';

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

interface SourceRequest<Data> extends SourceQuery<Data> {
  /** The code of the failure that is being retried. */
  retriedErrorCode?: string;
}

/** TanStack Query clears `error` during each retry of a query without data, but keeps `errorUpdatedAt`. */
function useLastErrorCode(error: Error | null, errorUpdatedAt: number): string | undefined {
  const [last, setLast] = useState({ error, errorUpdatedAt });
  if (errorUpdatedAt !== last.errorUpdatedAt) setLast({ error, errorUpdatedAt });
  return errorUpdatedAt > 0 ? getErrorCode(last.error) : undefined;
}

/** The query key of `source`, without its last element, the parameters. */
export function buildSourceKey<Data, Params>(source: DataSource<Data, Params>): QueryKey {
  return ['source', source.layerId ?? null, source.id];
}

/** The network half of `useSourceQuery`: it writes the copy on disk but does not read it. */
export function useSourceRequest<Data, Params>(
  source: DataSource<Data, Params>,
  params: Params,
  isEnabled: boolean,
): SourceRequest<Data> {
  const { sourceLoader, files } = useServices();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();

  const { data, error, errorUpdatedAt, refetch } = useQuery({
    queryKey: [...buildSourceKey(source), params],
    queryFn: async ({ signal }) => {
      const loadedData = await sourceLoader.loadSource(source, params, signal);
      void writeCachedData(files, source, params, loadedData);
      return loadedData;
    },
    enabled: isEnabled && isScreenActive,
    staleTime: source.refreshIntervalMs,
    refetchInterval: ({ state }) => Math.min(source.refreshIntervalMs, state.error ? RETRY_INTERVAL_MS : Infinity),
  });
  const lastErrorCode = useLastErrorCode(error, errorUpdatedAt);

  if (!isEnabled) return { data: undefined, errorCode: undefined, refetch };
  const requestErrorCode = error ? getErrorCode(error) : undefined;
  const retriedErrorCode = data === undefined ? lastErrorCode : undefined;
  return { data, errorCode: isOnline ? requestErrorCode : 'unreachable', retriedErrorCode, refetch };
}

/** Combines `request` with the `data` to show. A failure is withheld while the disk may still supply data. */
export function buildSourceQuery<Data>(
  { errorCode, retriedErrorCode, refetch }: SourceRequest<Data>,
  data: Data | undefined,
  isReadingCache: boolean,
): SourceQuery<Data> {
  // A retry shows as loading only without data. Old data would otherwise look current until the retry fails.
  if (data !== undefined) return { data, errorCode: errorCode ?? retriedErrorCode, refetch };
  return { data, errorCode: isReadingCache ? undefined : errorCode, refetch };
}

/** Loads `source`, and polls it while the screen is active. Until it responds, returns the copy on disk. */
export function useSourceQuery<Data, Params>(
  source: DataSource<Data, Params>,
  params: Params,
  isEnabled = true,
): SourceQuery<Data> {
  const { files } = useServices();
  const request = useSourceRequest(source, params, isEnabled);
  const needsFallback = isEnabled && request.data === undefined;

  const { data: cachedData, isLoading: isReadingCache } = useQuery({
    queryKey: ['cachedSource', source.id, params],
    queryFn: () => readCachedData(files, source, params),
    enabled: needsFallback,
    staleTime: 'static',
  });

  return needsFallback ? buildSourceQuery(request, cachedData ?? undefined, isReadingCache) : request;
}

/** Reloads the sources of `layerId` that are on screen, and the others when they next appear. */
export function invalidateLayerSources(queryClient: QueryClient, layerId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['source', layerId] });
}
