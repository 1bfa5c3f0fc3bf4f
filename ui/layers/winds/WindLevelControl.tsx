import type { ReactNode } from 'react';

import { useLayerPrefs } from '@/state/useLayerPrefs';
import { SegmentedControl } from '@/ui/common/SegmentedControl';

import { WIND_LEVELS } from './levels';

const LEVEL_OPTIONS = (['surface', 'jet'] as const).map((value) => ({ value, label: WIND_LEVELS[value].label }));

export function WindLevelControl(): ReactNode {
  const [{ windLevel }, updateLayerPrefs] = useLayerPrefs();
  return (
    <SegmentedControl
      label="Wind level"
      options={LEVEL_OPTIONS}
      value={windLevel}
      onChange={(level) => updateLayerPrefs({ windLevel: level })}
    />
  );
}
