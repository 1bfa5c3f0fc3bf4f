import { memo, type ReactNode } from 'react';

import type { StormSummary } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { buildTrackFeatures } from '@/core/storms/features';
import { STORM_SYMBOL_COLOR } from '@/core/storms/intensity';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import { interpolateByZoom, matchKind } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { buildMarkerPaint } from './markerPaint';

/** One storm's past track and current position. */
export const StormTrackLayers = memo(function StormTrackLayers({
  storm,
  opacity,
}: MapContentProps & { storm: StormSummary }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const labelPaint = useLabelPaint(opacity);
  const sourceId = `storm-track-${storm.id}`;

  return (
    <GeoJSONSource id={sourceId} data={buildTrackFeatures(storm)}>
      <Layer
        id={`${sourceId}-casing`}
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('segment')}
        layout={{ 'line-cap': 'round' }}
        paint={{ 'line-color': STORM_SYMBOL_COLOR, 'line-width': 4.5, 'line-opacity': 0.7 * opacity }}
      />
      <Layer
        id={`${sourceId}-line`}
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('segment')}
        layout={{ 'line-cap': 'round' }}
        paint={{ 'line-color': ['get', 'color'], 'line-width': 3, 'line-opacity': opacity }}
      />
      <Layer
        id={`${sourceId}-points`}
        type="circle"
        beforeId={MAP_LEVELS.lines}
        minzoom={2}
        filter={matchKind('point')}
        paint={buildMarkerPaint({ 2: 2, 5: 5 }, opacity)}
      />
      <Layer
        id={`${sourceId}-center`}
        type="circle"
        beforeId={MAP_LEVELS.markers}
        filter={matchKind('center')}
        paint={{
          ...buildMarkerPaint({ 1: 11, 4: 16 }, opacity),
          'circle-stroke-color': 'white',
          'circle-stroke-width': 2,
        }}
      />
      <Layer
        id={`${sourceId}-symbol`}
        type="symbol"
        beforeId={MAP_LEVELS.markers}
        filter={matchKind('center')}
        layout={{
          'icon-image': ['get', 'image'],
          'icon-size': interpolateByZoom({ 1: 0.7, 4: 1 }),
          'icon-allow-overlap': true,
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 13,
          // Storms move poleward, so the side toward the equator is clear of the forecast.
          'text-offset': [0, storm.lat < 0 ? -2.1 : 2.1],
          'text-max-width': 20,
          'text-optional': true,
        }}
        paint={{ ...labelPaint, 'icon-opacity': opacity }}
      />
    </GeoJSONSource>
  );
});
