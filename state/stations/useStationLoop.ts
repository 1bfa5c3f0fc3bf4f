import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import type { StationFrame, StationScan } from '@/core/api/generated';
import { HOLD_DURATION_MS, STEP_DURATION_MS } from '@/core/radar/timeline';
import { mergeFrames } from '@/core/stations/frames';
import { STATION_SCAN_SOURCE, type ScanParams } from '@/core/stations/sources';
import { SECOND_MS } from '@/core/time';
import { useIsScreenActive } from '@/state/activity';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

const LOOP_FRAME_COUNT = 6;
// The map has no event for a loaded source.
const TILE_PRELOAD_MS = 1.5 * SECOND_MS;

export interface StationLoop {
  scan: SourceQuery<StationScan>;
  /** The earlier sweeps are loaded only once the user has pressed play. */
  historyStatus: 'idle' | 'loading' | 'loaded' | 'failed';
  /** `frames`, and new ones whose tiles the map must load before they are shown. */
  mountedFrames: StationFrame[];
  frames: StationFrame[];
  frameIndex: number;
  isPlaying: boolean;
  setIsPlaying(isPlaying: boolean): void;
  /** Pauses on the frame. */
  seekToFrame(frameIndex: number): void;
}

export function useStationLoop(params: ScanParams): StationLoop {
  const isScreenActive = useIsScreenActive();
  const [mode, setMode] = useState<'still' | 'playing' | 'paused'>('still');
  // Counted back from the newest frame, so that it holds when the product or the tilt changes.
  const [frameAge, setFrameAge] = useState(0);

  const scan = useSourceQuery(STATION_SCAN_SOURCE, { ...params, frameCount: 1 });
  const history = useSourceQuery(STATION_SCAN_SOURCE, { ...params, frameCount: LOOP_FRAME_COUNT }, mode !== 'still');
  const loadedFrames = useMemo(
    () => mergeFrames(history.data?.frames ?? [], scan.data?.frames ?? []).slice(-LOOP_FRAME_COUNT),
    [history.data, scan.data],
  );
  const frames = useDelayedFrames(loadedFrames, JSON.stringify(params));
  const frameIndex = Math.max(0, frames.length - 1 - frameAge);

  const isAnimating = mode === 'playing' && isScreenActive && frames.length > 1;
  const stepDurationMs = frameAge === 0 ? HOLD_DURATION_MS : STEP_DURATION_MS;
  const advanceFrame = useEffectEvent(() => setFrameAge(frames.length - 1 - ((frameIndex + 1) % frames.length)));
  useEffect(() => {
    if (!isAnimating) return;
    const timer = setInterval(() => advanceFrame(), stepDurationMs);
    return () => clearInterval(timer);
  }, [isAnimating, stepDurationMs]);

  const pendingStatus = history.errorCode ? 'failed' : 'loading';
  const requestedStatus = history.data && frames.length >= loadedFrames.length ? 'loaded' : pendingStatus;
  return {
    scan,
    historyStatus: mode === 'still' ? 'idle' : requestedStatus,
    mountedFrames: mergeFrames(frames, loadedFrames),
    frames,
    frameIndex,
    isPlaying: mode === 'playing',
    setIsPlaying: (isPlaying) => setMode(isPlaying ? 'playing' : 'paused'),
    seekToFrame: (index) => {
      setMode('paused');
      if (frames[index]) setFrameAge(frames.length - 1 - index);
    },
  };
}

/** Holds back new frames of the same selection, so that the map does not go blank while their tiles load. */
function useDelayedFrames(frames: StationFrame[], selectionKey: string): StationFrame[] {
  const [shown, setShown] = useState({ frames, selectionKey });
  if (shown.selectionKey !== selectionKey || (shown.frames.length === 0 && frames.length > 0)) {
    setShown({ frames, selectionKey });
  }
  useEffect(() => {
    const timer = setTimeout(() => setShown({ frames, selectionKey }), TILE_PRELOAD_MS);
    return () => clearTimeout(timer);
  }, [frames, selectionKey]);
  return shown.frames;
}
