import type { Coordinates } from '@/core/geo/coordinates';
import { formatTimestamp } from '@/core/time';
import { useWarningsOutage } from '@/state/alerts/useWarningsOutage';
import { useLocale } from '@/state/locale';
import { useNow } from '@/state/useNow';

interface WarningsOutageNotice {
  message: string;
  refetch(): Promise<unknown>;
}

/** What a screen says when warnings at the phone or `place` may be missing, which would look like having none. */
export function useWarningsOutageNotice(place: Coordinates | null): WarningsOutageNotice | undefined {
  const outage = useWarningsOutage(place);
  const { uses24HourClock } = useLocale();
  const now = useNow();
  if (!outage) return undefined;

  const { data, errorCode, refetch } = outage;
  if (!data) return { message: errorCode ? 'Couldn’t check for warnings.' : 'Still checking for warnings…', refetch };
  const timestamp = formatTimestamp(data.updatedAt, now, uses24HourClock);
  return { message: `Warnings issued since ${timestamp} may be missing.`, refetch };
}
