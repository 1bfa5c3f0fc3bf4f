import { useMemo } from 'react';

import type { WarningOutline, WarningsResponse } from '@/core/api/generated';
import { findLastExpiryTime, selectUnexpiredWarnings } from '@/core/warnings/outlines';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { useNow } from '@/state/useNow';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

/** `warnings` omits expired ones, and keeps its identity until one changes or expires. */
export function useWarnings(): { query: SourceQuery<WarningsResponse>; warnings: WarningOutline[] } {
  const query = useSourceQuery(WARNINGS_SOURCE, undefined);
  const loadedWarnings = query.data?.warnings;
  const expiryTime = findLastExpiryTime(loadedWarnings ?? [], useNow());
  const warnings = useMemo(
    () => selectUnexpiredWarnings(loadedWarnings ?? [], expiryTime),
    [loadedWarnings, expiryTime],
  );
  return { query, warnings };
}
