import { reverseGeocode, searchLocations, type GeocodingResult, type SearchLocationsData } from '@/core/api/generated';
import { zGeocodingResult } from '@/core/api/generated/zod.gen';
import type { Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { DAY_MS } from '@/core/time';

export const LOCATION_SEARCH_SOURCE: DataSource<GeocodingResult[], SearchLocationsData['query']> = {
  id: 'location-search',
  refreshIntervalMs: DAY_MS,
  sendRequest: (options, query) => searchLocations({ ...options, query }),
};

export const NEAREST_TOWN_SOURCE: DataSource<GeocodingResult, Coordinates> = {
  id: 'nearest-town',
  refreshIntervalMs: DAY_MS,
  cacheSchema: zGeocodingResult,
  sendRequest: (options, query) => reverseGeocode({ ...options, query }),
};
