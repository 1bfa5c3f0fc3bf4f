import { getWarningMessage, getWarnings, type WarningsResponse, type WeatherWarning } from '@/core/api/generated';
import { zWarningsResponse, zWeatherWarning } from '@/core/api/generated/zod.gen';
import type { DataSource } from '@/core/sources/dataSource';
import { HOUR_MS, MINUTE_MS } from '@/core/time';

export const WARNINGS_SOURCE: DataSource<WarningsResponse> = {
  id: 'warnings',
  layerId: 'warnings',
  refreshIntervalMs: MINUTE_MS,
  cacheSchema: zWarningsResponse,
  sendRequest: (options) => getWarnings(options),
};

/** Takes a message id. A message never changes, because an update has a new id. */
export const WARNING_MESSAGE_SOURCE: DataSource<WeatherWarning, string> = {
  id: 'warning-message',
  refreshIntervalMs: HOUR_MS,
  cacheSchema: zWeatherWarning,
  sendRequest: (options, messageId) => getWarningMessage({ ...options, path: { message_id: messageId } }),
};
