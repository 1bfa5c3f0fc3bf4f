import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { decodePng } from '@/core/png';
import { computeTilePosition, isPositionUncovered } from '@/core/radar/coverage';
import { useMapViewport } from '@/state/mainMap';
import { useServices } from '@/state/services';

import { useRadarLoop } from './radarLoop';

// Below this zoom the view spans a continent, and its center says little about the rest.
const MIN_ZOOM = 3;

/** True when the coverage mask shows that no radar reaches the center of the Map tab's view. */
export function useIsViewOutsideCoverage(): boolean {
  const { coverageCache } = useServices().radar;
  const viewport = useMapViewport();
  const [mask] = useRadarLoop().coverageMask.readyFrames;
  const position =
    mask && viewport && viewport.zoom >= MIN_ZOOM ? computeTilePosition(viewport.center, mask.tileZoom) : undefined;
  const tile = mask && position && { ...position.tile, time: mask.time };
  const isCached = position !== undefined && tile !== undefined && coverageCache.hasTile(tile);

  const { data: isUncovered = false } = useQuery({
    queryKey: ['radarCoverage', tile, position],
    queryFn: isCached
      ? async () => isPositionUncovered(position, decodePng(await coverageCache.readTile(tile)))
      : skipToken,
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
  return isCached && isUncovered;
}
