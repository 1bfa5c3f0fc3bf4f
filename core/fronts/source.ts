import { getFronts, type FrontsResponse } from '@/core/api/generated';
import { zFrontsResponse } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

export const FRONTS_SOURCE: DataSource<FrontsResponse> = {
  id: 'fronts',
  layerId: 'fronts',
  refreshIntervalMs: 15 * MINUTE_MS,
  cacheSchema: zFrontsResponse,
  sendRequest: (options) => getFronts(options),
};
