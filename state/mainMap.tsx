import { router } from 'expo-router';
import { createContext, use, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { MIN_ZOOM, type CameraTarget } from '@/core/geo/cameraTarget';
import type { Viewport } from '@/core/geo/viewport';
import { MAX_TILE_ZOOM } from '@/core/radar/tiles';

import { useSelectedLocation } from './location/selectedLocation';
import { useLayerPrefs } from './useLayerPrefs';
import { useRequiredContext } from './useRequiredContext';
import { useResetOnResume } from './useResetOnResume';

const WORLD_VIEW: CameraTarget = { center: { lat: 25, lon: -50 }, zoom: MIN_ZOOM };

interface MainMap {
  /** Follows the selected location, unless it has been overridden since the last selection. */
  target: CameraTarget;
  overrideTarget(target: CameraTarget): void;
  setViewport(viewport: Viewport): void;
}

const MainMapContext = createContext<MainMap | null>(null);
const ViewportContext = createContext<Viewport | null>(null);

export function MainMapProvider({ children }: PropsWithChildren): ReactNode {
  const { location, selectionCount, selectDeviceLocation } = useSelectedLocation();
  const [override, setOverride] = useState<{ target: CameraTarget; selectionCount: number }>();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  useResetOnResume(selectDeviceLocation);

  // The map opens at the zoom where radar tiles are sharpest.
  const locationTarget = useMemo(
    () => (location ? { center: { lat: location.lat, lon: location.lon }, zoom: MAX_TILE_ZOOM } : WORLD_VIEW),
    [location],
  );
  const target = override?.selectionCount === selectionCount ? override.target : locationTarget;
  const mainMap = useMemo(
    (): MainMap => ({
      target,
      overrideTarget: (newTarget) => setOverride({ target: newTarget, selectionCount }),
      setViewport,
    }),
    [target, selectionCount],
  );

  return (
    <MainMapContext value={mainMap}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </MainMapContext>
  );
}

export function useMainMap(): MainMap {
  return useRequiredContext(MainMapContext);
}

/** The Map tab's view when its camera last stopped. Null before its first layout. */
export function useMapViewport(): Viewport | null {
  return use(ViewportContext);
}

/** Returns a function that opens the Map tab at `target`, with `layerId` switched on. */
export function useShowOnMap(): (target: CameraTarget, layerId?: string) => void {
  const { overrideTarget } = useMainMap();
  const [layerPrefs, updateLayerPrefs] = useLayerPrefs();
  return (target, layerId) => {
    if (layerId) updateLayerPrefs({ enabled: { ...layerPrefs.enabled, [layerId]: true } });
    overrideTarget({ ...target });
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  };
}
