import {
  getAirports,
  getAviationAdvisories,
  type Airports,
  type AviationAdvisories,
  type GetAirportsData,
} from '@/core/api/generated';
import { zAirports, zAviationAdvisories } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { MINUTE_MS } from '@/core/time';

export const AVIATION_LAYER_ID = 'aviation';

export const ADVISORIES_SOURCE: DataSource<AviationAdvisories> = {
  id: 'aviation-advisories',
  layerId: AVIATION_LAYER_ID,
  refreshIntervalMs: 5 * MINUTE_MS,
  cacheSchema: zAviationAdvisories,
  sendRequest: (options) => getAviationAdvisories(options),
};

export const AIRPORTS_SOURCE: DataSource<Airports, GetAirportsData['query']> = {
  id: 'airports',
  layerId: AVIATION_LAYER_ID,
  refreshIntervalMs: 5 * MINUTE_MS,
  cacheSchema: zAirports,
  sendRequest: (options, bounds) => getAirports({ ...options, query: bounds }),
};
