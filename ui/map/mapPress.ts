import type { PressEvent } from '@maplibre/maplibre-react-native';
import { z } from 'zod';

import { wrapLongitude, type Coordinates, type LonLat } from '@/core/geo/coordinates';
import type { MapHandle } from '@/state/mapComponents';
import { MIN_TARGET_SIZE } from '@/theme';

const featureReferenceSchema = z.object({
  layerId: z.string(),
  featureId: z.string(),
  title: z.string(),
  subtitle: z.string().optional(),
});

/** A GeoJSON feature with these properties opens its layer's sheet when it is tapped. */
export type FeatureReference = z.infer<typeof featureReferenceSchema>;

export interface MapPress {
  coordinates: Coordinates;
  /** Topmost first. */
  features: FeatureReference[];
}

export function convertMapPosition([lon, lat]: LonLat): Coordinates {
  return { lat, lon: wrapLongitude(lon) };
}

export async function queryMapPress(
  map: MapHandle,
  { lngLat, point: [x, y] }: PressEvent,
): Promise<MapPress & { hasCluster: boolean }> {
  const radius = MIN_TARGET_SIZE / 2;
  const renderedFeatures = await map.queryRenderedFeatures(
    [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ],
    { filter: ['any', ['has', 'featureId'], ['has', 'point_count']] },
  );
  const references = renderedFeatures.flatMap(
    ({ properties }) => featureReferenceSchema.safeParse(properties).data ?? [],
  );
  // A feature is returned once for each tile and style layer that draws it.
  const referenceByKey = new Map(
    references.map((reference) => [`${reference.layerId}/${reference.featureId}`, reference]),
  );
  return {
    coordinates: convertMapPosition(lngLat),
    features: [...referenceByKey.values()],
    hasCluster: renderedFeatures.some(({ properties }) => properties?.point_count),
  };
}
