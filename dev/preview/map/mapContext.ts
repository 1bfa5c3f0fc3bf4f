import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext } from 'react';

import { useRequiredContext } from '@/state/useRequiredContext';

export const MapContext = createContext<MapLibreMap | null>(null);

export function useMap(): MapLibreMap {
  return useRequiredContext(MapContext);
}

/** React cleans up a parent before its children, so their cleanup can find the map already removed. */
export function isMapMounted(map: MapLibreMap): boolean {
  return window.previewMaps.includes(map);
}
