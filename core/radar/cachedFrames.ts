import { computeViewportBox, type Viewport } from '@/core/geo/viewport';

import type { CachedTile } from './tileCache';
import { computeCoveredFraction, selectTileZoom } from './tiles';

/** The tiles of one time and zoom that are on disk and in view. */
export interface CachedFrame {
  /** Changes with the set of tiles, because MapLibre does not read a file again that it once found missing. */
  id: string;
  time: number;
  tileZoom: number;
  coveredFraction: number;
}

export interface CachedLoop {
  /** Oldest first. */
  frames: CachedFrame[];
  /** False when part of the view has no tiles, where the map would look dry. */
  isViewCached: boolean;
}

// Tiles this many zoom levels coarser keep the loop playing while sharper ones download.
const MAX_ZOOM_DEFICIT = 2;
const MIN_COVERED_FRACTION = 1 - 1e-6;

function groupTilesInView(tiles: readonly CachedTile[], viewport: Viewport): CachedFrame[] {
  const box = computeViewportBox(viewport);
  const frameByKey = new Map<string, CachedFrame>();
  for (const tile of tiles) {
    const coveredFraction = computeCoveredFraction(tile, box);
    if (coveredFraction === 0) continue;
    const key = `${tile.time}-${tile.z}`;
    const frame = frameByKey.get(key) ?? { id: key, time: tile.time, tileZoom: tile.z, coveredFraction: 0 };
    frame.id += `-${tile.x}.${tile.y}`;
    frame.coveredFraction += coveredFraction;
    frameByKey.set(key, frame);
  }
  return [...frameByKey.values()];
}

function selectBestPerTime(frames: CachedFrame[], rankProperty: 'tileZoom' | 'coveredFraction'): CachedFrame[] {
  return [...frames]
    .sort((first, second) => first.time - second.time || second[rankProperty] - first[rankProperty])
    .filter((frame, index, sortedFrames) => frame.time !== sortedFrames[index - 1]?.time);
}

/** The frames that cover `viewport`. If there are none, those that cover part of it, so the map never goes blank. */
export function selectCachedLoop(tiles: readonly CachedTile[], viewport: Viewport): CachedLoop {
  const tileZoom = selectTileZoom(viewport);
  const frames = groupTilesInView(tiles, viewport);
  const coveringFrames = frames.filter(
    (frame) =>
      frame.coveredFraction >= MIN_COVERED_FRACTION &&
      frame.tileZoom <= tileZoom &&
      frame.tileZoom >= tileZoom - MAX_ZOOM_DEFICIT,
  );
  return coveringFrames.length > 0
    ? { frames: selectBestPerTime(coveringFrames, 'tileZoom'), isViewCached: true }
    : { frames: selectBestPerTime(frames, 'coveredFraction'), isViewCached: false };
}
