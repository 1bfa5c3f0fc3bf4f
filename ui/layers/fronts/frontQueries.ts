import type { FrontsResponse } from '@/core/api/generated';
import { FRONTS_SOURCE } from '@/core/fronts/source';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import type { TimestampedData } from '@/ui/layers/common/useLayerStatus';

export function useFrontsQuery(): SourceQuery<FrontsResponse> {
  return useSourceQuery(FRONTS_SOURCE, undefined);
}

/** Dates the layer by its analysis, because the publisher keeps serving an old bulletin when it issues no new one. */
export function useAnalysisTimeQuery(): SourceQuery<TimestampedData> {
  const query = useFrontsQuery();
  return { ...query, data: query.data && { updatedAt: query.data.validAt } };
}
