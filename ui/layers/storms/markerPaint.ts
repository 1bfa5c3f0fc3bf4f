import type { CircleLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { STORM_SYMBOL_COLOR } from '@/core/storms/intensity';
import { interpolateByZoom } from '@/ui/map/style/expressions';

/** An outlined disc in the feature's category colour. */
export function buildMarkerPaint(
  radiusByZoom: Record<number, number>,
  opacity: number,
): CircleLayerSpecification['paint'] {
  return {
    'circle-radius': interpolateByZoom(radiusByZoom),
    'circle-color': ['get', 'color'],
    'circle-opacity': opacity,
    'circle-stroke-color': STORM_SYMBOL_COLOR,
    'circle-stroke-width': 1,
    'circle-stroke-opacity': opacity,
  };
}
