import { useMemo } from 'react';

import { useNow } from './useNow';

/**
 * Keeps its result's identity until a record expires, so a clock tick serializes no map source.
 * `getExpiryTime` returns epoch milliseconds and must be defined at module level.
 */
export function useUnexpiredRecords<Item>(
  records: Item[] | undefined,
  getExpiryTime: (record: Item) => number,
): Item[] {
  const now = useNow();
  const lastExpiryTime = Math.max(0, ...(records ?? []).map(getExpiryTime).filter((time) => time <= now));
  return useMemo(
    () => (records ?? []).filter((record) => getExpiryTime(record) > lastExpiryTime),
    [records, getExpiryTime, lastExpiryTime],
  );
}
