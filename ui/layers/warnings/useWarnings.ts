import type { WarningOutline, WarningsResponse } from '@/core/api/generated';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';
import { useUnexpiredRecords } from '@/state/useUnexpiredRecords';

function getEndTime({ endsAt }: WarningOutline): number {
  return Date.parse(endsAt);
}

export function useWarnings(): { query: SourceQuery<WarningsResponse>; warnings: WarningOutline[] } {
  const query = useSourceQuery(WARNINGS_SOURCE, undefined);
  return { query, warnings: useUnexpiredRecords(query.data?.warnings, getEndTime) };
}
