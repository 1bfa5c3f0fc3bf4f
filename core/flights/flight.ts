import type { Flight } from '@/core/api/generated';
import { formatBearing, formatReportedValue } from '@/core/aviation/readings';
import { computeBounds, convertToLonLat, type Bounds } from '@/core/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { formatCompassPoint, formatInteger, formatSpeed, KMH_PER_KNOT, NOT_REPORTED, type Units } from '@/core/units';

export const MAX_LIVE_POSITION_AGE_MS = 3 * MINUTE_MS;
// Spans an ocean crossing without receivers. An older position belongs to an earlier flight.
export const MAX_POSITION_AGE_MS = 6 * HOUR_MS;
const MAX_LEVEL_RATE_FPM = 300;
const NO_BREAK_SPACE = '\u00a0';

export function computeFlightBounds(flight: Flight): Bounds {
  const lines = [...(flight.path?.coordinates ?? []), ...(flight.route?.coordinates ?? [])];
  return computeBounds([convertToLonLat(flight), ...lines.flat()]);
}

export function formatFlightPhase({ isOnGround, verticalRateFpm, updatedAt }: Flight, now: number): string {
  if (now - Date.parse(updatedAt) > MAX_LIVE_POSITION_AGE_MS) return 'Last seen';
  if (isOnGround) return 'On the ground';
  if (verticalRateFpm === null || Math.abs(verticalRateFpm) <= MAX_LEVEL_RATE_FPM) return 'In the air';
  return verticalRateFpm > 0 ? 'Climbing' : 'Descending';
}

export function listFlightReadings(flight: Flight, units: Units): { label: string; value: string }[] {
  const formatAltitude = (altitudeFt: number): string => `${formatInteger(altitudeFt)} ft`;
  const formatGroundSpeed = (speedKt: number): string =>
    `${formatInteger(speedKt)} kt · ${formatSpeed(speedKt * KMH_PER_KNOT, units).replace(' ', NO_BREAK_SPACE)}`;
  const formatTrack = (degrees: number): string => `${formatBearing(degrees)} ${formatCompassPoint(degrees)}`;
  return [
    { label: 'Altitude', value: flight.isOnGround ? 'Ground' : formatReportedValue(flight.altFt, formatAltitude) },
    { label: 'Ground speed', value: formatReportedValue(flight.speedKt, formatGroundSpeed) },
    { label: 'Track', value: formatReportedValue(flight.trackDeg, formatTrack) },
    {
      label: 'Aircraft',
      value: [flight.aircraftType, flight.registration].filter(Boolean).join(' · ') || NOT_REPORTED,
    },
  ];
}

export function describeFiledRoute(flight: Flight): { title: string; subtitle: string } {
  const { routeStatus, origin, destination, routeText } = flight;
  switch (routeStatus) {
    case 'filed':
      return {
        title: origin && destination ? `Filed ${origin} to ${destination}` : 'Filed IFR route',
        subtitle: routeText || 'Drawn as a dashed line.',
      };
    case 'not_filed':
      return { title: 'No filed route', subtitle: 'We found no IFR flight plan for this flight.' };
    case 'unavailable':
      return { title: 'Filed route unavailable', subtitle: 'Flight plans can’t be looked up right now.' };
  }
}
