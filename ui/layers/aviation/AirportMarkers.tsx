import { memo, type ReactNode } from 'react';

import type { Airport } from '@/core/api/generated';
import { MIN_AIRPORT_ZOOM } from '@/core/aviation/airports';
import { AVIATION_LAYER_ID } from '@/core/aviation/sources';
import { MAP_FONTS, sanitizeMapLabel } from '@/core/basemap';
import { convertToLonLat } from '@/core/geo/coordinates';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import type { FeatureReference } from '@/ui/map/mapPress';
import { NO_ICON_PADDING } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { CATEGORY_SYMBOLS } from './symbols';

const MIN_LABEL_ZOOM = 7;
const IMAGES = Object.fromEntries(
  Object.entries(CATEGORY_SYMBOLS).map(([category, { image }]) => [`airport-${category}`, image]),
);

function buildAirportFeature(airport: Airport): GeoJSON.Feature {
  const reference: FeatureReference = {
    layerId: AVIATION_LAYER_ID,
    featureId: airport.id,
    title: sanitizeMapLabel(airport.id),
    subtitle: airport.name ?? 'Weather station',
  };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToLonLat(airport) },
    properties: { ...reference, image: `airport-${airport.flightCategory ?? 'Unknown'}` },
  };
}

export const AirportMarkers = memo(function AirportMarkers({
  airports,
  opacity,
}: MapContentProps & { airports: Airport[] }): ReactNode {
  const { GeoJSONSource, Images, Layer } = useMapComponents();
  const labelPaint = useLabelPaint(opacity);
  return (
    <>
      <Images images={IMAGES} />
      <GeoJSONSource id="airports" data={{ type: 'FeatureCollection', features: airports.map(buildAirportFeature) }}>
        <Layer
          id="airport-symbol"
          type="symbol"
          beforeId={MAP_LEVELS.points}
          minzoom={MIN_AIRPORT_ZOOM}
          layout={{
            'icon-image': ['get', 'image'],
            'icon-size': ['interpolate', ['linear'], ['zoom'], MIN_AIRPORT_ZOOM, 0.8, MIN_LABEL_ZOOM, 1],
            'icon-allow-overlap': true,
            'icon-padding': NO_ICON_PADDING,
            'text-field': ['step', ['zoom'], '', MIN_LABEL_ZOOM, ['get', 'title']],
            'text-font': MAP_FONTS.semiBold,
            'text-size': 10,
            'text-anchor': 'top',
            'text-offset': [0, 0.9],
            'text-optional': true,
          }}
          paint={{ ...labelPaint, 'icon-opacity': opacity }}
        />
      </GeoJSONSource>
    </>
  );
});
