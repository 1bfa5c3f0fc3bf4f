import * as Location from 'expo-location';

import type { Fix, LocationService } from '@/core/location/locationService';

import { convertPermission } from './permissions';

// A radar pixel is about 1 km wide, so finer updates would only cost battery.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 250,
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
