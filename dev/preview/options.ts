import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Coordinates } from '@/core/geo/coordinates';
import type { PermissionState } from '@/core/permissions';
import type { Services } from '@/state/services';

/** The simulated phone. Browser tests set `window.previewOptions`; a developer stores the JSON under that key. */
export interface PreviewOptions {
  apiUrl?: string;
  fontScale?: number;
  locationPermission?: PermissionState;
  /** Null simulates a fix that never arrives. */
  coordinates?: Coordinates | null;
}

declare global {
  interface Window {
    previewOptions: PreviewOptions;
    previewServices: Services;
    /** The mounted maps, oldest first. */
    previewMaps: MapLibreMap[];
  }
}
