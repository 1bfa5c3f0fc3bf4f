import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { memo, type ReactNode } from 'react';

import type { WarningOutline } from '@/core/api/generated';
import { useMapComponents } from '@/state/services';
import { useTheme, type ColorScheme } from '@/theme';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import type { FeatureReference } from '@/ui/map/mapPress';
import { interpolateByZoom } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { MAP_PALETTES } from '@/ui/map/style/palettes';

import { useWarnings } from './useWarnings';
import { getWarningColor } from './warningStyles';

const COLOR: ExpressionSpecification = ['get', 'color'];
const LINE_LAYOUT = { 'line-join': 'round' } as const;

function matchSignificance(significance: WarningOutline['significance']): ExpressionSpecification {
  return ['==', ['get', 'significance'], significance];
}

function buildFeature(
  { messageId, title, event, significance, area }: WarningOutline,
  scheme: ColorScheme,
): GeoJSON.Feature {
  const reference: FeatureReference = {
    layerId: 'warnings',
    featureId: messageId,
    title,
    subtitle: 'National Weather Service',
  };
  return {
    type: 'Feature',
    geometry: area,
    properties: { ...reference, significance, color: getWarningColor(event, scheme) },
  };
}

const WarningSource = memo(function WarningSource({
  warnings,
  opacity,
}: MapContentProps & { warnings: WarningOutline[] }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { scheme } = useTheme();
  // Reversed, so that the most urgent is drawn on top.
  const features = warnings.map((warning) => buildFeature(warning, scheme)).reverse();

  return (
    <GeoJSONSource id="warnings" data={{ type: 'FeatureCollection', features }}>
      <Layer
        id="warning-fill"
        type="fill"
        beforeId={MAP_LEVELS.areas}
        paint={{
          'fill-color': COLOR,
          'fill-opacity': ['case', matchSignificance('warning'), 0.16 * opacity, 0.11 * opacity],
        }}
      />
      <Layer
        id="warning-advisory-line"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchSignificance('advisory')}
        layout={LINE_LAYOUT}
        paint={{
          'line-color': COLOR,
          'line-width': interpolateByZoom({ 3: 0.4, 7: 1 }),
          'line-opacity': 0.7 * opacity,
        }}
      />
      <Layer
        id="warning-watch-line"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchSignificance('watch')}
        layout={LINE_LAYOUT}
        paint={{
          'line-color': COLOR,
          'line-width': interpolateByZoom({ 3: 0.8, 7: 1.8 }),
          'line-dasharray': [3, 2],
          'line-opacity': opacity,
        }}
      />
      {/* The casing separates a red or amber outline from heavy rain of the same colour. */}
      <Layer
        id="warning-casing"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchSignificance('warning')}
        layout={LINE_LAYOUT}
        paint={{
          'line-color': MAP_PALETTES[scheme].halo,
          'line-width': interpolateByZoom({ 3: 2, 7: 5.5 }),
          'line-opacity': opacity,
        }}
      />
      <Layer
        id="warning-line"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchSignificance('warning')}
        layout={LINE_LAYOUT}
        paint={{ 'line-color': COLOR, 'line-width': interpolateByZoom({ 3: 1.1, 7: 2.8 }), 'line-opacity': opacity }}
      />
    </GeoJSONSource>
  );
});

export function WarningAreas({ opacity }: MapContentProps): ReactNode {
  return <WarningSource warnings={useWarnings().warnings} opacity={opacity} />;
}
