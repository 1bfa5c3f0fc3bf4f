import { useState } from 'react';

import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { PointWarningsResponse, WeatherWarning } from '@/core/api/generated';
import { roundCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { useNow } from '@/state/useNow';
import { useSourceQuery } from '@/state/useSourceQuery';

// About 100 m, since the edge of a warning can run through a town.
const DECIMAL_COUNT = 3;
// About 5 km.
const MAX_CARRY_OVER_DEGREES = 0.05;

function isNearby(first: Coordinates, second: Coordinates): boolean {
  return Math.hypot(first.lat - second.lat, first.lon - second.lon) <= MAX_CARRY_OVER_DEGREES;
}

/** The official warnings that contain `location`, most urgent first, without watches and advisories. */
export function useWarningsAt(location: Coordinates | null): WeatherWarning[] {
  const now = useNow();
  const point = roundCoordinates(location ?? { lat: 0, lon: 0 }, DECIMAL_COUNT);
  const { data } = useSourceQuery(POINT_WARNINGS_SOURCE, point, location !== null);

  // Each new fix starts a request, and a warning must not disappear while it loads or if it fails.
  const [previous, setPrevious] = useState<{ point: Coordinates; data: PointWarningsResponse }>();
  if (data && data !== previous?.data) setPrevious({ point, data });
  const response = data ?? (location && previous && isNearby(previous.point, point) ? previous.data : undefined);

  return (response?.warnings ?? []).filter(
    ({ significance, endsAt }) => significance === 'warning' && Date.parse(endsAt) > now,
  );
}
