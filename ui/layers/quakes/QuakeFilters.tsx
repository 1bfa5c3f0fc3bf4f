import type { ReactNode } from 'react';

import { QUAKE_AGE_HOURS_OPTIONS } from '@/core/layerPrefs';
import { formatMagnitude, QUAKE_AGE_LABELS } from '@/core/quakes/quakeText';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { SegmentedControl } from '@/ui/common/SegmentedControl';
import { SliderRow } from '@/ui/common/SliderRow';

const AGE_OPTIONS = QUAKE_AGE_HOURS_OPTIONS.map((value) => ({ value, label: QUAKE_AGE_LABELS[value] }));

export function QuakeFilters(): ReactNode {
  const [{ quakeMinMag, quakeAgeHours }, updateLayerPrefs] = useLayerPrefs();
  return (
    <>
      <SliderRow
        label="Magnitude"
        value={quakeMinMag}
        valueText={`${formatMagnitude(quakeMinMag)}+`}
        min={0}
        max={9}
        step={0.5}
        onChange={(value) => updateLayerPrefs({ quakeMinMag: value })}
      />
      <SegmentedControl
        label="Earthquake age"
        options={AGE_OPTIONS}
        value={quakeAgeHours}
        onChange={(value) => updateLayerPrefs({ quakeAgeHours: value })}
      />
    </>
  );
}
