import { memo, type ReactNode } from 'react';

import { useRadarLoop } from '@/state/radar/radarLoop';
import { useServices } from '@/state/services';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import { CachedTileSource } from './CachedTileSource';
import { buildFramePaint } from './framePaint';

export const COVERAGE_MASK_OPACITY = 0.3;
// Turns the provider's black into a grey that shows on both base maps.
const MASK_BRIGHTNESS = 0.5;

/** Greys out the areas that no radar reaches, which would otherwise look dry. */
export const CoverageMask = memo(function CoverageMask(): ReactNode {
  const {
    map: { Layer },
    radar,
  } = useServices();
  const { readyFrames, mountedFrames } = useRadarLoop().coverageMask;

  return mountedFrames.map((frame) => {
    const id = `coverage-${frame.id}`;
    const paint = buildFramePaint(frame.id === readyFrames[0]?.id ? COVERAGE_MASK_OPACITY : 0);
    return (
      <CachedTileSource key={id} id={id} cache={radar.coverageCache} frame={frame}>
        <Layer
          id={id}
          type="raster"
          beforeId={MAP_LEVELS.lowerRadar}
          paint={{ ...paint, 'raster-brightness-min': MASK_BRIGHTNESS }}
        />
      </CachedTileSource>
    );
  });
});
