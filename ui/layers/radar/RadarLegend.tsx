import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorScale } from '@/ui/layers/common/ColorScale';
import { LegendItems } from '@/ui/layers/common/LegendItems';

import { COVERAGE_MASK_OPACITY } from './CoverageMask';

// The provider's colours by reflectivity in dBZ.
const RAIN_STOPS = [
  { value: 18.2, color: '#36BAE5' },
  { value: 20, color: '#00A3E0' },
  { value: 25, color: '#0077AA' },
  { value: 34, color: '#004768' },
  { value: 35, color: '#FFEE00' },
  { value: 44, color: '#FF8100' },
  { value: 45, color: '#FF4400' },
  { value: 50, color: '#C10000' },
  { value: 54, color: '#5D0000' },
  { value: 55, color: '#FFAAFF' },
  { value: 64, color: '#FF4EFF' },
];
const SNOW_STOPS = [
  { value: 18, color: '#8BCBFF' },
  { value: 48, color: '#1555FF' },
];

// Rain starts at 0.5, 2.5 and 7.6 mm/h with Z = 200 R^1.6. Hail is likely from 55 dBZ.
const BANDS = [
  { label: 'Light', minDbz: 18.2, maxDbz: 29.4 },
  { label: 'Moderate', minDbz: 29.4, maxDbz: 37.1 },
  { label: 'Heavy', minDbz: 37.1, maxDbz: 55 },
  { label: 'Hail', minDbz: 55, maxDbz: 70 },
];

// Each band gets the same width, so that its label fits on the narrowest phone.
const BAND_TICKS = BANDS.map(({ label }, index) => ({ value: index, label }));
const BAND_STOPS = BANDS.flatMap(({ minDbz, maxDbz }, index) =>
  RAIN_STOPS.filter(({ value }) => value >= minDbz && value < maxDbz).map(({ value, color }) => ({
    value: index + (value - minDbz) / (maxDbz - minDbz),
    color,
  })),
);

export function RadarLegend(): ReactNode {
  return (
    <>
      <ColorScale stops={BAND_STOPS} ticks={BAND_TICKS} />
      <LegendItems
        items={[
          {
            label: 'Snow',
            symbol: (
              <View style={styles.snowScale}>
                <ColorScale stops={SNOW_STOPS} />
              </View>
            ),
          },
          { label: 'No radar coverage', symbol: <View style={styles.coverageSwatch} /> },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  snowScale: { width: 40 },
  coverageSwatch: { width: 16, height: 12, borderRadius: 3, backgroundColor: 'gray', opacity: COVERAGE_MASK_OPACITY },
});
