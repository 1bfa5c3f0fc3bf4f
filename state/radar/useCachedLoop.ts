import { useMemo, useState, useSyncExternalStore } from 'react';

import type { Viewport } from '@/core/geo/viewport';
import { selectCachedLoop, type CachedLoop } from '@/core/radar/cachedFrames';
import type { TileCache } from '@/core/radar/tileCache';
import { useSustainedFlag } from '@/state/useSustainedFlag';

// The first tiles usually arrive together. Mounting one alone would make the rest wait for the whole map to load.
export const FIRST_FRAMES_TIMEOUT_MS = 300;
const EMPTY_LOOP: CachedLoop = { frames: [], isViewCached: false };

/** The frames of `viewport` that are on disk. At first, it briefly waits for `firstFrameCount` complete ones. */
export function useCachedLoop(cache: TileCache, viewport: Viewport | null, firstFrameCount = 1): CachedLoop {
  const tiles = useSyncExternalStore(cache.subscribe, cache.getTiles);
  const loop = useMemo(() => (viewport ? selectCachedLoop(tiles, viewport) : EMPTY_LOOP), [tiles, viewport]);

  const [hasFirstFrames, setHasFirstFrames] = useState(false);
  const hasTimedOut = useSustainedFlag(!hasFirstFrames && loop.frames.length > 0, FIRST_FRAMES_TIMEOUT_MS);
  const isComplete = loop.isViewCached && loop.frames.length >= firstFrameCount;
  if (!hasFirstFrames && (isComplete || hasTimedOut)) setHasFirstFrames(true);
  return hasFirstFrames ? loop : EMPTY_LOOP;
}
