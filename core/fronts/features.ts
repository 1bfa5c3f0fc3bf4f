import type { FrontsResponse } from '@/core/api/generated';
import { convertToLonLat, type Bounds } from '@/core/geo/coordinates';

import { TEXT_BY_KIND, type SurfaceFeature } from './frontText';
import { smoothLine } from './smoothLine';

/** North America and its adjacent oceans. */
export const ANALYSIS_BOUNDS: Bounds = [-180, 15, -30, 85];

export function listSurfaceFeatures({ fronts, pressureCenters }: FrontsResponse): SurfaceFeature[] {
  return [...fronts, ...pressureCenters];
}

/** The bulletin has no ids, and an index would name another feature after the next analysis. */
export function getSurfaceFeatureId(feature: SurfaceFeature): string {
  return [feature.kind, 'line' in feature ? feature.line.coordinates : convertToLonLat(feature)].join();
}

function buildMapFeature(feature: SurfaceFeature): GeoJSON.Feature {
  const { kind } = feature;
  const properties = {
    layerId: 'fronts',
    featureId: getSurfaceFeatureId(feature),
    title: TEXT_BY_KIND[kind].title,
    kind,
  };
  if ('line' in feature) {
    // Low-resolution positions can all round to one point, and MapLibre Native rejects such a line.
    const coordinates = feature.line.coordinates.map(smoothLine).filter((line) => line.length > 1);
    return { type: 'Feature', geometry: { type: 'MultiLineString', coordinates }, properties };
  }
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToLonLat(feature) },
    properties: { ...properties, pressureLabel: String(feature.pressureMb ?? '') },
  };
}

export function buildFrontFeatures(analysis: FrontsResponse): GeoJSON.FeatureCollection {
  return { type: 'FeatureCollection', features: listSurfaceFeatures(analysis).map(buildMapFeature) };
}
