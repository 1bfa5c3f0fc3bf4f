import type { ReactNode } from 'react';

import { CATEGORIES, type StormIntensity } from '@/core/storms/intensity';
import { describeIntensity } from '@/core/storms/stormText';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useTheme } from '@/theme';
import { AreaSwatch, LegendItems } from '@/ui/layers/common/LegendItems';
import { IntensityBadge } from '@/ui/storms/IntensityBadge';

const INTENSITIES: StormIntensity[] = [
  ...CATEGORIES.map((category) => ({ category, isTropical: true })),
  { category: 'TD', isTropical: false },
];

export function StormsLegend(): ReactNode {
  const { premium } = useEntitlement();
  const { colors } = useTheme();
  const items = INTENSITIES.map((intensity) => ({
    label: describeIntensity(intensity),
    symbol: <IntensityBadge intensity={intensity} size={16} />,
  }));
  if (premium) items.push({ label: 'Forecast cone', symbol: <AreaSwatch color={colors.secondaryText} /> });
  return <LegendItems items={items} />;
}
