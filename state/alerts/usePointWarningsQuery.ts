import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { PointWarningsResponse } from '@/core/api/generated';
import { roundCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { useNearbyQuery } from '@/state/useNearbyQuery';
import type { SourceQuery } from '@/state/useSourceQuery';

// About 100 m, since the edge of a warning can run through a town.
const DECIMAL_COUNT = 3;
// Each new fix starts a request, and a warning must not disappear while it loads or if it fails.
const FALLBACK_RADIUS_KM = 5;

export type PointWarningsQuery = SourceQuery<PointWarningsResponse>;

export function usePointWarningsQuery(location: Coordinates | null): PointWarningsQuery {
  const point = location && roundCoordinates(location, DECIMAL_COUNT);
  return useNearbyQuery(POINT_WARNINGS_SOURCE, point, FALLBACK_RADIUS_KM);
}
