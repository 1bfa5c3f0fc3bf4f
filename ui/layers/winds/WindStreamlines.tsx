import { useMemo, type ReactNode } from 'react';

import { buildStreamlines } from '@/core/winds/streamlines';
import { decodeWindField } from '@/core/winds/windGrid';
import { useMapViewport } from '@/state/mainMap';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';

import { WIND_LEVELS } from './levels';
import { ParticleLayers } from './ParticleLayers';
import { useWindsQuery } from './useWindsQuery';

export function WindStreamlines({ opacity }: MapContentProps): ReactNode {
  const { GeoJSONSource } = useMapComponents();
  const { data: field } = useWindsQuery();
  const viewport = useMapViewport();
  const grid = useMemo(() => field && decodeWindField(field), [field]);
  // The source passes a string on as it is, whereas it would serialize an object on every render.
  const geoJson = useMemo(() => {
    if (!field || !grid || !viewport) return undefined;
    const features = buildStreamlines(grid, viewport, WIND_LEVELS[field.level].maxSpeedKmh);
    return JSON.stringify({ type: 'FeatureCollection', features });
  }, [field, grid, viewport]);

  if (!field || !geoJson) return null;
  return (
    <GeoJSONSource id="winds" data={geoJson}>
      <ParticleLayers level={field.level} opacity={opacity} />
    </GeoJSONSource>
  );
}
