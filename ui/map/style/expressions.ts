import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const BASEMAP_SOURCE_ID = 'basemap';

export const IS_VISIBLE_AT_ZOOM: ExpressionSpecification = ['<=', ['get', 'min_zoom'], ['zoom']];

export function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

/** `valueByZoom` has integer keys. */
export function interpolateByZoom(valueByZoom: Record<number, number>): ExpressionSpecification {
  const stops = Object.entries(valueByZoom).flatMap(([zoom, value]) => [Number(zoom), value]);
  return ['interpolate', ['linear'], ['zoom'], ...stops];
}

/** An array, because MapLibre React Native crashes on Android when `icon-padding` is a number. */
export const NO_ICON_PADDING = [0];
