import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import { memo, useMemo, type ReactNode } from 'react';

import type { FrontsResponse } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { buildFrontFeatures } from '@/core/fronts/features';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import { interpolateByZoom, matchKind } from '@/ui/map/style/expressions';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { useFrontsQuery } from './frontQueries';
import { FRONT_COLORS, FRONT_LINE_WIDTH, SURFACE_IMAGES } from './symbols';

const IS_FRONT: ExpressionSpecification = ['any', ...['cold', 'warm', 'occluded', 'stationary'].map(matchKind)];
const IMAGE_NAME: ExpressionSpecification = ['concat', 'surface-', ['get', 'kind']];
const LINE_COLOR: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  'warm',
  FRONT_COLORS.warm,
  'occluded',
  FRONT_COLORS.occluded,
  FRONT_COLORS.cold,
];

/** Lines and their symbols shrink together, so that a whole continent stays readable. */
function scaleByZoom(fullSize: number): ExpressionSpecification {
  return interpolateByZoom({ 1: fullSize * 0.55, 5: fullSize });
}

const SurfaceAnalysis = memo(function SurfaceAnalysis({
  analysis,
  opacity,
}: MapContentProps & { analysis: FrontsResponse }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const labelPaint = useLabelPaint(opacity);
  const features = useMemo(() => buildFrontFeatures(analysis), [analysis]);

  return (
    <GeoJSONSource id="fronts" data={features}>
      <Layer
        id="troughs"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('trough')}
        paint={{
          'line-color': FRONT_COLORS.trough,
          'line-width': scaleByZoom(FRONT_LINE_WIDTH),
          'line-dasharray': [3.5, 2],
          'line-opacity': opacity,
        }}
      />
      {/* A cold front usually lies in rain, which is blue too. */}
      <Layer
        id="front-casings"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={IS_FRONT}
        paint={{
          'line-color': 'white',
          'line-width': scaleByZoom(FRONT_LINE_WIDTH + 2),
          'line-opacity': 0.85 * opacity,
        }}
      />
      <Layer
        id="front-lines"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={IS_FRONT}
        layout={{ 'line-cap': 'round' }}
        paint={{ 'line-color': LINE_COLOR, 'line-width': scaleByZoom(FRONT_LINE_WIDTH), 'line-opacity': opacity }}
      />
      <Layer
        id="stationary-front-dashes"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={matchKind('stationary')}
        paint={{
          'line-color': FRONT_COLORS.warm,
          'line-width': scaleByZoom(FRONT_LINE_WIDTH),
          'line-dasharray': [7, 7],
          'line-opacity': opacity,
        }}
      />
      <Layer
        id="front-symbols"
        type="symbol"
        beforeId={MAP_LEVELS.lines}
        filter={IS_FRONT}
        layout={{
          'symbol-placement': 'line',
          'symbol-spacing': scaleByZoom(42),
          'icon-image': IMAGE_NAME,
          'icon-size': scaleByZoom(1),
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
        }}
        paint={{ 'icon-opacity': opacity }}
      />
      <Layer
        id="pressure-centers"
        type="symbol"
        beforeId={MAP_LEVELS.points}
        filter={['has', 'pressureLabel']}
        layout={{
          'icon-image': IMAGE_NAME,
          'icon-size': interpolateByZoom({ 1: 0.7, 4: 1 }),
          'icon-allow-overlap': true,
          'text-field': ['get', 'pressureLabel'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': interpolateByZoom({ 1: 10, 4: 13 }),
          'text-anchor': 'top',
          'text-offset': [0, 1.15],
          'text-optional': true,
        }}
        paint={{ ...labelPaint, 'icon-opacity': opacity }}
      />
    </GeoJSONSource>
  );
});

export function FrontsMapContent({ opacity }: MapContentProps): ReactNode {
  const { Images } = useMapComponents();
  const { data } = useFrontsQuery();
  return (
    <>
      <Images images={SURFACE_IMAGES} />
      {data && <SurfaceAnalysis analysis={data} opacity={opacity} />}
    </>
  );
}
