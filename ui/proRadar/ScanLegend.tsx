import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorStop } from '@/core/api/generated';
import { buildLegend } from '@/core/stations/legend';
import type { Product } from '@/core/stations/selection';
import { useLocale } from '@/state/locale';
import { AppText } from '@/ui/common/AppText';
import { Skeleton } from '@/ui/common/Skeleton';
import { ColorScale } from '@/ui/layers/common/ColorScale';

interface ScanLegendProps {
  product: Product;
  colorStops: ColorStop[] | undefined;
}

export const ScanLegend = memo(function ScanLegend({ product, colorStops }: ScanLegendProps): ReactNode {
  const { title, stops, ticks } = buildLegend(product, colorStops ?? [], useLocale());
  return (
    <View accessible style={styles.legend}>
      <View style={styles.titles}>
        <AppText variant="axisLabel" style={styles.title}>
          {title}
        </AppText>
        <Svg width={14} height={10}>
          <Rect width={14} height={10} fill="#6E3F94" />
          <Path d="M-4 10L6 0M1 10L11 0M6 10L16 0M11 10L21 0" stroke="#C9B2DE" />
        </Svg>
        <AppText variant="axisLabel" color="secondaryText">
          Range folded
        </AppText>
      </View>
      {colorStops ? <ColorScale stops={stops} ticks={ticks} /> : <Skeleton height={24} />}
    </View>
  );
});

const styles = StyleSheet.create({
  legend: { gap: 5, paddingHorizontal: 4, paddingTop: 3, pointerEvents: 'none' },
  titles: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  title: { flex: 1 },
});
