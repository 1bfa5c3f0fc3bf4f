import { useEffect, useMemo, useState, type RefObject } from 'react';

// MapLibre has no load event per source, so the wait is repeated while the map as a whole is loading.
export const PRELOAD_DURATION_MS = 300;
const MAX_WAIT_COUNT = 8;

export interface PreloadedFrames<Frame> {
  /** Mounted long enough to be drawn. */
  readyFrames: Frame[];
  /** `readyFrames` and their replacements. */
  mountedFrames: Frame[];
}

function haveSameIds(first: { id: string }[], second: { id: string }[]): boolean {
  return first.length === second.length && first.every(({ id }, index) => id === second[index]?.id);
}

/** Mounts new frames before they are shown, and keeps the old ones until then, so that the radar never blinks. */
export function usePreloadedFrames<Frame extends { id: string }>(
  frames: Frame[],
  isLoadingTilesRef: RefObject<boolean>,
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
      if (!isLoadingTilesRef.current || waitCount >= MAX_WAIT_COUNT) setState({ readyFrames: pendingFrames });
    }, PRELOAD_DURATION_MS);
    return () => clearInterval(timer);
  }, [pendingFrames, isLoadingTilesRef]);

  return useMemo(() => {
    const frameById = new Map([...readyFrames, ...(pendingFrames ?? [])].map((frame) => [frame.id, frame]));
    // A constant order keeps React from moving mounted sources, which removes them from the native map.
    const mountedFrames = [...frameById.values()].sort((first, second) => (first.id < second.id ? -1 : 1));
    return { readyFrames, mountedFrames };
  }, [readyFrames, pendingFrames]);
}
