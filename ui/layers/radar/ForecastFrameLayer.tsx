import { memo, type ReactNode } from 'react';

import type { Bounds, LonLat } from '@/core/geo/coordinates';
import type { ForecastFrame } from '@/core/radar/forecastFrames';
import { useMapComponents } from '@/state/services';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import { COVERAGE_MASK_OPACITY } from './CoverageMask';
import { buildFramePaint, NO_TRANSITION } from './framePaint';

function listCorners([west, south, east, north]: Bounds): [LonLat, LonLat, LonLat, LonLat] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

function buildRing(bounds: Bounds): LonLat[] {
  const corners = listCorners(bounds);
  return [...corners, corners[0]];
}

export const ForecastFrameLayer = memo(function ForecastFrameLayer({
  frame,
  opacity,
}: {
  frame: ForecastFrame;
  opacity: number;
}): ReactNode {
  const { ImageSource, Layer } = useMapComponents();
  const id = `forecast${frame.id}`;
  return (
    <ImageSource id={id} url={frame.imageUri} coordinates={listCorners(frame.bounds)}>
      <Layer id={id} type="raster" beforeId={MAP_LEVELS.upperRadar} paint={buildFramePaint(opacity)} />
    </ImageSource>
  );
});

/** Greys out the world beyond the forecast's area, which would otherwise look dry. */
export const ForecastAreaMask = memo(function ForecastAreaMask({
  bounds,
  isVisible,
}: {
  bounds: Bounds;
  isVisible: boolean;
}): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const [west] = bounds;
  const rings = [buildRing([west - 180, -90, west + 180, 90]).reverse(), buildRing(bounds)];
  return (
    <GeoJSONSource id="forecast-area-mask" data={{ type: 'Polygon', coordinates: rings }}>
      <Layer
        id="forecast-area-mask"
        type="fill"
        beforeId={MAP_LEVELS.upperRadar}
        paint={{
          'fill-color': '#808080',
          'fill-opacity': isVisible ? COVERAGE_MASK_OPACITY : 0,
          'fill-opacity-transition': NO_TRANSITION,
        }}
      />
    </GeoJSONSource>
  );
});
