import { memo, type ReactNode } from 'react';

import type { AviationAdvisory } from '@/core/api/generated';
import { formatAdvisoryName, formatHazard, getHazardGroup } from '@/core/aviation/advisories';
import { AVIATION_LAYER_ID } from '@/core/aviation/sources';
import { MAP_FONTS } from '@/core/basemap';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import type { FeatureReference } from '@/ui/map/mapPress';
import { MAP_LEVELS } from '@/ui/map/style/levels';
import { useLabelPaint } from '@/ui/map/useLabelPaint';

import { HAZARD_SYMBOLS } from './symbols';

// Light, because areas overlap each other and the radar.
const FILL_OPACITY = 0.08;
const MIN_LABEL_ZOOM = 4;

function buildAdvisoryFeature(advisory: AviationAdvisory): GeoJSON.Feature {
  const reference: FeatureReference = {
    layerId: AVIATION_LAYER_ID,
    featureId: advisory.id,
    title: formatHazard(advisory),
    subtitle: formatAdvisoryName(advisory),
  };
  const { color } = HAZARD_SYMBOLS[getHazardGroup(advisory)];
  return { type: 'Feature', geometry: advisory.polygon, properties: { ...reference, type: advisory.type, color } };
}

export const AdvisoryAreas = memo(function AdvisoryAreas({
  advisories,
  opacity,
}: MapContentProps & { advisories: AviationAdvisory[] }): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const labelPaint = useLabelPaint(opacity);
  return (
    <GeoJSONSource id="advisories" data={{ type: 'FeatureCollection', features: advisories.map(buildAdvisoryFeature) }}>
      <Layer
        id="advisory-fill"
        type="fill"
        beforeId={MAP_LEVELS.areas}
        paint={{ 'fill-color': ['get', 'color'], 'fill-opacity': FILL_OPACITY * opacity }}
      />
      <Layer
        id="airmet-outline"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={['==', ['get', 'type'], 'AIRMET']}
        paint={{ 'line-color': ['get', 'color'], 'line-width': 1.6, 'line-dasharray': [4, 2], 'line-opacity': opacity }}
      />
      <Layer
        id="sigmet-outline"
        type="line"
        beforeId={MAP_LEVELS.lines}
        filter={['==', ['get', 'type'], 'SIGMET']}
        layout={{ 'line-join': 'round' }}
        paint={{ 'line-color': ['get', 'color'], 'line-width': 2.4, 'line-opacity': opacity }}
      />
      <Layer
        id="advisory-label"
        type="symbol"
        beforeId={MAP_LEVELS.points}
        minzoom={MIN_LABEL_ZOOM}
        layout={{
          'symbol-placement': 'line',
          'symbol-spacing': 320,
          'text-field': ['concat', ['get', 'type'], ' · ', ['get', 'title']],
          'text-font': MAP_FONTS.semiBold,
          'text-size': 11,
          'text-offset': [0, 0.9],
          'text-max-angle': 20,
        }}
        paint={labelPaint}
      />
    </GeoJSONSource>
  );
});
