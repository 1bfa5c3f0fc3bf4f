import type { Storm, StormsResponse, StormSummary } from '@/core/api/generated';
import { PREMIUM_STORM_SOURCE, STORMS_SOURCE } from '@/core/storms/sources';
import { HOUR_MS } from '@/core/time';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

// The server keeps an earlier advisory's forecast for as long.
const MAX_FORECAST_LAG_MS = 12 * HOUR_MS;

export function useStormsQuery(): SourceQuery<StormsResponse> {
  return useSourceQuery(STORMS_SOURCE, undefined);
}

/** Without Premium it makes no request and has no data, not even a cached copy. */
export function usePremiumStormQuery(storm: StormSummary): SourceQuery<Storm> {
  const query = useSourceQuery(PREMIUM_STORM_SOURCE, { stormId: storm.id }, useEntitlement().premium);
  const isExpired = query.data && Date.parse(storm.updatedAt) - Date.parse(query.data.updatedAt) > MAX_FORECAST_LAG_MS;
  return isExpired ? { ...query, data: undefined } : query;
}
