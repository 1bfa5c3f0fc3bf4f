import { getAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { computeClockOffsetMs } from '@/core/clockOffset';
import type { StoredValue, ValueStore } from '@/core/storage/valueStore';
import { MINUTE_MS } from '@/core/time';

// A response that took longer has waited for a suspended app, so its date is old.
const MAX_RESPONSE_DELAY_MS = MINUTE_MS;

/** The server's clock minus the phone's. It is stored, so that it also corrects an offline launch. */
export const SERVER_CLOCK_OFFSET_MS: StoredValue<number> = {
  key: 'serverClockOffsetMs',
  version: 1,
  schema: z.number(),
  defaultValue: 0,
};

export function getServerTime(store: ValueStore): number {
  return Date.now() + store.getValue(SERVER_CLOCK_OFFSET_MS);
}

/** A cache can repeat the Date header of any response that it may store. */
function hasCurrentDate(headers: AxiosResponse['headers']): boolean {
  return Boolean(headers.date) && String(headers['cache-control']).includes('no-store');
}

async function storeClockOffset(store: ValueStore, offsetMs: number): Promise<void> {
  await store.hydrate();
  if (offsetMs !== store.getValue(SERVER_CLOCK_OFFSET_MS)) await store.setValue(SERVER_CLOCK_OFFSET_MS, offsetMs);
}

/** Returns a copy of `http` whose responses keep SERVER_CLOCK_OFFSET_MS current. */
export function trackServerClock(http: AxiosInstance, store: ValueStore): AxiosInstance {
  return http.create({
    adapter: async (config) => {
      const startTime = Date.now();
      const response = await getAdapter(http.defaults.adapter)(config);
      if (hasCurrentDate(response.headers) && Date.now() - startTime < MAX_RESPONSE_DELAY_MS) {
        storeClockOffset(store, computeClockOffsetMs(response.headers)).catch((error: unknown) =>
          console.warn('Could not store the server clock offset', error),
        );
      }
      return response;
    },
  });
}
