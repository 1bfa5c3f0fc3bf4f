import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Viewport } from '@/core/geo/viewport';
import { downloadLoop } from '@/core/radar/downloadLoop';
import type { RadarIndex } from '@/core/radar/provider';
import { selectTiles } from '@/core/radar/tiles';
import { useServices } from '@/state/services';

import { useRadarIndexQuery } from './useRadarIndexQuery';

export interface LoopDownload {
  /** The provider's newest frame, whether or not it is on disk. */
  newestFrameTime: number | undefined;
  isIndexUnreachable: boolean;
  hasAttemptEnded: boolean;
  retryDownload(): void;
}

/** Keeps the tiles of `viewport` on disk while `isActive`. Each poll of the index retries what has failed. */
export function useLoopDownload(viewport: Viewport | null, loopMinutes: number, isActive: boolean): LoopDownload {
  const { radar } = useServices();
  const { data: index, dataUpdatedAt, isError, refetch } = useRadarIndexQuery(isActive);
  const tiles = viewport ? selectTiles(viewport) : [];
  const tilesKey = JSON.stringify(tiles);
  const previousTilesKey = useRef<string>(undefined);
  const [attemptedTilesKey, setAttemptedTilesKey] = useState<string>();

  // A camera move within the same tiles must not restart the download.
  const getTiles = useEffectEvent(() => tiles);

  useEffect(() => {
    if (!isActive) return;
    const controller = new AbortController();
    const { signal } = controller;
    const currentTiles = getTiles();

    const scanAndDownload = async (): Promise<void> => {
      await Promise.all([radar.frameCache.scanDirectory(), radar.coverageCache.scanDirectory()]);
      if (!index || currentTiles.length === 0 || signal.aborted) return;
      const hasCameraMoved = (previousTilesKey.current ?? tilesKey) !== tilesKey;
      if (loopMinutes > 0) previousTilesKey.current = tilesKey;
      await downloadLoop(radar, { index, tiles: currentTiles, loopMinutes, hasCameraMoved, signal });
      if (!signal.aborted) setAttemptedTilesKey(tilesKey);
    };

    void scanAndDownload();
    return () => controller.abort();
  }, [radar, isActive, index, dataUpdatedAt, tilesKey, loopMinutes]);

  return {
    newestFrameTime: index?.frames.at(-1)?.time,
    isIndexUnreachable: isError,
    hasAttemptEnded: attemptedTilesKey === tilesKey,
    retryDownload: refetch,
  };
}
