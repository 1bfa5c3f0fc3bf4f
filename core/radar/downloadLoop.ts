import { SECOND_MS } from '@/core/time';
import { waitForDelay } from '@/core/waitForDelay';

import type { RadarIndex } from './provider';
import type { RadarServices } from './services';
import type { Tile } from './tiles';
import { MIN_PLAYABLE_FRAME_COUNT, selectLoopFrames } from './timeline';

// After a camera move, older frames wait for the camera to rest and leave requests for the next moves.
export const HISTORY_IDLE_DELAY_MS = 2 * SECOND_MS;
const RESERVED_REQUEST_COUNT = 20;
// One failure can be a missing frame. More in a row mean that the provider or the network is down.
const MAX_CONSECUTIVE_FAILURES = 3;

export interface LoopRequest {
  index: RadarIndex;
  tiles: Tile[];
  loopMinutes: number;
  hasCameraMoved: boolean;
  signal: AbortSignal;
}

/** Downloads the frames from newest to oldest. The coverage mask downloads beside the older ones. */
export async function downloadLoop(radar: RadarServices, request: LoopRequest): Promise<void> {
  const { downloader, frameCache, coverageCache } = radar;
  const { index, tiles, hasCameraMoved, signal } = request;
  const olderFrames = selectLoopFrames(index.frames, request.loopMinutes).reverse();
  // At launch, playback then starts after one round trip.
  const newestFrames = olderFrames.splice(0, hasCameraMoved ? 1 : MIN_PLAYABLE_FRAME_COUNT);
  if (newestFrames.length === 0) return;

  const newestRequest = { cache: frameCache, tiles, reservedCount: 0, signal };
  const results = await Promise.all(newestFrames.map((frame) => downloader.downloadFrame({ ...newestRequest, frame })));
  let failureCount = results.filter((hasSucceeded) => !hasSucceeded).length;

  if (hasCameraMoved) await waitForDelay(HISTORY_IDLE_DELAY_MS, signal);
  const historyRequest = { ...newestRequest, reservedCount: hasCameraMoved ? RESERVED_REQUEST_COUNT : 0 };
  const maskDownload = downloader.downloadFrame({ ...historyRequest, cache: coverageCache, frame: index.coverageMask });
  for (const frame of olderFrames) {
    if (signal.aborted || failureCount >= MAX_CONSECUTIVE_FAILURES) break;
    failureCount = (await downloader.downloadFrame({ ...historyRequest, frame })) ? 0 : failureCount + 1;
  }
  await maskDownload;
}
