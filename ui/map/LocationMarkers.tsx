import type { ReactNode } from 'react';

import { convertToLonLat } from '@/core/geo/coordinates';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';

import locationDotImage from './images/location-dot.png';
import selectedPlaceImage from './images/selected-place.png';
import { NO_ICON_PADDING } from './style/expressions';
import { MAP_LEVELS } from './style/levels';

const IMAGES = { 'location-dot': locationDotImage, 'selected-place': selectedPlaceImage };

export function LocationMarkers(): ReactNode {
  const { GeoJSONSource, Images, Layer } = useMapComponents();
  const { colors } = useTheme();
  const { fix } = useDeviceLocation();
  const { location } = useSelectedLocation();

  return (
    <>
      <Images images={IMAGES} />
      {fix && (
        // With a buffer, a still image from MapLibre Native draws the halo once for each neighbouring tile.
        <GeoJSONSource id="device-location" buffer={0} data={{ type: 'Point', coordinates: convertToLonLat(fix) }}>
          <Layer
            id="location-halo"
            type="circle"
            beforeId={MAP_LEVELS.lines}
            paint={{ 'circle-radius': 18, 'circle-color': colors.control, 'circle-opacity': 0.25 }}
          />
          {/* A symbol, unlike a circle, makes the town's label move out from under it. */}
          <Layer
            id="location-dot"
            type="symbol"
            beforeId={MAP_LEVELS.markers}
            layout={{ 'icon-image': 'location-dot', 'icon-allow-overlap': true, 'icon-padding': NO_ICON_PADDING }}
          />
        </GeoJSONSource>
      )}
      {location && !location.isDeviceLocation && (
        <GeoJSONSource id="selected-place" data={{ type: 'Point', coordinates: convertToLonLat(location) }}>
          <Layer
            id="selected-place"
            type="symbol"
            beforeId={MAP_LEVELS.markers}
            layout={{ 'icon-image': 'selected-place', 'icon-anchor': 'bottom', 'icon-allow-overlap': true }}
          />
        </GeoJSONSource>
      )}
    </>
  );
}
