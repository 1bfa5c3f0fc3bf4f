import { useLayerPrefs } from '@/state/useLayerPrefs';

import type { LayerDefinition } from './layerDefinition';
import { LAYERS } from './registry';
import { isLayerEnabled } from './useLayerSettings';

export function useEnabledLayers(): LayerDefinition[] {
  const [prefs] = useLayerPrefs();
  return LAYERS.filter((layer) => isLayerEnabled(layer, prefs));
}
