import { Emitter, type Unsubscribe } from '@/core/emitter';
import type { Coordinates } from '@/core/geo/coordinates';
import type { Fix, LocationService } from '@/core/location/locationService';

import { FakePermission } from './permission';

/** Topeka, Kansas, where the development server's weather is. */
export const HOME_COORDINATES: Coordinates = { lat: 39.048, lon: -95.678 };

export class FakeLocation extends FakePermission implements LocationService {
  private readonly fixes = new Emitter<Fix>();
  /** Null while no fix has arrived. */
  coordinates: Coordinates | null = HOME_COORDINATES;

  async getLastKnownFix(): Promise<Fix | null> {
    return this.coordinates && { ...this.coordinates, time: Date.now() };
  }

  watchFixes(onFix: (fix: Fix) => void): Unsubscribe {
    return this.fixes.subscribe(onFix);
  }

  emitFix(coordinates: Coordinates): void {
    this.coordinates = coordinates;
    this.fixes.emit({ ...coordinates, time: Date.now() });
  }
}
