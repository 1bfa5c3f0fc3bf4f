import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import type { ReactNode } from 'react';

import { LegendItems } from '@/ui/layers/common/LegendItems';

// The mean colours of the symbols in ./images.
const ITEMS = [
  { label: 'Active', color: '#F06220' },
  { label: 'Contained', color: '#828EA0' },
  { label: 'Several fires', color: '#C93813' },
].map(({ label, color }) => ({ label, symbol: <FlameIcon size={16} weight="fill" color={color} /> }));

export function FiresLegend(): ReactNode {
  return <LegendItems items={ITEMS} />;
}
