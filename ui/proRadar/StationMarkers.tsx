import { memo, type ReactNode } from 'react';

import type { StationListing } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { convertToLonLat } from '@/core/geo/coordinates';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';
import type { FeatureReference } from '@/ui/map/mapPress';
import { MAP_LEVELS } from '@/ui/map/style/levels';

export const STATION_FEATURE_LAYER_ID = 'stations';

interface StationMarkersProps {
  stations: StationListing[];
  selectedId: string;
}

function buildStationFeature(station: StationListing, isSelected: boolean): GeoJSON.Feature {
  const isOffline = station.status === 'offline';
  const reference: FeatureReference = { layerId: STATION_FEATURE_LAYER_ID, featureId: station.id, title: station.name };
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToLonLat(station) },
    // A tap near the selected station reads the gate there.
    properties: { ...(!isSelected && reference), isOffline, label: isOffline ? `${station.id} offline` : station.id },
  };
}

export const StationMarkers = memo(function StationMarkers({ stations, selectedId }: StationMarkersProps): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { colors } = useTheme();
  const features = stations.map((station) => buildStationFeature(station, station.id === selectedId));
  return (
    <GeoJSONSource id="stations" data={{ type: 'FeatureCollection', features }}>
      <Layer
        id="station-dots"
        type="circle"
        beforeId={MAP_LEVELS.points}
        paint={{
          'circle-radius': 4,
          'circle-color': ['case', ['get', 'isOffline'], colors.controlTrack, colors.text],
          'circle-stroke-color': colors.card,
          'circle-stroke-width': 2,
        }}
      />
      <Layer
        id="station-labels"
        type="symbol"
        beforeId={MAP_LEVELS.points}
        minzoom={4}
        layout={{
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 11,
          'text-anchor': 'top',
          'text-offset': [0, 0.7],
        }}
        paint={{ 'text-color': colors.text, 'text-halo-color': colors.card, 'text-halo-width': 1.6 }}
      />
    </GeoJSONSource>
  );
});
