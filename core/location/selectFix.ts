import { computeDistanceKm } from '@/core/geo/coordinates';
import { MINUTE_MS } from '@/core/time';

import type { Fix } from './locationService';

// A radar pixel is about 1 km wide.
const MIN_DISTANCE_KM = 0.25;
// The server stops rain alerts for an old fix, so a phone that has not moved renews its own.
export const FIX_RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps `currentFix` unless `newFix` differs enough to be worth a render and an upload. */
export function selectFix(currentFix: Fix | null, newFix: Fix | null, minDistanceKm = MIN_DISTANCE_KM): Fix | null {
  if (!currentFix || !newFix) return currentFix ?? newFix;
  const hasMoved = computeDistanceKm(currentFix, newFix) >= minDistanceKm;
  // Math.abs allows for a clock that was set back.
  return hasMoved || Math.abs(newFix.time - currentFix.time) >= FIX_RENEWAL_INTERVAL_MS ? newFix : currentFix;
}
