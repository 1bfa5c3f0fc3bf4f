import { memo, type ReactNode } from 'react';

import { MAP_FONTS } from '@/core/basemap';
import type { Coordinates } from '@/core/geo/coordinates';
import { buildRangeRings } from '@/core/stations/rangeRings';
import { useLocale } from '@/state/locale';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { MAP_PALETTES } from '@/ui/map/style/palettes';

export const RangeRings = memo(function RangeRings({
  rangeKm,
  ...center
}: Coordinates & { rangeKm: number }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { minorPlace: color, halo } = MAP_PALETTES[useTheme().scheme];
  return (
    <GeoJSONSource id="range-rings" data={buildRangeRings(center, rangeKm, useLocale())}>
      <Layer
        id="range-rings"
        type="line"
        beforeId={MAP_LEVELS.lines}
        paint={{ 'line-color': color, 'line-opacity': 0.6, 'line-width': ['case', ['get', 'isLimit'], 2, 1] }}
      />
      <Layer
        id="range-ring-labels"
        type="symbol"
        beforeId={MAP_LEVELS.lines}
        layout={{
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.medium,
          'text-size': 11,
        }}
        paint={{ 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.4 }}
      />
    </GeoJSONSource>
  );
});
