import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/core/api/errors';
import { MAX_RADAR_AGE_MINUTES } from '@/core/forecast/nextHour';
import { roundCoordinates } from '@/core/geo/coordinates';
import { downloadForecastFrames, FUTURE_RADAR_SOURCE, type ForecastFrame } from '@/core/radar/forecastFrames';
import { MINUTE_MS } from '@/core/time';
import { useIsScreenActive } from '@/state/activity';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useServices } from '@/state/services';
import { useNow } from '@/state/useNow';
import { useSourceQuery } from '@/state/useSourceQuery';

export interface ForecastFrames {
  frames: ForecastFrame[];
  errorCode: string | undefined;
}

/** The server's extrapolation around the selected location. */
export function useForecastFrames(isEnabled: boolean): ForecastFrames {
  const services = useServices();
  const { location } = useSelectedLocation();
  const now = useNow();
  const { data, errorCode } = useSourceQuery(
    FUTURE_RADAR_SOURCE,
    roundCoordinates(location ?? { lat: 0, lon: 0 }),
    isEnabled && location !== null,
  );
  const isExpired = data && now - Date.parse(data.updatedAt) > MAX_RADAR_AGE_MINUTES * MINUTE_MS;
  const futureRadar = isExpired ? undefined : data;

  const { data: frames = [], error: downloadError } = useQuery({
    queryKey: ['forecastFrames', futureRadar],
    queryFn: futureRadar ? ({ signal }) => downloadForecastFrames(services, futureRadar, signal) : skipToken,
    enabled: useIsScreenActive(),
    placeholderData: keepPreviousData,
    staleTime: 'static',
    // A result that is no longer shown can have had its files pruned.
    gcTime: 0,
    refetchInterval: ({ state }) => (state.error ? FUTURE_RADAR_SOURCE.refreshIntervalMs : false),
  });

  if (!futureRadar) return { frames: [], errorCode };
  return { frames, errorCode: downloadError ? getErrorCode(downloadError) : errorCode };
}
