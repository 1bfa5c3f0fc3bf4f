import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { memo, type ReactNode } from 'react';

import type { Fire } from '@/core/api/generated';
import { MAP_FONTS, sanitizeMapLabel } from '@/core/basemap';
import { formatFireLocation, formatFireTitle, isFireContained } from '@/core/fires/fireText';
import { FIRES_SOURCE } from '@/core/fires/source';
import { convertToLonLat } from '@/core/geo/coordinates';
import { useMapComponents } from '@/state/services';
import { useSourceQuery } from '@/state/useSourceQuery';
import { useTheme } from '@/theme';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import type { FeatureReference } from '@/ui/map/mapPress';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import activeImage from './images/fire-active.png';
import clusterImage from './images/fire-cluster.png';
import containedImage from './images/fire-contained.png';

const FIRE_IMAGES = {
  'fire-active': activeImage,
  'fire-contained': containedImage,
  'fire-cluster': clusterImage,
};

const MAX_CLUSTER_ZOOM = 4;
const MIN_LABEL_ZOOM = 6;
const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];

function buildFeature(fire: Fire): GeoJSON.Feature {
  const title = formatFireTitle(fire.name);
  const reference: FeatureReference = {
    layerId: 'fires',
    featureId: fire.id,
    title,
    subtitle: formatFireLocation(fire),
  };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToLonLat(fire) },
    properties: {
      ...reference,
      label: sanitizeMapLabel(title),
      image: isFireContained(fire) ? 'fire-contained' : 'fire-active',
      acres: fire.acres ?? 0,
    },
  };
}

const FireSource = memo(function FireSource({ fires = [], opacity }: MapContentProps & { fires?: Fire[] }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { colors } = useTheme();
  const labelPaint = useLabelPaint(opacity);

  return (
    <GeoJSONSource
      id="fires"
      data={{ type: 'FeatureCollection', features: fires.map(buildFeature) }}
      cluster
      clusterRadius={40}
      clusterMaxZoom={MAX_CLUSTER_ZOOM}
    >
      <Layer
        id="fire-marker"
        type="symbol"
        beforeId={MAP_LEVELS.points}
        filter={['!', IS_CLUSTER]}
        layout={{
          'icon-image': ['get', 'image'],
          'icon-size': ['interpolate', ['linear'], ['get', 'acres'], 0, 0.62, 1000, 0.8, 10_000, 0.98, 100_000, 1.2],
          'icon-allow-overlap': true,
          'text-field': ['step', ['zoom'], '', MIN_LABEL_ZOOM, ['get', 'label']],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 12,
          'text-anchor': 'top',
          'text-offset': [0, 1.5],
          'text-optional': true,
        }}
        paint={{ ...labelPaint, 'text-color': colors.danger, 'icon-opacity': opacity }}
      />
      <Layer
        id="fire-cluster"
        type="symbol"
        beforeId={MAP_LEVELS.points}
        filter={IS_CLUSTER}
        layout={{
          'icon-image': 'fire-cluster',
          'icon-size': ['step', ['get', 'point_count'], 1.15, 10, 1.3, 100, 1.5],
          'icon-allow-overlap': true,
          'text-field': ['to-string', ['get', 'point_count']],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 13,
          'text-offset': [0, 0.45],
          'text-allow-overlap': true,
        }}
        paint={{ 'icon-opacity': opacity, 'text-opacity': opacity, 'text-color': colors.inverseText }}
      />
    </GeoJSONSource>
  );
});

export function FireMarkers({ opacity }: MapContentProps): ReactNode {
  const { Images } = useMapComponents();
  const { data } = useSourceQuery(FIRES_SOURCE, undefined);
  return (
    <>
      <Images images={FIRE_IMAGES} />
      <FireSource fires={data?.fires} opacity={opacity} />
    </>
  );
}
