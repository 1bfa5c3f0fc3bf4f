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

// Bottom first. A casing separates an outline from rain of a similar colour.
const LINES: { significance: WarningOutline['significance']; width: number; isCasing?: boolean; dashes?: number[] }[] =
  [
    { significance: 'advisory', width: 0.8 },
    { significance: 'watch', width: 3, isCasing: true },
    { significance: 'watch', width: 1.8, dashes: [3, 2] },
    { significance: 'warning', width: 5.5, isCasing: true },
    { significance: 'warning', width: 2.8 },
  ];

interface WarningAreasProps extends MapContentProps {
  /** Defaults to `opacity`. At 0 the colours below stay true, and the areas still respond to taps. */
  fillOpacity?: number;
}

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
  fillOpacity = opacity,
}: WarningAreasProps & { warnings: WarningOutline[] }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const { scheme } = useTheme();
  // Reversed, so that the most urgent is drawn on top.
  const features = warnings.map((warning) => buildFeature(warning, scheme)).reverse();

  return (
    <GeoJSONSource id="warnings" data={{ type: 'FeatureCollection', features }}>
      <Layer
        id="warnings-fill"
        type="fill"
        beforeId={MAP_LEVELS.areas}
        paint={{
          'fill-color': COLOR,
          // The outline covers the edge.
          'fill-antialias': false,
          'fill-opacity': ['case', matchSignificance('warning'), 0.16 * fillOpacity, 0.11 * fillOpacity],
        }}
      />
      {LINES.map(({ significance, width, isCasing, dashes }) => {
        const id = `warnings-${significance}-${isCasing ? 'casing' : 'line'}`;
        return (
          <Layer
            key={id}
            id={id}
            type="line"
            beforeId={MAP_LEVELS.lines}
            filter={matchSignificance(significance)}
            layout={{ 'line-join': 'round' }}
            paint={{
              'line-color': isCasing ? MAP_PALETTES[scheme].halo : COLOR,
              'line-width': interpolateByZoom({ 3: 0.4 * width, 7: width }),
              'line-opacity': opacity,
              ...(dashes && { 'line-dasharray': dashes }),
            }}
          />
        );
      })}
    </GeoJSONSource>
  );
});

export function WarningAreas(props: WarningAreasProps): ReactNode {
  return <WarningSource {...props} warnings={useWarnings().warnings} />;
}
