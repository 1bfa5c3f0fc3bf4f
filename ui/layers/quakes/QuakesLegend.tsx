import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook, RADIUS } from '@/theme';
import { LegendItems } from '@/ui/layers/common/LegendItems';

import { AGE_STYLES, MAGNITUDE_RADII } from './quakeStyles';

const AGE_SYMBOL_RADIUS = 6;
// Larger circles would take most of the legend's height.
const MAX_LEGEND_MAGNITUDE = 5;

function CircleSymbol({ radius, color }: { radius: number; color?: string }): ReactNode {
  return <View style={[useStyles().circle, { width: 2 * radius, height: 2 * radius, backgroundColor: color }]} />;
}

const AGE_ITEMS = AGE_STYLES.map(({ label, color }) => ({
  label,
  symbol: <CircleSymbol radius={AGE_SYMBOL_RADIUS} color={color} />,
}));
const MAGNITUDE_ITEMS = MAGNITUDE_RADII.filter(({ mag }) => mag <= MAX_LEGEND_MAGNITUDE).map(({ mag, radius }) => ({
  label: `M ${mag}`,
  symbol: <CircleSymbol radius={radius} />,
}));

export function QuakesLegend(): ReactNode {
  return (
    <>
      <LegendItems items={AGE_ITEMS} />
      <LegendItems items={MAGNITUDE_ITEMS} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  circle: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.secondaryText },
}));
