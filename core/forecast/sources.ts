import { z } from 'zod';

import { getForecast, getMinuteForecast, type Forecast, type MinuteForecast } from '@/core/api/generated';
import { zForecast, zMinuteForecast } from '@/core/api/generated/zod.gen';
import type { Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';

/** The model runs every 6 hours, so older data has missed a run. */
export const MAX_MODEL_AGE_MS = 12 * HOUR_MS;

export interface ReceivedMinuteForecast extends MinuteForecast {
  /** By the phone's clock, so that countdowns are right even if that clock is set wrong. */
  receivedAt: number;
}

export const FORECAST_SOURCE: DataSource<Forecast, Coordinates> = {
  id: 'forecast',
  refreshIntervalMs: 10 * MINUTE_MS,
  cacheSchema: zForecast,
  sendRequest: (options, query) => getForecast({ ...options, query }),
};

export const MINUTE_FORECAST_SOURCE: DataSource<ReceivedMinuteForecast, Coordinates> = {
  id: 'minute-forecast',
  // Under a minute, so that the server's summary is replaced before its minutes need recounting.
  refreshIntervalMs: 50 * SECOND_MS,
  cacheSchema: zMinuteForecast.extend({ receivedAt: z.number() }),
  sendRequest: async (options, query) => {
    const { data } = await getMinuteForecast({ ...options, query });
    return { data: { ...data, receivedAt: Date.now() } };
  },
};
