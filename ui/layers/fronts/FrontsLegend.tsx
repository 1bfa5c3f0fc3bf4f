import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { LegendItems, type LegendItem } from '@/ui/layers/common/LegendItems';

import { FRONT_COLORS, SURFACE_IMAGES } from './symbols';

const { cold, warm, occluded, trough } = FRONT_COLORS;

/** A line of equal segments in `colors`. Without an image it is dashed. */
function LineSwatch({ colors, image }: { colors: string[]; image?: number }): ReactNode {
  return (
    <View style={[styles.swatch, styles.line, !image && styles.dashed]}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: color }]} />
      ))}
      {image && <Image source={image} resizeMode="contain" style={[styles.swatch, styles.overlay]} />}
    </View>
  );
}

export function FrontsLegend(): ReactNode {
  const items: LegendItem[] = [
    { label: 'Cold', symbol: <LineSwatch colors={[cold]} image={SURFACE_IMAGES['surface-cold']} /> },
    { label: 'Warm', symbol: <LineSwatch colors={[warm]} image={SURFACE_IMAGES['surface-warm']} /> },
    { label: 'Occluded', symbol: <LineSwatch colors={[occluded]} image={SURFACE_IMAGES['surface-occluded']} /> },
    { label: 'Stationary', symbol: <LineSwatch colors={[cold, warm]} image={SURFACE_IMAGES['surface-stationary']} /> },
    { label: 'Trough', symbol: <LineSwatch colors={[trough, trough, trough]} /> },
    { label: 'High', symbol: <Image source={SURFACE_IMAGES['surface-high']} style={styles.letter} /> },
    { label: 'Low', symbol: <Image source={SURFACE_IMAGES['surface-low']} style={styles.letter} /> },
  ];
  return <LegendItems items={items} />;
}

const styles = StyleSheet.create({
  swatch: { width: 29, height: 16 },
  line: { flexDirection: 'row', alignItems: 'center' },
  dashed: { gap: 3 },
  segment: { flex: 1, height: 2 },
  overlay: { position: 'absolute' },
  letter: { width: 14, height: 15 },
});
