import type { AviationAdvisories, AviationAdvisory } from '@/core/api/generated';
import { getAdvisoryExpiryTime } from '@/core/aviation/advisories';
import { ADVISORIES_SOURCE } from '@/core/aviation/sources';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import { useUnexpiredRecords } from '@/state/useUnexpiredRecords';

export function useAdvisoriesQuery(): SourceQuery<AviationAdvisories> {
  return useSourceQuery(ADVISORIES_SOURCE, undefined);
}

export function useAdvisories(): AviationAdvisory[] {
  return useUnexpiredRecords(useAdvisoriesQuery().data?.advisories, getAdvisoryExpiryTime);
}
