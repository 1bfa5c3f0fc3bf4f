import { useMemo } from 'react';

import type { Quake, QuakesResponse } from '@/core/api/generated';
import type { QuakeFilter } from '@/core/quakes/quakeFilter';
import {
  buildHistoryParams,
  computeSplitTime,
  QUAKE_HISTORY_SOURCE,
  RECENT_AGE_HOURS,
  RECENT_QUAKES_SOURCE,
} from '@/core/quakes/sources';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

interface LoadedQuakes {
  filter: QuakeFilter;
  /** The two lists share no event, and `filter` has not been applied to them. */
  recentQuakes: Quake[];
  olderQuakes: Quake[];
  /** The query that describes the layer's state: the history's while that is missing or failing. */
  query: SourceQuery<QuakesResponse>;
}

export function useQuakes(): LoadedQuakes {
  const [{ quakeMinMag, quakeAgeHours }] = useLayerPrefs();
  const filter = { minMag: quakeMinMag, ageHours: quakeAgeHours };
  const needsHistory = quakeAgeHours > RECENT_AGE_HOURS;
  const recentQuery = useSourceQuery(RECENT_QUAKES_SOURCE, undefined);
  const historyQuery = useSourceQuery(QUAKE_HISTORY_SOURCE, buildHistoryParams(filter), needsHistory);

  const recent = recentQuery.data?.quakes;
  const history = historyQuery.data?.quakes;
  const splitTime = computeSplitTime(historyQuery.data);
  return {
    filter,
    recentQuakes: useMemo(() => recent?.filter(({ time }) => Date.parse(time) >= splitTime) ?? [], [recent, splitTime]),
    olderQuakes: useMemo(() => history?.filter(({ time }) => Date.parse(time) < splitTime) ?? [], [history, splitTime]),
    query: needsHistory && (!history || historyQuery.errorCode) ? historyQuery : recentQuery,
  };
}
