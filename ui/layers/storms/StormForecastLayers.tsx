import { memo, type ReactNode } from 'react';

import type { Storm } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { buildForecastFeatures } from '@/core/storms/features';
import { STORM_SYMBOL_COLOR } from '@/core/storms/intensity';
import { useLocale } from '@/state/locale';
import { useMapComponents } from '@/state/services';
import { useTheme } from '@/theme';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import { matchKind } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { buildMarkerPaint } from './markerPaint';

const CONE_OPACITY_BY_SCHEME = { light: 0.55, dark: 0.16 };
const MIN_LABEL_ZOOM = 1.5;

/** One storm's cone and forecast points. */
export const StormForecastLayers = memo(function StormForecastLayers({
  storm,
  opacity,
}: MapContentProps & { storm: Storm }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { uses24HourClock } = useLocale();
  const { scheme, colors } = useTheme();
  const labelPaint = useLabelPaint(opacity);
  const sourceId = `storm-forecast-${storm.id}`;

  return (
    <GeoJSONSource id={sourceId} data={buildForecastFeatures(storm, uses24HourClock)}>
      <Layer
        id={`${sourceId}-cone`}
        type="fill"
        beforeId={MAP_LEVELS.areas}
        filter={matchKind('cone')}
        // Antialiasing would draw a seam where the cone is cut at the antimeridian.
        paint={{
          'fill-color': 'white',
          'fill-opacity': CONE_OPACITY_BY_SCHEME[scheme] * opacity,
          'fill-antialias': false,
        }}
      />
      <Layer
        id={`${sourceId}-cone-outline`}
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('coneOutline')}
        paint={{ 'line-color': colors.text, 'line-width': 1.2, 'line-opacity': 0.7 * opacity }}
      />
      <Layer
        id={`${sourceId}-line`}
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('segment')}
        paint={{ 'line-color': colors.text, 'line-width': 1.5, 'line-dasharray': [2, 1.5], 'line-opacity': opacity }}
      />
      <Layer
        id={`${sourceId}-points`}
        type="circle"
        beforeId={MAP_LEVELS.points}
        filter={matchKind('point')}
        paint={buildMarkerPaint({ 1: 5, 2: 7, 4: 9 }, opacity)}
      />
      <Layer
        id={`${sourceId}-times`}
        type="symbol"
        beforeId={MAP_LEVELS.points}
        minzoom={MIN_LABEL_ZOOM}
        filter={matchKind('point')}
        layout={{
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 11,
          'text-variable-anchor': ['left', 'bottom', 'top', 'right'],
          'text-radial-offset': 1.2,
        }}
        paint={labelPaint}
      />
      <Layer
        id={`${sourceId}-categories`}
        type="symbol"
        beforeId={MAP_LEVELS.points}
        minzoom={MIN_LABEL_ZOOM}
        filter={matchKind('point')}
        layout={{
          'text-field': ['get', 'abbreviation'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 10,
          'text-allow-overlap': true,
        }}
        paint={{ 'text-color': STORM_SYMBOL_COLOR, 'text-opacity': opacity }}
      />
    </GeoJSONSource>
  );
});
