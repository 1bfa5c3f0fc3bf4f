import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/theme';
import { AppText } from '@/ui/common/AppText';

export interface LegendItem {
  label: string;
  symbol: ReactNode;
}

/** The symbol of an outlined area. `color` is #RRGGBB. */
export function AreaSwatch({ color, isDashed }: { color: string; isDashed?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.swatch,
        isDashed && styles.dashed,
        { borderColor: color, backgroundColor: applyOpacity(color, 0.2) },
      ]}
    />
  );
}

export function LegendItems({ items }: { items: LegendItem[] }): ReactNode {
  return (
    <View style={styles.items}>
      {items.map(({ label, symbol }) => (
        <View key={label} style={styles.item}>
          {symbol}
          <AppText variant="axisLabel" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 5 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 16, height: 12, borderRadius: 3, borderWidth: 1.5 },
  dashed: { borderStyle: 'dashed' },
});
