import * as Location from 'expo-location';

import type { Fix, LocationService } from '@/core/location/locationService';
import { SECOND_MS } from '@/core/time';

import { convertPermission } from './permissions';

const WATCH_OPTIONS: Location.LocationOptions = {
  // A radar pixel is about 1 km wide, so GPS would only cost battery.
  accuracy: Location.Accuracy.Balanced,
  // With a minimum distance, a stationary phone would report one fix, and that can be an old one from the cache.
  distanceInterval: 0,
  timeInterval: 10 * SECOND_MS,
  // Android's dialog backgrounds the app, and returning restarts the watch, which would show the dialog again.
  mayShowUserSettingsDialog: false,
};

export function convertLocation({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lon: coords.longitude, time: timestamp };
}

export const locationService: LocationService = {
  getPermission: async () => convertPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => convertPermission(await Location.requestForegroundPermissionsAsync()),

  async getLastKnownFix() {
    const location = await Location.getLastKnownPositionAsync();
    return location && convertLocation(location);
  },

  watchFixes(onFix, onError) {
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => onFix(convertLocation(location)),
      onError,
    ).catch(onError);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
