import { MINUTE_MS } from '@/core/time';

export const MAX_WARNING_FEED_AGE_MS = 5 * MINUTE_MS;

export function isWarningFeedCurrent(response: { updatedAt: string } | undefined, now: number): boolean {
  return response !== undefined && now - Date.parse(response.updatedAt) <= MAX_WARNING_FEED_AGE_MS;
}
