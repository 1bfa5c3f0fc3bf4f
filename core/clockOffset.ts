import type { AxiosResponse } from 'axios';

import { MINUTE_MS, SECOND_MS } from './time';

/** The sender's clock minus the phone's, rounded to whole minutes to hide latency. 0 without a valid Date header. */
export function computeClockOffsetMs({ date, age = 0 }: AxiosResponse['headers']): number {
  // Age is the time that the response has spent in a cache.
  const senderTime = Date.parse(String(date)) + Number(age) * SECOND_MS;
  return Math.round((senderTime - Date.now()) / MINUTE_MS) * MINUTE_MS || 0;
}
