import { useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import { SECOND_MS } from '@/core/time';
import { useSustainedFlag } from '@/state/useSustainedFlag';

// A tile that never loads must not hide a warning.
export const MAX_DEFERRAL_MS = SECOND_MS;

/** Mounts `children` after the map's first complete frame, so that they do not delay the radar and the base map. */
export function DeferredMapContent({
  loadStatus,
  children,
}: PropsWithChildren<{ loadStatus: MapLoadStatus }>): ReactNode {
  const hasLoaded = useSyncExternalStore(loadStatus.subscribeToLoad, () => loadStatus.hasLoadedOnce);
  const hasTimedOut = useSustainedFlag(!hasLoaded, MAX_DEFERRAL_MS);
  return hasLoaded || hasTimedOut ? children : null;
}
