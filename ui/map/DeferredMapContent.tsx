import type { PropsWithChildren, ReactNode } from 'react';

import type { MapLoadStatus } from '@/core/mapLoadStatus';
import { useIsFirstMapLoad } from '@/state/useIsFirstMapLoad';

/** Mounts `children` after the map's first load, so that they do not delay the radar and the base map. */
export function DeferredMapContent({
  loadStatus,
  children,
}: PropsWithChildren<{ loadStatus: MapLoadStatus }>): ReactNode {
  return useIsFirstMapLoad(loadStatus) ? null : children;
}
