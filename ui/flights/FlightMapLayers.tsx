import { memo, type ReactNode } from 'react';

import type { Flight } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { MAP_PALETTES } from '@/ui/map/style/palettes';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { buildFlightFeatures } from './flightFeatures';
import aircraftWithoutTrackImage from './images/aircraft-without-track.png';
import aircraftImage from './images/aircraft.png';

const IMAGES = { aircraft: aircraftImage, 'aircraft-without-track': aircraftWithoutTrackImage };

export const FlightMapLayers = memo(function FlightMapLayers({
  flight,
  opacity,
}: MapContentProps & { flight: Flight }): ReactNode {
  const { GeoJSONSource, Images, Layer } = useMapComponents();
  const { colors, scheme } = useTheme();
  const { halo } = MAP_PALETTES[scheme];
  const labelPaint = useLabelPaint(opacity);
  return (
    <>
      <Images images={IMAGES} />
      <GeoJSONSource id="flight" data={buildFlightFeatures(flight)}>
        {/* Keeps both lines readable over the radar. */}
        <Layer
          id="flight-casing"
          type="line"
          beforeId={MAP_LEVELS.lines}
          filter={['match', ['get', 'kind'], ['route', 'path'], true, false]}
          layout={{ 'line-join': 'round' }}
          paint={{ 'line-color': halo, 'line-width': 5.5, 'line-opacity': 0.75 * opacity }}
        />
        <Layer
          id="flight-route"
          type="line"
          beforeId={MAP_LEVELS.lines}
          filter={['==', ['get', 'kind'], 'route']}
          paint={{ 'line-color': colors.text, 'line-width': 2, 'line-dasharray': [1.5, 1.5], 'line-opacity': opacity }}
        />
        <Layer
          id="flight-path"
          type="line"
          beforeId={MAP_LEVELS.lines}
          filter={['==', ['get', 'kind'], 'path']}
          layout={{ 'line-cap': 'round', 'line-join': 'round' }}
          paint={{ 'line-color': colors.text, 'line-width': 2.5, 'line-opacity': opacity }}
        />
        <Layer
          id="flight-route-end"
          type="circle"
          beforeId={MAP_LEVELS.lines}
          filter={['==', ['get', 'kind'], 'routeEnd']}
          paint={{
            'circle-radius': 3.5,
            'circle-color': halo,
            'circle-opacity': opacity,
            'circle-stroke-color': colors.text,
            'circle-stroke-width': 2.5,
            'circle-stroke-opacity': opacity,
          }}
        />
        <Layer
          id="flight-label"
          type="symbol"
          beforeId={MAP_LEVELS.markers}
          filter={['has', 'label']}
          layout={{
            'text-field': ['get', 'label'],
            'text-font': MAP_FONTS.semiBold,
            'text-size': 12,
            'text-anchor': 'top',
            'text-radial-offset': ['match', ['get', 'kind'], 'aircraft', 1.5, 0.8],
            'text-allow-overlap': true,
          }}
          paint={labelPaint}
        />
        <Layer
          id="flight-aircraft"
          type="symbol"
          beforeId={MAP_LEVELS.markers}
          filter={['==', ['get', 'kind'], 'aircraft']}
          layout={{
            'icon-image': ['get', 'image'],
            'icon-rotate': ['get', 'trackDeg'],
            'icon-rotation-alignment': 'map',
            'icon-allow-overlap': true,
          }}
          paint={{ 'icon-opacity': opacity }}
        />
      </GeoJSONSource>
    </>
  );
});
