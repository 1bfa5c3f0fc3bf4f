import { memo, useState, type ReactNode } from 'react';

import type { StationFrame } from '@/core/api/generated';
import { useMapComponents, useServices } from '@/state/services';
import { useTileAuthorization } from '@/state/stations/useTileAuthorization';
import { buildFramePaint } from '@/ui/layers/radar/framePaint';
import { MAP_LEVELS } from '@/ui/map/style/levels';

const MAX_TILE_ZOOM = 12;
// In points, for images of 512 px. The newest frame is sharpest; each earlier one needs a quarter of its requests.
const NEWEST_TILE_SIZE = 256;
const EARLIER_TILE_SIZE = 512;

export function SweepLayers({ frames, visibleTime }: { frames: StationFrame[]; visibleTime?: string }): ReactNode {
  if (!useTileAuthorization()) return null;
  return frames.map(({ stationId, product, tilt, time, tileUrlTemplate }, index) => {
    const id = ['sweep', stationId, product, tilt, Date.parse(time)].join('-');
    return (
      <SweepLayer
        key={id}
        id={id}
        tilePath={tileUrlTemplate}
        tileSize={index === frames.length - 1 ? NEWEST_TILE_SIZE : EARLIER_TILE_SIZE}
        isVisible={time === visibleTime}
      />
    );
  });
}

interface SweepLayerProps {
  id: string;
  tilePath: string;
  tileSize: number;
  isVisible: boolean;
}

const SweepLayer = memo(function SweepLayer({ id, tilePath, tileSize, isVisible }: SweepLayerProps): ReactNode {
  const { RasterSource, Layer } = useMapComponents();
  const { apiUrl } = useServices().config;
  // A mounted source ignores changes to these.
  const [sourceProps] = useState({ tiles: [apiUrl + tilePath], tileSize });
  return (
    <RasterSource {...sourceProps} id={id} maxzoom={MAX_TILE_ZOOM}>
      <Layer id={id} type="raster" beforeId={MAP_LEVELS.upperRadar} paint={buildFramePaint(isVisible ? 1 : 0)} />
    </RasterSource>
  );
});
