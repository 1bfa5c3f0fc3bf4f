import { useSyncExternalStore } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import { SECOND_MS } from '@/core/time';

import { useSustainedFlag } from './useSustainedFlag';

// A tile that never loads must not hide a warning.
export const FIRST_LOAD_TIMEOUT_MS = SECOND_MS;

/** True until the map's first complete frame, or until the timeout. */
export function useIsFirstMapLoad(loadStatus: MapLoadStatus): boolean {
  const hasLoaded = useSyncExternalStore(loadStatus.subscribeToLoad, () => loadStatus.hasLoadedOnce);
  const hasTimedOut = useSustainedFlag(!hasLoaded, FIRST_LOAD_TIMEOUT_MS);
  return !hasLoaded && !hasTimedOut;
}
