import { useEffect, useState } from 'react';

import type { Forecast } from '@/core/api/generated';
import { isWetCondition } from '@/core/forecast/conditions';
import { buildNextHour, type NextHour } from '@/core/forecast/nextHour';
import { selectRemainingForecast, type RemainingForecast } from '@/core/forecast/remainingForecast';
import {
  FORECAST_SOURCE,
  MAX_MODEL_AGE_MS,
  MINUTE_FORECAST_SOURCE,
  type ReceivedMinuteForecast,
} from '@/core/forecast/sources';
import { roundCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { formatAge, SECOND_MS } from '@/core/time';
import { useIsScreenActive } from '@/state/activity';
import { useNearbyQuery } from '@/state/useNearbyQuery';
import { useNow, usePhoneTime } from '@/state/useNow';
import type { SourceQuery } from '@/state/useSourceQuery';

// Within these distances, the previous position's data still describes the phone's weather.
const FORECAST_RADIUS_KM = 15;
const MINUTE_FORECAST_RADIUS_KM = 2;
const PENDING_RADAR_RETRY_MS = 6 * SECOND_MS;

interface LocalForecast {
  nextHour: NextHour;
  /** Undefined without `errorCode` means loading. */
  forecast: RemainingForecast | undefined;
  errorCode: string | undefined;
  /** Set when `forecast` could not be refreshed, on the phone or on the server. */
  staleNote: string | undefined;
  refetch(): Promise<unknown>;
}

/** The server applies radar to the current condition, so a disagreement means that it must be asked again. */
function useConditionSync({ data, refetch }: SourceQuery<Forecast>, minuteForecast?: ReceivedMinuteForecast): void {
  const isScreenActive = useIsScreenActive();
  const isOutdated =
    data && minuteForecast && isWetCondition(data.current.condition) !== (minuteForecast.summary.status === 'raining');
  useEffect(() => {
    if (isOutdated && isScreenActive) void refetch();
  }, [isOutdated, isScreenActive, minuteForecast, refetch]);
}

/** The server needs a few seconds to download the radar of a location that nobody has asked for. */
function usePendingRadarRetry({ errorCode, refetch }: SourceQuery<unknown>): void {
  const isRetrying = useIsScreenActive() && errorCode === 'radar_pending';
  // With data, `errorCode` does not change between retries, so this count schedules the next one.
  const [retryCount, setRetryCount] = useState(0);
  useEffect(() => {
    if (!isRetrying) return;
    const timer = setTimeout(() => void refetch().then(() => setRetryCount(retryCount + 1)), PENDING_RADAR_RETRY_MS);
    return () => clearTimeout(timer);
  }, [isRetrying, retryCount, refetch]);
}

export function useLocalForecast(location: Coordinates): LocalForecast {
  const now = useNow();
  const phoneTime = usePhoneTime();
  const point = roundCoordinates(location);
  const forecastQuery = useNearbyQuery(FORECAST_SOURCE, point, FORECAST_RADIUS_KM);
  const minuteQuery = useNearbyQuery(MINUTE_FORECAST_SOURCE, point, MINUTE_FORECAST_RADIUS_KM);
  useConditionSync(forecastQuery, minuteQuery.data);
  usePendingRadarRetry(minuteQuery);

  const { data, errorCode } = forecastQuery;
  const forecast = data && selectRemainingForecast(data, now);
  const isStale = data && forecast && (errorCode !== undefined || now - Date.parse(data.updatedAt) > MAX_MODEL_AGE_MS);
  return {
    nextHour: buildNextHour(minuteQuery.data, minuteQuery.errorCode, phoneTime),
    forecast,
    errorCode: data?.days.length === 0 ? 'forecast_unavailable' : errorCode,
    staleNote: isStale ? `Couldn’t update. Forecast from ${formatAge(data.updatedAt, now)}.` : undefined,
    refetch: () => Promise.all([forecastQuery.refetch(), minuteQuery.refetch()]),
  };
}
