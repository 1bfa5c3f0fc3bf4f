import { useMemo, useState, useSyncExternalStore } from 'react';

import type { Viewport } from '@/core/geo/viewport';
import { selectCachedLoop, type CachedLoop } from '@/core/radar/cachedFrames';
import type { TileCache } from '@/core/radar/tileCache';
import { useSustainedFlag } from '@/state/useSustainedFlag';

// A frame's tiles usually arrive together. Mounting the first alone would make the rest wait as its replacement.
export const PARTIAL_FRAME_DELAY_MS = 300;
const EMPTY_LOOP: CachedLoop = { frames: [], isViewCached: false };

/** The frames of `viewport` that are on disk. */
export function useCachedLoop(cache: TileCache, viewport: Viewport | null): CachedLoop {
  const tiles = useSyncExternalStore(cache.subscribe, cache.getTiles);
  const loop = useMemo(() => (viewport ? selectCachedLoop(tiles, viewport) : EMPTY_LOOP), [tiles, viewport]);

  const [hasFirstFrame, setHasFirstFrame] = useState(false);
  const hasTimedOut = useSustainedFlag(!hasFirstFrame && loop.frames.length > 0, PARTIAL_FRAME_DELAY_MS);
  if (!hasFirstFrame && (loop.isViewCached || hasTimedOut)) setHasFirstFrame(true);
  return hasFirstFrame ? loop : EMPTY_LOOP;
}
