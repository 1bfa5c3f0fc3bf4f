import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import type { BasemapUrls } from '@/core/basemap';
import type { ColorScheme } from '@/theme';

import { BASEMAP_SOURCE_ID } from './expressions';
import { buildBorderLayers, buildGroundLayers } from './groundLayers';
import { buildLabelLayers } from './labelLayers';
import { MAP_LEVELS } from './levels';
import { MAP_PALETTES } from './palettes';

function buildLevelLayers(...levelIds: string[]): LayerSpecification[] {
  return levelIds.map((id) => ({ id, type: 'background', layout: { visibility: 'none' } }));
}

export function buildBaseStyle(
  { archiveUrl, glyphsUrlTemplate }: BasemapUrls,
  scheme: ColorScheme,
): StyleSpecification {
  const palette = MAP_PALETTES[scheme];
  return {
    version: 8,
    glyphs: glyphsUrlTemplate,
    sources: { [BASEMAP_SOURCE_ID]: { type: 'vector', url: archiveUrl } },
    layers: [
      ...buildGroundLayers(palette),
      ...buildLevelLayers(MAP_LEVELS.lowerRadar, MAP_LEVELS.upperRadar),
      ...buildBorderLayers(palette),
      ...buildLevelLayers(MAP_LEVELS.areas, MAP_LEVELS.winds, MAP_LEVELS.lines),
      ...buildLabelLayers(palette),
      ...buildLevelLayers(MAP_LEVELS.points, MAP_LEVELS.markers),
    ],
  };
}
