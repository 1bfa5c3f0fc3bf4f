import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { useTheme } from '@/theme';

import { MAP_PALETTES } from './style/palettes';

/** Text paint that stays readable over the base map and the radar. */
export function useLabelPaint(opacity: number): SymbolLayerSpecification['paint'] {
  const { majorPlace, halo } = MAP_PALETTES[useTheme().scheme];
  return { 'text-color': majorPlace, 'text-halo-color': halo, 'text-halo-width': 1.4, 'text-opacity': opacity };
}
