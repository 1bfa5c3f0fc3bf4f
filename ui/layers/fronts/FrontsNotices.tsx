import type { ReactNode } from 'react';

import { ANALYSIS_BOUNDS } from '@/core/fronts/features';
import { isInsideBounds } from '@/core/geo/coordinates';
import { HOUR_MS } from '@/core/time';
import { useMapViewport } from '@/state/mainMap';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { MapNotice } from '@/ui/map/MapNotice';

import { useAnalysisTimeQuery } from './frontQueries';

// An analysis is made every 3 h and published about 1.5 h later.
const MAX_ANALYSIS_AGE_MS = 6 * HOUR_MS;

export function FrontsNotices(): ReactNode {
  const query = useAnalysisTimeQuery();
  const viewport = useMapViewport();
  if (viewport && !isInsideBounds(viewport.center, ANALYSIS_BOUNDS)) {
    return <MapNotice message="Fronts: North America only" />;
  }
  return <LayerDataNotice title="Fronts" query={query} maxAgeMs={MAX_ANALYSIS_AGE_MS} />;
}
