import { formatCompassPoint, formatSpeed, type Units } from '@/core/units';

/** Below this speed the direction has no meaning. */
export const CALM_SPEED_KMH = 1;

export function formatWind(speedKmh: number, directionDeg: number, units: Units): string {
  return speedKmh < CALM_SPEED_KMH
    ? 'Calm'
    : `Wind ${formatCompassPoint(directionDeg)} ${formatSpeed(speedKmh, units)}`;
}
