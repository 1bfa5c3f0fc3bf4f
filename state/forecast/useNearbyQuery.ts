import { distance } from '@turf/distance';
import { useState } from 'react';

import { convertToLonLat, roundCoordinates, type Coordinates } from '@/core/geo/coordinates';
import type { DataSource } from '@/core/sources/dataSource';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

/** Until `location` has data, keeps the last data from within `radiusKm`, or a moving phone would keep going blank. */
export function useNearbyQuery<Data extends Coordinates>(
  source: DataSource<Data, Coordinates>,
  location: Coordinates,
  radiusKm: number,
): SourceQuery<Data> {
  const query = useSourceQuery(source, roundCoordinates(location));
  const [lastData, setLastData] = useState(query.data);
  if (query.data && query.data !== lastData) setLastData(query.data);

  const isNearby = lastData && distance(convertToLonLat(lastData), convertToLonLat(location)) <= radiusKm;
  return !query.data && isNearby ? { ...query, data: lastData } : query;
}
