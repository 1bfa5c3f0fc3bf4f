import { useMemo, type ReactNode } from 'react';

import { buildStreamlines } from '@/core/winds/streamlines';
import { decodeWindField } from '@/core/winds/windGrid';
import { useMapViewport } from '@/state/mainMap';
import { useMapComponents } from '@/state/services';
import type { MapContentProps } from '@/ui/layers/layerDefinition';

import { ParticleLayers } from './ParticleLayers';
import { useWindsQuery } from './source';

export function WindStreamlines({ opacity }: MapContentProps): ReactNode {
  const { GeoJSONSource } = useMapComponents();
  const { data: field } = useWindsQuery();
  const viewport = useMapViewport();
  const grid = useMemo(() => field && decodeWindField(field), [field]);
  // The source passes a string on as it is, whereas it would serialize an object on every render.
  const geoJson = useMemo(
    () => grid && viewport && JSON.stringify({ type: 'FeatureCollection', features: buildStreamlines(grid, viewport) }),
    [grid, viewport],
  );

  if (!field || !geoJson) return null;
  return (
    <GeoJSONSource id="winds" data={geoJson}>
      <ParticleLayers level={field.level} opacity={opacity} />
    </GeoJSONSource>
  );
}
