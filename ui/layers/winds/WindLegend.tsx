import type { ReactNode } from 'react';

import { convertSpeed, getSpeedUnitLabel } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useLayerPrefs } from '@/state/useLayerPrefs';
import { useTheme } from '@/theme';
import { AppText } from '@/ui/common/AppText';
import { ColorScale } from '@/ui/layers/common/ColorScale';

import { buildSpeedStops, WIND_LEVELS } from './levels';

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
