import { getWinds, type WindField } from '@/core/api/generated';
import { zWindField } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

export const WINDS_SOURCE: DataSource<WindField, Pick<WindField, 'level'>> = {
  id: 'winds',
  layerId: 'winds',
  refreshIntervalMs: 30 * MINUTE_MS,
  cacheSchema: zWindField,
  sendRequest: (options, query) => getWinds({ ...options, query }),
};
