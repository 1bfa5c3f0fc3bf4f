import { useMemo, type ReactNode } from 'react';

import type { LayerDefinition } from './layerDefinition';
import { useLayerSettings } from './useLayerSettings';

export function MapLayer({ layer }: { layer: LayerDefinition }): ReactNode {
  const { opacity } = useLayerSettings(layer);
  // Rendering a GeoJSON source serializes its data, so a change to the screen or another layer must not reach it.
  return useMemo(() => <layer.MapContent opacity={opacity} />, [layer, opacity]);
}
