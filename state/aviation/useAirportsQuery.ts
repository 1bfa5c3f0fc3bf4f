import type { Airports } from '@/core/api/generated';
import { computeAirportRequestBounds, MIN_AIRPORT_ZOOM } from '@/core/aviation/airports';
import { AIRPORTS_SOURCE } from '@/core/aviation/sources';
import { computeViewportBounds } from '@/core/geo/viewport';
import { useMapViewport } from '@/state/mainMap';
import { useSourceQuery, type SourceQuery } from '@/state/useSourceQuery';

/** The airports around the Map tab's view. Makes no requests while it is zoomed out. */
export function useAirportsQuery(): SourceQuery<Airports> & { isZoomedIn: boolean } {
  const viewport = useMapViewport();
  const isZoomedIn = viewport !== null && viewport.zoom >= MIN_AIRPORT_ZOOM;
  const bounds = computeAirportRequestBounds(isZoomedIn ? computeViewportBounds(viewport) : [0, 0, 0, 0]);
  return { ...useSourceQuery(AIRPORTS_SOURCE, bounds, isZoomedIn), isZoomedIn };
}
