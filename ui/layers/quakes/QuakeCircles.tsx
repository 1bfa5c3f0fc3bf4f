import { useMemo, type ReactNode } from 'react';

import type { Quake } from '@/core/api/generated';
import { MAP_FONTS } from '@/core/basemap';
import { convertToLonLat } from '@/core/geo/coordinates';
import type { QuakeFilter } from '@/core/quakes/quakeFilter';
import { formatMagnitude, formatQuakePlace, formatQuakeTitle } from '@/core/quakes/quakeText';
import { MINUTE_MS } from '@/core/time';
import type { Units } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useMapComponents } from '@/state/services';
import { useNow } from '@/state/useNow';
import type { MapContentProps } from '@/ui/layers/layerDefinition';
import type { FeatureReference } from '@/ui/map/mapPress';
import { MAP_LEVELS } from '@/ui/map/style/levels';

import { buildAgeExpression, buildFilterExpression, QUAKE_LABEL_COLOR, RADIUS_BY_MAGNITUDE } from './quakeStyles';
import { useQuakes } from './useQuakes';

// Smaller circles cannot hold their label.
const MIN_LABELED_MAGNITUDE = 5;

interface QuakeSourceProps extends MapContentProps {
  id: string;
  quakes: Quake[];
  filter: QuakeFilter;
}

function serializeQuakes(quakes: Quake[], units: Units): string {
  // The strongest are drawn last, on top.
  const sortedQuakes = [...quakes].sort((first, second) => first.mag - second.mag);
  const features = sortedQuakes.map((quake): GeoJSON.Feature => {
    const reference: FeatureReference = {
      layerId: 'quakes',
      featureId: quake.id,
      title: formatQuakeTitle(quake),
      subtitle: formatQuakePlace(quake.place, units),
    };
    return {
      type: 'Feature',
      geometry: { type: 'Point', coordinates: convertToLonLat(quake) },
      properties: { ...reference, mag: quake.mag, time: Date.parse(quake.time), label: formatMagnitude(quake.mag) },
    };
  });
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** The renderer applies the filter and the ages, so neither the sliders nor the clock serialize `quakes` again. */
function QuakeSource({ id, quakes, filter, opacity }: QuakeSourceProps): ReactNode {
  const { GeoJSONSource, Layer } = useMapComponents();
  const locale = useLocale();
  const now = useNow(MINUTE_MS);
  const data = useMemo(() => serializeQuakes(quakes, locale), [quakes, locale]);

  return (
    <GeoJSONSource id={id} data={data}>
      <Layer
        id={`${id}-circle`}
        type="circle"
        beforeId={MAP_LEVELS.points}
        filter={buildFilterExpression(filter, now)}
        paint={{
          'circle-radius': RADIUS_BY_MAGNITUDE,
          'circle-color': buildAgeExpression('color', now),
          'circle-opacity': ['*', opacity, buildAgeExpression('opacity', now)],
          'circle-stroke-color': QUAKE_LABEL_COLOR,
          'circle-stroke-width': 0.8,
          'circle-stroke-opacity': 0.55 * opacity,
        }}
      />
      <Layer
        id={`${id}-label`}
        type="symbol"
        beforeId={MAP_LEVELS.points}
        filter={buildFilterExpression({ ...filter, minMag: Math.max(filter.minMag, MIN_LABELED_MAGNITUDE) }, now)}
        layout={{
          'text-field': ['get', 'label'],
          'text-font': MAP_FONTS.semiBold,
          'text-size': ['interpolate', ['linear'], ['get', 'mag'], MIN_LABELED_MAGNITUDE, 10.5, 9, 20],
          'symbol-sort-key': ['*', -1, ['get', 'mag']],
        }}
        paint={{ 'text-color': QUAKE_LABEL_COLOR, 'text-opacity': opacity }}
      />
    </GeoJSONSource>
  );
}

export function QuakeCircles({ opacity }: MapContentProps): ReactNode {
  const { olderQuakes, recentQuakes, filter } = useQuakes();
  return (
    <>
      <QuakeSource id="older-quakes" quakes={olderQuakes} filter={filter} opacity={opacity} />
      <QuakeSource id="recent-quakes" quakes={recentQuakes} filter={filter} opacity={opacity} />
    </>
  );
}
