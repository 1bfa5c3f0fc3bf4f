import { useImperativeHandle, useLayoutEffect, type ComponentProps } from 'react';

import type { MapComponents } from '@/state/mapComponents';

import { useMap } from './mapContext';

export function PreviewCamera({
  ref,
  initialViewState,
  minZoom,
  maxZoom,
}: ComponentProps<MapComponents['Camera']>): null {
  const map = useMap();

  useLayoutEffect(() => {
    map.setMinZoom(minZoom).setMaxZoom(maxZoom);
    if (initialViewState && 'center' in initialViewState) {
      map.jumpTo({ center: initialViewState.center, zoom: initialViewState.zoom });
    }
  }, [map, initialViewState, minZoom, maxZoom]);

  useImperativeHandle(ref, () => ({ easeTo: ({ center, zoom, duration }) => map.easeTo({ center, zoom, duration }) }));
  return null;
}
