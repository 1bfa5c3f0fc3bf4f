import { getFires, type FiresResponse } from '@/core/api/generated';
import { zFiresResponse } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

export const FIRES_SOURCE: DataSource<FiresResponse> = {
  id: 'fires',
  layerId: 'fires',
  refreshIntervalMs: 10 * MINUTE_MS,
  cacheSchema: zFiresResponse,
  sendRequest: (options) => getFires(options),
};
