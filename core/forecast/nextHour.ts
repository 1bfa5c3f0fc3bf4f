import type { ForecastMinute } from '@/core/api/generated';
import { MINUTE_MS } from '@/core/time';

import type { ReceivedMinuteForecast } from './sources';
import { recountSummary, type SummaryText } from './summaryText';

const DELAYED_RADAR_AGE_MINUTES = 20;
// The server gives no forecast from older radar either.
export const MAX_RADAR_AGE_MINUTES = 30;

export interface KnownNextHour extends SummaryText {
  isSnow: boolean;
  peakMmPerHr: number | null;
  /** Starting one minute from now. An aged forecast has fewer than 60. */
  minutes: ForecastMinute[];
  /** Set when the forecast could not be refreshed or its radar is delayed. */
  staleNote: string | undefined;
}

export interface UnavailableNextHour {
  status: 'unavailable';
  reason: 'noCoverage' | 'delayed' | 'pending' | 'failed';
  label: string;
  detail: string;
}

/** What the chip and the Forecast tab say about the next 60 minutes. */
export type NextHour = KnownNextHour | UnavailableNextHour | { status: 'loading' };

const UNAVAILABLE_TEXT_BY_ERROR_CODE: Record<string, Omit<UnavailableNextHour, 'status'>> = {
  no_radar_coverage: {
    reason: 'noCoverage',
    label: 'No radar coverage',
    detail: 'No radar covers this location, so there is no forecast by the minute.',
  },
  radar_stale: {
    reason: 'delayed',
    label: 'Next hour unavailable',
    detail: 'Radar is delayed here. The forecast returns when radar reports again.',
  },
  radar_pending: {
    reason: 'pending',
    label: 'Waiting for radar…',
    detail: 'Radar for this location is still loading.',
  },
};
const FAILED_TEXT = {
  reason: 'failed',
  label: 'Next hour unavailable',
  detail: 'Couldn’t load the next hour.',
} as const;

function ageForecast(forecast: ReceivedMinuteForecast, hasFailed: boolean, now: number): KnownNextHour | null {
  const elapsedMinutes = Math.max(0, Math.floor((now - forecast.receivedAt) / MINUTE_MS));
  const radarAgeMinutes =
    elapsedMinutes + Math.floor((Date.parse(forecast.issuedAt) - Date.parse(forecast.updatedAt)) / MINUTE_MS);
  const text = recountSummary(forecast, elapsedMinutes);
  if (!text || radarAgeMinutes > MAX_RADAR_AGE_MINUTES) return null;

  const isStale = hasFailed || radarAgeMinutes >= DELAYED_RADAR_AGE_MINUTES;
  return {
    ...text,
    isSnow: forecast.summary.precipitationType === 'snow',
    peakMmPerHr: forecast.summary.peakMmPerHr,
    minutes: forecast.minutes.slice(elapsedMinutes),
    staleNote: isStale ? `Radar from ${Math.max(1, radarAgeMinutes)} min ago` : undefined,
  };
}

export function buildNextHour(
  forecast: ReceivedMinuteForecast | undefined,
  errorCode: string | undefined,
  now: number,
): NextHour {
  const nextHour = forecast && ageForecast(forecast, errorCode !== undefined, now);
  if (nextHour && errorCode !== 'no_radar_coverage') return nextHour;
  if (errorCode === undefined) return { status: 'loading' };
  return { status: 'unavailable', ...(UNAVAILABLE_TEXT_BY_ERROR_CODE[errorCode] ?? FAILED_TEXT) };
}
