import { useCallback } from 'react';

import { LAYER_PREFS, type LayerPrefs } from '@/core/layerPrefs';

import { useStoredValue } from './useStoredValue';

export function useLayerPrefs(): [LayerPrefs, (changes: Partial<LayerPrefs>) => void] {
  const [layerPrefs, setLayerPrefs] = useStoredValue(LAYER_PREFS);
  const updateLayerPrefs = useCallback(
    (changes: Partial<LayerPrefs>) => setLayerPrefs((currentPrefs) => ({ ...currentPrefs, ...changes })),
    [setLayerPrefs],
  );
  return [layerPrefs, updateLayerPrefs];
}
