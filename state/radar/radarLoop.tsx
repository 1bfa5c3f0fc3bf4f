import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import type { CachedFrame } from '@/core/radar/cachedFrames';
import type { ForecastFrame } from '@/core/radar/forecastFrames';
import {
  buildTimelineSteps,
  MIN_PLAYABLE_FRAME_COUNT,
  selectLoopFrames,
  type TimelineStep,
} from '@/core/radar/timeline';
import { SECOND_MS } from '@/core/time';
import { useIsOnline, useIsScreenActive } from '@/state/activity';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useMapViewport } from '@/state/mainMap';
import { useServices } from '@/state/services';
import { useIsFirstMapLoad } from '@/state/useIsFirstMapLoad';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useRequiredContext } from '@/state/useRequiredContext';
import { useSustainedFlag } from '@/state/useSustainedFlag';

import { useCachedLoop } from './useCachedLoop';
import { useForecastFrames } from './useForecastFrames';
import { useHasDrawnFrames } from './useHasDrawnFrames';
import { useLoopDownload } from './useLoopDownload';
import { usePreloadedFrames, type PreloadedFrames } from './usePreloadedFrames';

const SLOW_PROVIDER_DELAY_MS = 4 * SECOND_MS;

export interface RadarLoop {
  steps: TimelineStep[];
  mountedFrames: (CachedFrame | ForecastFrame)[];
  coverageMask: PreloadedFrames<CachedFrame>;
  latestTime: number | undefined;
  isViewCached: boolean;
  hasDrawnFrames: boolean;
  /** Offline, or the provider is slow or refusing: newer frames may exist than those shown. */
  isInterrupted: boolean;
  /** The index or the view's newest frame is loading, and is not yet slow. */
  isUpdating: boolean;
  forecastErrorCode: string | undefined;
  retryDownload(): void;
}

const RadarLoopContext = createContext<RadarLoop | null>(null);

interface RadarLoopProviderProps extends PropsWithChildren {
  isEnabled: boolean;
  loadStatus: MapLoadStatus;
}

export function RadarLoopProvider({ isEnabled, loadStatus, children }: RadarLoopProviderProps): ReactNode {
  const { frameCache, coverageCache } = useServices().radar;
  const [{ loopMinutes, isNextHourVisible }] = useLayerPrefs();
  const isActive = useIsScreenActive() && isEnabled;
  const isOnline = useIsOnline();
  const viewport = useMapViewport();
  // The camera moves when the fix arrives, so the view before it gets only the newest frame.
  const downloadMinutes = useDeviceLocation().status === 'locating' ? 0 : loopMinutes;

  const { newestFrameTime, isIndexLoading, isIndexUnreachable, hasAttemptEnded, retryDownload } = useLoopDownload(
    viewport,
    downloadMinutes,
    isActive,
  );
  const firstFrameCount = downloadMinutes > 0 ? MIN_PLAYABLE_FRAME_COUNT : 1;
  const { frames, isViewCached } = useCachedLoop(frameCache, viewport, firstFrameCount);
  const { frames: forecastFrames, errorCode: forecastErrorCode } = useForecastFrames(isEnabled && isNextHourVisible);
  const observedFrames = selectLoopFrames(frames, loopMinutes);
  // Decoding a whole cached loop at launch would delay its newest frame.
  const requestedFrames = useIsFirstMapLoad(loadStatus)
    ? observedFrames.slice(-MIN_PLAYABLE_FRAME_COUNT)
    : [...observedFrames, ...forecastFrames];
  const { readyFrames, mountedFrames } = usePreloadedFrames(requestedFrames, loadStatus);
  const coverageMask = usePreloadedFrames(useCachedLoop(coverageCache, viewport).frames.slice(-1), loadStatus);
  const steps = useMemo(
    () =>
      buildTimelineSteps(
        readyFrames.filter((frame) => 'tileZoom' in frame),
        readyFrames.filter((frame) => 'imageUri' in frame),
      ),
    [readyFrames],
  );

  const latestTime = steps.find(({ kind }) => kind === 'latest')?.time;
  const hasDrawnFrames = useHasDrawnFrames(latestTime !== undefined, loadStatus);
  const isBehind = isIndexLoading || !isViewCached || (latestTime ?? 0) < (newestFrameTime ?? Infinity);
  const isSlow = useSustainedFlag(isActive && isBehind, SLOW_PROVIDER_DELAY_MS);
  const isInterrupted = !isOnline || isIndexUnreachable || isSlow || (hasAttemptEnded && !isViewCached);
  const isUpdating = isBehind && !isInterrupted;

  const loop = useMemo(
    () => ({
      steps,
      mountedFrames,
      coverageMask,
      latestTime,
      isViewCached,
      hasDrawnFrames,
      isInterrupted,
      isUpdating,
      forecastErrorCode,
      retryDownload,
    }),
    [
      steps,
      mountedFrames,
      coverageMask,
      latestTime,
      isViewCached,
      hasDrawnFrames,
      isInterrupted,
      isUpdating,
      forecastErrorCode,
      retryDownload,
    ],
  );
  return <RadarLoopContext value={loop}>{children}</RadarLoopContext>;
}

export function useRadarLoop(): RadarLoop {
  return useRequiredContext(RadarLoopContext);
}
