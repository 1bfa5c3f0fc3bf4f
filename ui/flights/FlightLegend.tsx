import type { ReactNode } from 'react';
import Svg, { Line } from 'react-native-svg';

import type { Flight } from '@/core/api/generated';
import { useTheme } from '@/theme';
import { LegendItems } from '@/ui/layers/common/LegendItems';

function LineSwatch({ dashes }: { dashes?: number[] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={4}>
      <Line x1={0} y1={2} x2={24} y2={2} stroke={colors.text} strokeWidth={2.5} strokeDasharray={dashes} />
    </Svg>
  );
}

export function FlightLegend({ flight }: { flight: Flight }): ReactNode {
  const items = [
    flight.path && { label: 'Flown path', symbol: <LineSwatch /> },
    flight.route && { label: 'Filed route', symbol: <LineSwatch dashes={[4, 3]} /> },
  ].filter((item) => item !== null);
  return items.length > 0 && <LegendItems items={items} />;
}
