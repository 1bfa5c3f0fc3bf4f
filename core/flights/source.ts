import { findFlight, type Flight } from '@/core/api/generated';
import { zFlight } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

/** The parameter is the ident as the user typed it. */
export const FLIGHT_SOURCE: DataSource<Flight, string> = {
  id: 'flight',
  refreshIntervalMs: MINUTE_MS,
  cacheSchema: zFlight,
  sendRequest: (options, ident) => findFlight({ ...options, query: { ident } }),
};
