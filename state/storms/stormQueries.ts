import type { Storm, StormsResponse } from '@/core/api/generated';
import { PREMIUM_STORM_SOURCE, STORMS_SOURCE } from '@/core/storms/sources';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

export function useStormsQuery(): SourceQuery<StormsResponse> {
  return useSourceQuery(STORMS_SOURCE, undefined);
}

/** Without Premium it makes no request and has no data, not even a cached copy. */
export function usePremiumStormQuery(stormId: string): SourceQuery<Storm> {
  return useSourceQuery(PREMIUM_STORM_SOURCE, { stormId }, useEntitlement().premium);
}
