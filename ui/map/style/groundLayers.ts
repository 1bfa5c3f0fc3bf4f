import type { FilterSpecification, LayerSpecification, LineLayerSpecification } from '@maplibre/maplibre-react-native';

import { BASEMAP_SOURCE_ID, interpolateByZoom, IS_VISIBLE_AT_ZOOM, matchKind } from './expressions';
import type { MapPalette } from './palettes';

const LINE_WIDTHS_BY_ZOOM = {
  river: { 3: 0.5, 7: 0.9, 10: 1.8 },
  coast: { 1: 0.3, 8: 0.7 },
  county: { 6: 0.5, 9: 1 },
  state: { 2: 0.4, 5: 0.8, 9: 1.3 },
  country: { 1: 0.4, 5: 1.1, 9: 1.7 },
  motorway: { 4: 0.4, 7: 1.2, 10: 2.6 },
  primary: { 7: 0.7, 10: 1.7 },
  secondary: { 7: 0.5, 10: 1.2 },
};

function buildLineLayer(
  palette: MapPalette,
  name: keyof typeof LINE_WIDTHS_BY_ZOOM,
  sourceLayer: string,
  filter: FilterSpecification,
): LineLayerSpecification {
  return {
    id: name,
    type: 'line',
    source: BASEMAP_SOURCE_ID,
    'source-layer': sourceLayer,
    filter,
    paint: { 'line-color': palette[name], 'line-width': interpolateByZoom(LINE_WIDTHS_BY_ZOOM[name]) },
  };
}

/** What is drawn below the radar. */
export function buildGroundLayers(palette: MapPalette): LayerSpecification[] {
  // Antialiasing a fill takes a second shader and pass. The coast covers the water's edge, and the urban edge is faint.
  const fill = { type: 'fill', source: BASEMAP_SOURCE_ID } as const;
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    { ...fill, id: 'urban', 'source-layer': 'urban', paint: { 'fill-color': palette.urban, 'fill-antialias': false } },
    buildLineLayer(palette, 'river', 'river', IS_VISIBLE_AT_ZOOM),
    buildLineLayer(palette, 'county', 'boundary', matchKind('county')),
    {
      ...fill,
      id: 'water',
      'source-layer': 'water',
      filter: IS_VISIBLE_AT_ZOOM,
      paint: { 'fill-color': palette.water, 'fill-antialias': false },
    },
    ...(['secondary', 'primary', 'motorway'] as const).map((kind) =>
      buildLineLayer(palette, kind, 'road', ['all', matchKind(kind), IS_VISIBLE_AT_ZOOM]),
    ),
  ];
}

/** Drawn above the radar, so that a storm can be located. */
export function buildBorderLayers(palette: MapPalette): LayerSpecification[] {
  const countryLayer = buildLineLayer(palette, 'country', 'boundary', matchKind('country'));
  return [
    buildLineLayer(palette, 'coast', 'water', IS_VISIBLE_AT_ZOOM),
    buildLineLayer(palette, 'state', 'boundary', matchKind('state')),
    countryLayer,
    // A separate layer, because MapLibre Native drops a layer whose dash pattern is data-driven.
    {
      ...countryLayer,
      id: 'disputed',
      filter: matchKind('disputed'),
      paint: { ...countryLayer.paint, 'line-dasharray': [3, 2] },
    },
  ];
}
