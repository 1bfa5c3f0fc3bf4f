import type { AddLayerObject, LineLayerSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useLayoutEffect, type ComponentProps } from 'react';

import type { MapComponents } from '@/state/mapComponents';

import { isMapMounted, useMap } from './mapContext';

export function PreviewLayer({ beforeId, ...specification }: ComponentProps<MapComponents['Layer']>): null {
  const map = useMap();
  const { id, paint, layout, filter } = specification as LineLayerSpecification;
  // The round trip drops undefined properties, which maplibre-gl's validation rejects.
  const getSpecification = useEffectEvent((): AddLayerObject => JSON.parse(JSON.stringify(specification)));

  useEffect(() => {
    map.addLayer(getSpecification(), beforeId);
    return () => {
      if (isMapMounted(map) && map.getLayer(id)) map.removeLayer(id);
    };
  }, [map, id, beforeId]);

  // As on the phone, a change reaches the map with React's commit.
  useLayoutEffect(() => {
    if (!map.getLayer(id)) return;
    Object.entries(paint ?? {}).forEach(([name, value]) => map.setPaintProperty(id, name, value));
    Object.entries(layout ?? {}).forEach(([name, value]) => map.setLayoutProperty(id, name, value));
    map.setFilter(id, filter);
  }, [map, id, paint, layout, filter]);

  return null;
}
