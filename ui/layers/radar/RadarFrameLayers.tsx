import { memo, type ReactNode } from 'react';

import type { CachedFrame } from '@/core/radar/cachedFrames';
import { computeFrameOpacity, isUpperFrame } from '@/core/radar/timeline';
import { useRadarLoop } from '@/state/radar/radarLoop';
import { useRadarPlayback } from '@/state/radar/radarPlayback';
import { useServices } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import { CachedTileSource } from './CachedTileSource';
import { CoverageMask } from './CoverageMask';
import { ForecastAreaMask, ForecastFrameLayer } from './ForecastFrameLayer';
import { buildFramePaint } from './framePaint';

export const ObservedFrameLayer = memo(function ObservedFrameLayer({
  frame,
  opacity,
}: {
  frame: CachedFrame;
  opacity: number;
}): ReactNode {
  const {
    map: { Layer },
    radar,
  } = useServices();
  const id = `radar-${frame.id}`;
  const level = isUpperFrame(frame) ? MAP_LEVELS.upperRadar : MAP_LEVELS.lowerRadar;
  return (
    <CachedTileSource id={id} cache={radar.frameCache} frame={frame}>
      <Layer id={id} type="raster" beforeId={level} paint={buildFramePaint(opacity)} />
    </CachedTileSource>
  );
});

/** Every frame stays mounted with its tiles loaded. A step changes only opacities. */
export function RadarFrameLayers({ opacity }: MapContentProps): ReactNode {
  const { mountedFrames } = useRadarLoop();
  const { step } = useRadarPlayback();
  const forecastBounds = mountedFrames.find((frame) => 'imageUri' in frame)?.bounds;
  return (
    <>
      <CoverageMask />
      {mountedFrames.map((frame) => {
        const frameOpacity = computeFrameOpacity(step, frame, opacity);
        return 'imageUri' in frame ? (
          <ForecastFrameLayer key={frame.id} frame={frame} opacity={frameOpacity} />
        ) : (
          <ObservedFrameLayer key={frame.id} frame={frame} opacity={frameOpacity} />
        );
      })}
      {forecastBounds && <ForecastAreaMask bounds={forecastBounds} isVisible={step?.kind === 'forecast'} />}
    </>
  );
}
