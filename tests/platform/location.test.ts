import * as Location from 'expo-location';

import { locationService } from '@/platform/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const mockedLocation = jest.mocked(Location);

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expected) => {
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await locationService.getPermission()).toBe(expected);
});

it('keeps the time of a cached fix', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue({
    coords: { latitude: 39, longitude: -95 },
    timestamp: 1000,
  } as Location.LocationObject);

  expect(await locationService.getLastKnownFix()).toEqual({ lat: 39, lon: -95, time: 1000 });
});

it('removes a watch that was stopped before it had started', async () => {
  const subscription = { remove: jest.fn() };
  mockedLocation.watchPositionAsync.mockResolvedValue(subscription);

  locationService.watchFixes(jest.fn(), jest.fn())();
  await new Promise(setImmediate);

  expect(subscription.remove).toHaveBeenCalled();
});

it('reports a watch that cannot start', async () => {
  mockedLocation.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  const onError = jest.fn();

  locationService.watchFixes(jest.fn(), onError);
  await new Promise(setImmediate);

  expect(onError).toHaveBeenCalled();
});
