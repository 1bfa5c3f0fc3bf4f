import { getFronts, type FrontsResponse } from '@/core/api/generated';
import { zFrontsResponse } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import type { TimestampedData } from '@/ui/layers/common/useLayerStatus';

export const FRONTS_SOURCE: DataSource<FrontsResponse> = {
  id: 'fronts',
  layerId: 'fronts',
  refreshIntervalMs: 15 * MINUTE_MS,
  cacheSchema: zFrontsResponse,
  sendRequest: (options) => getFronts(options),
};

export function useFrontsQuery(): SourceQuery<FrontsResponse> {
  return useSourceQuery(FRONTS_SOURCE, undefined);
}

/** Dates the layer by its analysis, because the publisher keeps serving an old bulletin when it issues no new one. */
export function useAnalysisTimeQuery(): SourceQuery<TimestampedData> {
  const query = useFrontsQuery();
  return { ...query, data: query.data && { updatedAt: query.data.validAt } };
}
