import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { LegendItems } from '@/ui/layers/common/LegendItems';

import { FIRE_IMAGES } from './fireImages';

const ENTRIES = [
  { label: 'Active', image: FIRE_IMAGES['fire-active'] },
  { label: 'Contained', image: FIRE_IMAGES['fire-contained'] },
  { label: 'Several fires', image: FIRE_IMAGES['fire-cluster'] },
];

export function FiresLegend(): ReactNode {
  return (
    <LegendItems
      items={ENTRIES.map(({ label, image }) => ({
        label,
        symbol: <Image aria-hidden source={image} style={styles.symbol} />,
      }))}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { width: 14, height: 17 },
});
