import { useEffect, useMemo, useState } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';

// MapLibre has no load event per source, so the wait is repeated while the map as a whole is loading.
export const PRELOAD_DURATION_MS = 300;
const MAX_WAIT_COUNT = 8;
// An earlier report can describe the map before the new sources reached it.
export const MIN_LOAD_DURATION_MS = 100;

export interface PreloadedFrames<Frame> {
  /** Mounted long enough to be drawn. */
  readyFrames: Frame[];
  /** `readyFrames` and their replacements. */
  mountedFrames: Frame[];
}

function haveSameIds(first: { id: string }[], second: { id: string }[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

function includesFrames(frames: { id: string }[], subset: { id: string }[]): boolean {
  return subset.every(({ id }) => frames.some((frame) => frame.id === id));
}

/** Mounts new frames before they are shown, and keeps the old ones until then, so that the radar never blinks. */
export function usePreloadedFrames<Frame extends { id: string }>(
  frames: Frame[],
  loadStatus: MapLoadStatus,
): PreloadedFrames<Frame> {
  const [{ readyFrames, pendingFrames }, setState] = useState<{ readyFrames: Frame[]; pendingFrames?: Frame[] }>({
    readyFrames: frames,
  });

  if (!pendingFrames && !haveSameIds(frames, readyFrames)) {
    setState(readyFrames.length === 0 ? { readyFrames: frames } : { readyFrames, pendingFrames: frames });
  }

  useEffect(() => {
    if (!pendingFrames) return;
    let waitCount = 0;
    const timer = setInterval(() => {
      waitCount++;
      if (!loadStatus.isLoading || waitCount >= MAX_WAIT_COUNT) setState({ readyFrames: pendingFrames });
    }, PRELOAD_DURATION_MS);
    return () => clearInterval(timer);
  }, [pendingFrames, loadStatus]);

  // Frames that replace none join the loop as soon as the map has loaded them.
  useEffect(() => {
    if (!pendingFrames || !includesFrames(pendingFrames, readyFrames)) return;
    const mountTime = performance.now();
    return loadStatus.subscribeToLoad(() => {
      if (performance.now() - mountTime >= MIN_LOAD_DURATION_MS) setState({ readyFrames: pendingFrames });
    });
  }, [pendingFrames, readyFrames, loadStatus]);

  return useMemo(() => {
    const frameById = new Map([...readyFrames, ...(pendingFrames ?? [])].map((frame) => [frame.id, frame]));
    // A constant order keeps React from moving mounted sources, which removes them from the native map.
    const mountedFrames = [...frameById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
    return { readyFrames, mountedFrames };
  }, [readyFrames, pendingFrames]);
}
