import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { Flight } from '@/core/api/generated';
import { useTheme } from '@/theme';
import { LegendItems } from '@/ui/layers/common/LegendItems';

function LineSwatch({ color, dashes }: { color: string; dashes?: number[] }): ReactNode {
  return (
    <Svg width={24} height={4}>
      <Line x1={0} y1={2} x2={24} y2={2} stroke={color} strokeWidth={2.5} strokeDasharray={dashes} />
    </Svg>
  );
}

export function FlightLegend({ flight }: { flight: Flight }): ReactNode {
  const { colors } = useTheme();
  const items = [
    flight.path && { label: 'Flown path', symbol: <LineSwatch color={colors.text} /> },
    flight.route && { label: 'Filed route', symbol: <LineSwatch color={colors.forecast} dashes={[6, 3]} /> },
  ].filter((item) => item !== null);
  return items.length > 0 && <LegendItems items={items} />;
}
