import {
  getAlert,
  getAlertStatus,
  getWarningsAtPoint,
  listAlerts,
  type AlertEvent,
  type AlertPage,
  type AlertStatus,
  type PointWarningsResponse,
} from '@/core/api/generated';
import { zAlertEvent, zAlertPage, zPointWarningsResponse } from '@/core/api/generated/zod.gen';
import type { Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

const PAGE_SIZE = 50;

// These stand in for layer ids, so that `invalidateLayerSources` refreshes their sources.
export const ALERT_LIST_KEY = 'alerts';
export const ALERT_STATUS_KEY = 'alertStatus';

/** The parameter is a cursor, or undefined for the newest page. */
export const ALERT_PAGE_SOURCE: DataSource<AlertPage, number | undefined> = {
  id: 'alertPage',
  layerId: ALERT_LIST_KEY,
  refreshIntervalMs: 5 * MINUTE_MS,
  cacheSchema: zAlertPage,
  sendRequest: (options, cursor) => listAlerts({ ...options, query: { cursor, limit: PAGE_SIZE } }),
};

export const ALERT_SOURCE: DataSource<AlertEvent, string> = {
  id: 'alert',
  refreshIntervalMs: HOUR_MS,
  cacheSchema: zAlertEvent,
  sendRequest: (options, alertId) => getAlert({ ...options, path: { alert_id: alertId } }),
};

// Never cached: an old answer would claim that alerts are working.
export const ALERT_STATUS_SOURCE: DataSource<AlertStatus> = {
  id: 'alertStatus',
  layerId: ALERT_STATUS_KEY,
  refreshIntervalMs: 10 * SECOND_MS,
  sendRequest: (options) => getAlertStatus(options),
};

export const POINT_WARNINGS_SOURCE: DataSource<PointWarningsResponse, Coordinates> = {
  id: 'pointWarnings',
  layerId: 'warnings',
  refreshIntervalMs: MINUTE_MS,
  cacheSchema: zPointWarningsResponse,
  sendRequest: (options, query) => getWarningsAtPoint({ ...options, query }),
};
