import type { LayerPrefs } from '@/core/layerPrefs';
import { useLayerPrefs } from '@/state/useLayerPrefs';

import type { LayerDefinition } from './layerDefinition';

interface LayerSettings {
  isEnabled: boolean;
  opacity: number;
  setIsEnabled(isEnabled: boolean): void;
  setOpacity(opacity: number): void;
}

export function isLayerEnabled(layer: LayerDefinition, prefs: LayerPrefs): boolean {
  return prefs.enabled[layer.id] ?? layer.isEnabledByDefault ?? false;
}

export function useLayerSettings(layer: LayerDefinition): LayerSettings {
  const [prefs, updatePrefs] = useLayerPrefs();
  return {
    isEnabled: isLayerEnabled(layer, prefs),
    opacity: prefs.opacity[layer.id] ?? layer.defaultOpacity ?? 1,
    setIsEnabled: (isEnabled) => updatePrefs({ enabled: { ...prefs.enabled, [layer.id]: isEnabled } }),
    setOpacity: (opacity) => updatePrefs({ opacity: { ...prefs.opacity, [layer.id]: opacity } }),
  };
}
