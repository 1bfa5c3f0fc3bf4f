import type { ReactNode } from 'react';

import { convertToLonLat } from '@/core/geo/coordinates';
import { usePlaces } from '@/state/places/usePlaces';
import { useMapComponents } from '@/state/services';
import { NO_ICON_PADDING } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import savedPlaceImage from './images/saved-place.png';

const IMAGES = { 'saved-place': savedPlaceImage };

/** Draws no names: a name can be in any script, and the bundled glyphs cannot draw them all. */
export function PlaceMarkers(): ReactNode {
  const { GeoJSONSource, Images, Layer } = useMapComponents();
  const { places } = usePlaces();
  if (places.length === 0) return null;
  return (
    <>
      <Images images={IMAGES} />
      <GeoJSONSource id="saved-places" data={{ type: 'MultiPoint', coordinates: places.map(convertToLonLat) }}>
        <Layer
          id="saved-places"
          type="symbol"
          beforeId={MAP_LEVELS.points}
          layout={{ 'icon-image': 'saved-place', 'icon-allow-overlap': true, 'icon-padding': NO_ICON_PADDING }}
        />
      </GeoJSONSource>
    </>
  );
}
