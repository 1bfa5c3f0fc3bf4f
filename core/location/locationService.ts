import type { Unsubscribe } from '@/core/emitter';
import type { Coordinates } from '@/core/geo/coordinates';
import type { PermissionService } from '@/core/permissions';

export interface Fix extends Coordinates {
  time: number;
}

/** Foreground location. */
export interface LocationService extends PermissionService {
  /** Answers at once from the system's cache. */
  getLastKnownFix(): Promise<Fix | null>;
  /** `onError` is called when no fix can be expected, for example with location services switched off. */
  watchFixes(onFix: (fix: Fix) => void, onError: () => void): Unsubscribe;
}
