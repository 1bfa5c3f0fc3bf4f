import type { StormsResponse, StormSummary } from '@/core/api/generated';
import { DAY_MS } from '@/core/time';

import { MAX_STORMS_AGE_MS } from './sources';

/** Applies the server's expiry rule again, since `response` can come from the offline cache. */
export function listActiveStorms(response: StormsResponse | undefined, now: number): StormSummary[] {
  return response?.storms.filter(({ updatedAt }) => now - Date.parse(updatedAt) <= DAY_MS) ?? [];
}

/** An alert or a link can still carry the id that a renumbered storm had before. */
export function findActiveStorm(
  response: StormsResponse | undefined,
  stormId: string,
  now: number,
): StormSummary | undefined {
  return listActiveStorms(response, now).find(({ id, formerId }) => id === stormId || formerId === stormId);
}

/** Only then does a storm's absence mean that it is not active. */
export function isStormListComplete({ updatedAt, unavailableAgencies }: StormsResponse, now: number): boolean {
  return unavailableAgencies.length === 0 && now - Date.parse(updatedAt) <= MAX_STORMS_AGE_MS;
}

export function summarizeStorms(response: StormsResponse, now: number): string {
  const stormCount = listActiveStorms(response, now).length;
  if (stormCount === 0) return isStormListComplete(response, now) ? 'No active storms' : 'Storms may be missing';
  return stormCount === 1 ? '1 active storm' : `${stormCount} active storms`;
}
