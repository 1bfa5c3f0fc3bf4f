import { useState } from 'react';

import { computeDistanceKm, type Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';

import { useSourceQuery, type SourceQuery } from './useSourceQuery';

/** Until `point` has data, keeps the last data from within `radiusKm`, or a moving phone would keep going blank. */
export function useNearbyQuery<Data>(
  source: DataSource<Data, Coordinates>,
  point: Coordinates | null,
  radiusKm: number,
): SourceQuery<Data> {
  const query = useSourceQuery(source, point ?? { lat: 0, lon: 0 }, point !== null);
  const [last, setLast] = useState<{ point: Coordinates; data: Data }>();
  if (point && query.data && query.data !== last?.data) setLast({ point, data: query.data });

  const isNearby = point && last && computeDistanceKm(last.point, point) <= radiusKm;
  return !query.data && isNearby ? { ...query, data: last.data } : query;
}
