import { act, fireEvent, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { LAST_CHOSEN_PLACE } from '@/core/location/chosenPlace';
import { FIX_RENEWAL_INTERVAL_MS } from '@/core/location/selectFix';
import { MAP_STYLE } from '@/core/preferences';
import { SECOND_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { DENVER } from '@/dev/fakes/records/places';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, loadMaps, pressControl, renderApp } from '@/tests/support/renderApp';

const HOME_VIEW = { center: [HOME_COORDINATES.lon, HOME_COORDINATES.lat], zoom: 7 };
const { setStop } = NativeModules.MLRNCameraModule;

const getInitialView = () => listNativeProps('MLRNCamera')[0]?.initialViewState;

async function renderWithoutFix() {
  const services = createFakeServices();
  services.location.coordinates = null;
  await renderApp({ services });
  await advanceTime(SECOND_MS);
  await loadMaps();
  return services;
}

beforeEach(() => setStop.mockClear());

it("opens on the phone's location even when a place was chosen earlier", async () => {
  const services = createFakeServices();
  await services.store.setValue(LAST_CHOSEN_PLACE, DENVER);

  await renderApp({ services });

  expect(getInitialView()).toEqual(HOME_VIEW);
});

it('opens on the last chosen place when location is denied', async () => {
  const services = createFakeServices();
  services.location.permission = 'denied';
  await services.store.setValue(LAST_CHOSEN_PLACE, DENVER);

  await renderApp({ services });

  expect(getInitialView()).toEqual({ center: [DENVER.lon, DENVER.lat], zoom: 7 });
});

it('shows radar while the first fix is slow', async () => {
  await renderWithoutFix();

  expect(screen.getByText(/^Latest ·/)).toBeOnTheScreen();
});

it('moves to a slow fix when it arrives', async () => {
  const { location } = await renderWithoutFix();

  act(() => location.emitFix(HOME_COORDINATES));
  await advanceTime();

  expect(setStop.mock.lastCall[1]).toMatchObject(HOME_VIEW);
});

it('does not follow the phone after the user has panned', async () => {
  const { location } = await renderApp();
  await dragMap({ center: DENVER, zoom: 6 });

  act(() => location.emitFix({ lat: 39.1, lon: -95.6 }));
  await advanceTime();

  expect(setStop).not.toHaveBeenCalled();
});

it('does not move the camera for a fix that arrives during a pan', async () => {
  const { location } = await renderApp();
  fireEvent(screen.getByTestId('map'), 'regionWillChange', { nativeEvent: { userInteraction: true } });

  act(() => location.emitFix({ lat: 39.1, lon: -95.6 }));
  await advanceTime();

  expect(setStop).not.toHaveBeenCalled();
});

it('recenters after a pan', async () => {
  await renderApp();
  await dragMap({ center: DENVER, zoom: 6 });

  await pressControl('button', 'Recenter map');

  expect(setStop.mock.lastCall[1]).toMatchObject(HOME_VIEW);
});

it('mounts a new map at the same position when the style changes', async () => {
  const { store } = await renderApp();
  await dragMap({ center: DENVER, zoom: 6 });

  await act(() => store.setValue(MAP_STYLE, 'dark'));
  await loadMaps();

  expect(getInitialView()).toEqual({ center: [DENVER.lon, DENVER.lat], zoom: 6 });
});

it('uploads the fix', async () => {
  const { http } = await renderApp();

  expect(http.listRequests('PUT /devices/me/location')[0]?.body).toMatchObject(HOME_COORDINATES);
});

it.each([
  ['ignores a recent', SECOND_MS, 0],
  ['uploads a later', FIX_RENEWAL_INTERVAL_MS, 1],
])('%s fix at the same position', async (_, delayMs, expectedCount) => {
  const { http, location } = await renderApp({ layerPrefs: { enabled: { radar: false } } });
  http.setHandler('PUT /devices/me/location', () => ({ status: 204 }));
  await advanceTime(delayMs);
  const initialCount = http.listRequests('PUT /devices/me/location').length;

  act(() => location.emitFix(HOME_COORDINATES));
  await advanceTime();

  expect(http.listRequests('PUT /devices/me/location')).toHaveLength(initialCount + expectedCount);
});
