import { memo, type ReactNode } from 'react';

import { convertToLonLat, type Coordinates } from '@/core/geo/coordinates';
import { useMapComponents } from '@/state/services';
import { MAP_LEVELS } from '@/ui/map/style/levels';

/** A white ring on a black one shows on every colour of the scales. */
export const GateMarker = memo(function GateMarker({ coordinates }: { coordinates: Coordinates }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  return (
    <GeoJSONSource id="gate-marker" data={{ type: 'Point', coordinates: convertToLonLat(coordinates) }}>
      <Layer
        id="gate-marker-casing"
        type="circle"
        beforeId={MAP_LEVELS.points}
        paint={{ 'circle-radius': 8, 'circle-opacity': 0, 'circle-stroke-color': '#000000', 'circle-stroke-width': 5 }}
      />
      <Layer
        id="gate-marker"
        type="circle"
        beforeId={MAP_LEVELS.markers}
        paint={{ 'circle-radius': 9, 'circle-opacity': 0, 'circle-stroke-color': '#FFFFFF', 'circle-stroke-width': 3 }}
      />
    </GeoJSONSource>
  );
});
