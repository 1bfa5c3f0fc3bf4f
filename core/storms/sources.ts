import { getStorm, getStorms, type Storm, type StormsResponse } from '@/core/api/generated';
import { zStorm, zStormsResponse } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
/** Older data means that the server's feeds or the phone's requests are failing. */
export const MAX_STORMS_AGE_MS = 30 * MINUTE_MS;

export const STORMS_SOURCE: DataSource<StormsResponse> = {
  id: 'storms',
  layerId: 'storms',
  refreshIntervalMs: REFRESH_INTERVAL_MS,
  cacheSchema: zStormsResponse,
  sendRequest: (options) => getStorms(options),
};

/** One storm with its cone, forecast points and synopsis. The server refuses it without Premium. */
export const PREMIUM_STORM_SOURCE: DataSource<Storm, { stormId: string }> = {
  id: 'premium-storm',
  layerId: 'storms',
  refreshIntervalMs: REFRESH_INTERVAL_MS,
  cacheSchema: zStorm,
  sendRequest: (options, path) => getStorm({ ...options, path }),
};
