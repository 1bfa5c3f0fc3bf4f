import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_FONTS } from '@/core/basemap';

import { BASEMAP_SOURCE_ID, interpolateByZoom, IS_VISIBLE_AT_ZOOM, matchKind } from './expressions';
import type { MapPalette } from './palettes';

type SymbolLayout = SymbolLayerSpecification['layout'];

const MAX_MAJOR_PLACE_RANK = 3;

const PLACE_LAYOUT: SymbolLayout = {
  'symbol-sort-key': ['+', ['*', 10, ['get', 'min_zoom']], ['get', 'rank']],
  // A town's name moves aside when the location dot or a marker is on it.
  'text-variable-anchor': ['center', 'top', 'bottom', 'left', 'right'],
  'text-radial-offset': 1.1,
  'text-padding': 3,
};

const REGION_LAYOUT: SymbolLayout = {
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.08,
  'text-max-width': 7,
  'text-size': interpolateByZoom({ 1: 9.5, 6: 13 }),
};

/** Bottom first. A later layer wins a collision. */
export function buildLabelLayers(palette: MapPalette): SymbolLayerSpecification[] {
  const buildLayer = (
    id: string,
    sourceLayer: string,
    color: string,
    layout: SymbolLayout,
    ...filters: ExpressionSpecification[]
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: BASEMAP_SOURCE_ID,
    'source-layer': sourceLayer,
    filter: ['all', IS_VISIBLE_AT_ZOOM, ...filters],
    layout: { 'text-field': ['get', 'name'], 'text-font': MAP_FONTS.semiBold, ...layout },
    paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.5 },
  });

  return [
    {
      ...buildLayer('water-label', 'water_label', palette.waterLabel, {
        'text-font': MAP_FONTS.italic,
        'text-size': 12,
        'text-max-width': 6,
      }),
      paint: { 'text-color': palette.waterLabel },
    },
    {
      ...buildLayer('road-label', 'road_label', palette.region, { 'text-field': ['get', 'ref'], 'text-size': 9.5 }),
      minzoom: 7.5,
    },
    { ...buildLayer('state-label', 'region_label', palette.region, REGION_LAYOUT, matchKind('state')), maxzoom: 6.5 },
    buildLayer(
      'minor-place-label',
      'place_label',
      palette.minorPlace,
      { ...PLACE_LAYOUT, 'text-font': MAP_FONTS.medium, 'text-size': interpolateByZoom({ 5: 11, 9: 13 }) },
      ['>', ['get', 'rank'], MAX_MAJOR_PLACE_RANK],
    ),
    buildLayer(
      'major-place-label',
      'place_label',
      palette.majorPlace,
      { ...PLACE_LAYOUT, 'text-size': interpolateByZoom({ 2: 10.5, 5: 13, 9: 16.5 }) },
      ['<=', ['get', 'rank'], MAX_MAJOR_PLACE_RANK],
    ),
    { ...buildLayer('country-label', 'region_label', palette.region, REGION_LAYOUT, matchKind('country')), maxzoom: 4 },
  ];
}
