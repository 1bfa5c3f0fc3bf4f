import type { ReactNode } from 'react';

import type { StormCategory } from '@/core/storms/intensity';
import { useEntitlement } from '@/state/premium/useEntitlement';
import { useTheme } from '@/theme';
import { AreaSwatch, LegendItems, type LegendItem } from '@/ui/layers/common/LegendItems';
import { IntensityBadge } from '@/ui/storms/IntensityBadge';

function renderBadges(categories: StormCategory[], isTropical = true): ReactNode {
  return categories.map((category) => <IntensityBadge key={category} intensity={{ category, isTropical }} size={18} />);
}

const TRACK_ITEMS: LegendItem[] = [
  { label: 'Depression', symbol: renderBadges(['TD']) },
  { label: 'Storm', symbol: renderBadges(['TS']) },
  { label: 'Not tropical', symbol: renderBadges(['TD'], false) },
  { label: 'Category', symbol: renderBadges(['H1', 'H2', 'H3', 'H4', 'H5']) },
];

export function StormsLegend(): ReactNode {
  const { premium } = useEntitlement();
  const coneItem = { label: 'Forecast cone', symbol: <AreaSwatch color={useTheme().colors.secondaryText} /> };
  return <LegendItems items={premium ? [...TRACK_ITEMS, coneItem] : TRACK_ITEMS} />;
}
