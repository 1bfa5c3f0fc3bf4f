import type { ReactNode } from 'react';

import { MAX_MODEL_AGE_MS } from '@/core/forecast/sources';
import { convertSpeed, getSpeedUnitLabel } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { SegmentedControl } from '@/ui/common/SegmentedControl';
import { ColorScale } from '@/ui/layers/common/ColorScale';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { useLayerStatus } from '@/ui/layers/common/useLayerStatus';

import { buildSpeedStops, WIND_LEVELS } from './levels';
import { useWindsQuery } from './source';

const LEVEL_OPTIONS = (['surface', 'jet'] as const).map((value) => ({ value, label: WIND_LEVELS[value].label }));

export function WindStatus(): ReactNode {
  return useLayerStatus(useWindsQuery(), ({ level }) => WIND_LEVELS[level].label);
}

export function WindNotices(): ReactNode {
  return <LayerDataNotice title="Winds" query={useWindsQuery()} maxAgeMs={MAX_MODEL_AGE_MS} />;
}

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

export function WindLegend(): ReactNode {
  const [{ windLevel }] = useLayerPrefs();
  const locale = useLocale();
  const { label, ticksByUnit } = WIND_LEVELS[windLevel];
  const ticks = ticksByUnit[locale.speedUnit].map((speed) => ({
    value: speed / convertSpeed(1, locale),
    label: String(speed),
  }));
  return (
    <>
      <ColorScale stops={buildSpeedStops(windLevel, useTheme().scheme)} ticks={ticks} />
      <AppText variant="axisLabel" color="secondaryText">{`${label} speed in ${getSpeedUnitLabel(locale)}`}</AppText>
    </>
  );
}
