import type { Flight } from '@/core/api/generated';
import { MAX_POSITION_AGE_MS } from '@/core/flights/flight';
import { FLIGHT_SOURCE } from '@/core/flights/source';
import { useNow } from '@/state/useNow';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

/** An empty `ident` makes no requests. */
export function useFlightQuery(ident: string): SourceQuery<Flight> {
  const query = useSourceQuery(FLIGHT_SOURCE, ident, ident !== '');
  const now = useNow();
  const isExpired = query.data && now - Date.parse(query.data.updatedAt) > MAX_POSITION_AGE_MS;
  return isExpired ? { ...query, data: undefined } : query;
}
