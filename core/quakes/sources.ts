import { getQuakes, type QuakesResponse } from '@/core/api/generated';
import { zQuakesResponse } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { HOUR_MS, MINUTE_MS } from '@/core/time';

import type { QuakeFilter } from './quakeFilter';

// The feed changes every minute and a month can hold 15,000 events, so only the last day follows each change.
export const RECENT_AGE_HOURS = 24;
// Most events are weaker than this.
const MINOR_MAGNITUDE = 2.5;

export const RECENT_QUAKES_SOURCE: DataSource<QuakesResponse> = {
  id: 'recent-quakes',
  layerId: 'quakes',
  refreshIntervalMs: 2 * MINUTE_MS,
  cacheSchema: zQuakesResponse,
  sendRequest: (options) => getQuakes({ ...options, query: { ageHours: RECENT_AGE_HOURS } }),
};

export const QUAKE_HISTORY_SOURCE: DataSource<QuakesResponse, QuakeFilter> = {
  id: 'quake-history',
  refreshIntervalMs: 30 * MINUTE_MS,
  cacheSchema: zQuakesResponse,
  sendRequest: (options, query) => getQuakes({ ...options, query }),
};

/** Requests one of two magnitude limits, so that dragging the slider does not send a request for each step. */
export function buildHistoryParams({ minMag, ageHours }: QuakeFilter): QuakeFilter {
  return { minMag: minMag < MINOR_MAGNITUDE ? 0 : MINOR_MAGNITUDE, ageHours };
}

/** Events before this time come from `history`, and the others from the recent source. Both sources cover it. */
export function computeSplitTime(history: QuakesResponse | undefined): number {
  return history ? Date.parse(history.updatedAt) - (RECENT_AGE_HOURS / 2) * HOUR_MS : 0;
}
