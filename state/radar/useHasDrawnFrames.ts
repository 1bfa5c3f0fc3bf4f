import { useEffect, useState } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import { SECOND_MS } from '@/core/time';
import { useSustainedFlag } from '@/state/useSustainedFlag';

import { PRELOAD_DURATION_MS } from './usePreloadedFrames';

// The map reports on all its sources together, and another one can keep loading.
const FIRST_DRAW_TIMEOUT_MS = 10 * SECOND_MS;

/** False from launch until the map has finished drawing the first radar frames. */
export function useHasDrawnFrames(hasFrames: boolean, loadStatus: MapLoadStatus): boolean {
  const [hasFinishedLoading, setHasFinishedLoading] = useState(false);
  const hasDrawn = useSustainedFlag(hasFrames && !hasFinishedLoading, FIRST_DRAW_TIMEOUT_MS) || hasFinishedLoading;

  useEffect(() => {
    if (!hasFrames || hasDrawn) return;
    const timer = setInterval(() => setHasFinishedLoading(!loadStatus.isLoading), PRELOAD_DURATION_MS);
    return () => clearInterval(timer);
  }, [hasFrames, hasDrawn, loadStatus]);

  return hasDrawn;
}
