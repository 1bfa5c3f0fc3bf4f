import type { Coordinates } from '@/core/geo/coordinates';
import { isInUnitedStates } from '@/core/geo/unitedStates';
import { SECOND_MS } from '@/core/time';
import { isWarningFeedCurrent } from '@/core/warnings/feedAge';
import { useIsScreenActive } from '@/state/activity';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useNow } from '@/state/useNow';
import { useSustainedFlag } from '@/state/useSustainedFlag';

import { usePointWarningsQuery, type PointWarningsQuery } from './usePointWarningsQuery';

// Every launch starts with missing or old data, and its request shares the connection with the radar tiles.
const LOADING_DELAY_MS = 4 * SECOND_MS;

function useOutageAt(location: Coordinates | null): PointWarningsQuery | undefined {
  const query = usePointWarningsQuery(location);
  const isCurrent = isWarningFeedCurrent(query.data, useNow());
  // An inactive screen sends no request, so the delay starts when it becomes active.
  const isOverdue = useSustainedFlag(useIsScreenActive() && location !== null && !isCurrent, LOADING_DELAY_MS);
  const hasOutage = query.errorCode !== undefined || isOverdue;
  return hasOutage && location && isInUnitedStates(location) ? query : undefined;
}

function getFeedTime({ data }: PointWarningsQuery): number {
  return data ? Date.parse(data.updatedAt) : 0;
}

/** The query for the phone or `place` that has failed or is out of date. Of two, the older, which refetches both. */
export function useWarningsOutage(place: Coordinates | null): PointWarningsQuery | undefined {
  const outages = [useOutageAt(useDeviceLocation().fix), useOutageAt(place)].filter((query) => query !== undefined);
  const [oldest] = outages.sort((first, second) => getFeedTime(first) - getFeedTime(second));
  return oldest && { ...oldest, refetch: () => Promise.all(outages.map(({ refetch }) => refetch())) };
}
