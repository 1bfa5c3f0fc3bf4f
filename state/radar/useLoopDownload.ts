import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Viewport } from '@/core/geo/viewport';
import { downloadLoop } from '@/core/radar/downloadLoop';
import { selectTiles } from '@/core/radar/tiles';
import { useServices } from '@/state/services';

import { useRadarIndexQuery } from './useRadarIndexQuery';
import { useTileCacheScan } from './useTileCacheScan';

export interface LoopDownload {
  /** The provider's newest frame, whether or not it is on disk. */
  newestFrameTime: number | undefined;
  isIndexLoading: boolean;
  isIndexUnreachable: boolean;
  hasAttemptEnded: boolean;
  retryDownload(): void;
}

/** Keeps the tiles of `viewport` on disk while `isActive`. Each poll of the index retries what has failed. */
export function useLoopDownload(viewport: Viewport | null, loopMinutes: number, isActive: boolean): LoopDownload {
  const { radar } = useServices();
  const { data: index, dataUpdatedAt, isError, isFetching, refetch } = useRadarIndexQuery(isActive);
  const isCacheScanned = useTileCacheScan(isActive);
  const tiles = viewport ? selectTiles(viewport) : [];
  const tilesKey = JSON.stringify(tiles);
  const previousTilesKey = useRef<string>(undefined);
  const [attemptedTilesKey, setAttemptedTilesKey] = useState<string>();

  // A camera move within the same tiles must not restart the download.
  const getTiles = useEffectEvent(() => tiles);

  useEffect(() => {
    const currentTiles = getTiles();
    if (!isCacheScanned || !index || currentTiles.length === 0) return;
    const controller = new AbortController();
    const { signal } = controller;
    const hasCameraMoved = (previousTilesKey.current ?? tilesKey) !== tilesKey;
    if (loopMinutes > 0) previousTilesKey.current = tilesKey;

    void downloadLoop(radar, { index, tiles: currentTiles, loopMinutes, hasCameraMoved, signal }).then(() => {
      if (!signal.aborted) setAttemptedTilesKey(tilesKey);
    });
    return () => controller.abort();
  }, [radar, isCacheScanned, index, dataUpdatedAt, tilesKey, loopMinutes]);

  return {
    newestFrameTime: index?.frames.at(-1)?.time,
    isIndexLoading: isFetching,
    isIndexUnreachable: isError,
    hasAttemptEnded: attemptedTilesKey === tilesKey,
    retryDownload: refetch,
  };
}
