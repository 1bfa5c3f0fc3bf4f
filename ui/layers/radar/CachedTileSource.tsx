import type { PropsWithChildren, ReactNode } from 'react';

import type { CachedFrame } from '@/core/radar/cachedFrames';
import type { TileCache } from '@/core/radar/tileCache';
import { useMapComponents } from '@/state/services';

// Also for 512 px images: with 512, MapLibre Native asks for a zoom below the one on disk and draws nothing.
const SOURCE_TILE_SIZE = 256;

interface CachedTileSourceProps extends PropsWithChildren {
  id: string;
  cache: TileCache;
  frame: CachedFrame;
}

export function CachedTileSource({ id, cache, frame, children }: CachedTileSourceProps): ReactNode {
  const { RasterSource } = useMapComponents();
  return (
    <RasterSource
      id={id}
      tiles={[cache.getUriTemplate(frame.time)]}
      tileSize={SOURCE_TILE_SIZE}
      maxzoom={frame.tileZoom}
    >
      {children}
    </RasterSource>
  );
}
