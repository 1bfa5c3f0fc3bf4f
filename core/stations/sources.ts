import {
  getGateReading,
  getStationScan,
  listStations,
  type GateReading,
  type StationListing,
  type StationScan,
} from '@/core/api/generated';
import { zStationListing } from '@/core/api/generated/zod.gen';
import type { Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

import type { Product } from './selection';

export interface ScanParams {
  stationId: string;
  product: Product;
  tilt: number;
}

export const STATIONS_SOURCE: DataSource<StationListing[]> = {
  id: 'stations',
  refreshIntervalMs: 3 * MINUTE_MS,
  cacheSchema: zStationListing.array(),
  sendRequest: (options) => listStations(options),
};

// No copy is kept for offline use: without its tiles, a scan would look like a clear sky.
export const STATION_SCAN_SOURCE: DataSource<StationScan, ScanParams & { frameCount: number }> = {
  id: 'stationScan',
  refreshIntervalMs: 20 * SECOND_MS,
  sendRequest: (options, { stationId, ...query }) => getStationScan({ ...options, path: { stationId }, query }),
};

export const GATE_READING_SOURCE: DataSource<GateReading, Coordinates & { stationId: string; frameId: string }> = {
  id: 'gateReading',
  refreshIntervalMs: HOUR_MS,
  sendRequest: (options, { lat, lon, ...path }) => getGateReading({ ...options, path, query: { lat, lon } }),
};
