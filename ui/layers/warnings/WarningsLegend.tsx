import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, useTheme } from '@/theme';
import { AreaSwatch, LegendItems } from '@/ui/layers/common/LegendItems';

import { WARNING_STYLES } from './warningStyles';

export function WarningsLegend(): ReactNode {
  const { scheme, colors } = useTheme();
  const advisorySwatch = (
    <View style={[styles.advisory, { backgroundColor: applyOpacity(colors.secondaryText, 0.2) }]} />
  );
  return (
    <>
      <LegendItems
        items={Object.values(WARNING_STYLES).map((style) => ({
          label: style.label,
          symbol: <AreaSwatch color={style[scheme]} />,
        }))}
      />
      <LegendItems
        items={[
          { label: 'Warning', symbol: <AreaSwatch color={colors.secondaryText} /> },
          { label: 'Watch', symbol: <AreaSwatch color={colors.secondaryText} isDashed /> },
          { label: 'Advisory', symbol: advisorySwatch },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  advisory: { width: 16, height: 12, borderRadius: 3 },
});
