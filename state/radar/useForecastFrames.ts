import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/core/api/errors';
import { roundCoordinates } from '@/core/geo/coordinates';
import { downloadForecastFrames, FUTURE_RADAR_SOURCE, type ForecastFrame } from '@/core/radar/forecastFrames';
import { useIsScreenActive } from '@/state/activity';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useServices } from '@/state/services';
import { useSourceQuery } from '@/state/useSourceQuery';

export interface ForecastFrames {
  frames: ForecastFrame[];
  errorCode: string | undefined;
}

/** The server's extrapolation around the selected location. */
export function useForecastFrames(isEnabled: boolean): ForecastFrames {
  const services = useServices();
  const { location } = useSelectedLocation();
  const { data: futureRadar, errorCode } = useSourceQuery(
    FUTURE_RADAR_SOURCE,
    roundCoordinates(location ?? { lat: 0, lon: 0 }),
    isEnabled && location !== null,
  );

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
