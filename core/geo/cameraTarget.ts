import { wrapLongitude, type Bounds } from './coordinates';
import { computeWorldSize, projectToMercator, unprojectFromMercator, type CameraPosition } from './viewport';

export const MIN_ZOOM = 1;
// The bundled base map holds no detail beyond this zoom.
export const MAX_ZOOM = 10;
const MAX_FIT_ZOOM = 8.5;

/** Space in points that floating panels cover. */
export interface MapPadding {
  top: number;
  bottom: number;
  horizontal: number;
}

const DEFAULT_PADDING: MapPadding = { top: 32, bottom: 32, horizontal: 32 };

export type CameraTarget = CameraPosition | { bounds: Bounds; padding?: MapPadding };

/** Fits bounds here instead of in MapLibre, so that the position is known before the map has moved. */
export function resolveCameraTarget(target: CameraTarget, size: { width: number; height: number }): CameraPosition {
  if ('center' in target) return { center: target.center, zoom: target.zoom };

  const [west, south, east, north] = target.bounds;
  const { top, bottom, horizontal } = target.padding ?? DEFAULT_PADDING;
  const northWest = projectToMercator({ lat: north, lon: west });
  const southEast = projectToMercator({ lat: south, lon: east });
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * horizontal) / (southEast.x - northWest.x),
    Math.max(1, size.height - top - bottom) / (southEast.y - northWest.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / computeWorldSize(0))));
  const { lat, lon } = unprojectFromMercator({
    x: (northWest.x + southEast.x) / 2,
    y: (northWest.y + southEast.y + (bottom - top) / computeWorldSize(zoom)) / 2,
  });
  return { center: { lat, lon: wrapLongitude(lon) }, zoom };
}
