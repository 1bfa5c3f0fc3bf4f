import { act, fireEvent, screen } from 'expo-router/testing-library';

import type { SavedPlaces } from '@/core/api/generated';
import { LAST_CHOSEN_PLACE } from '@/core/location/chosenPlace';
import type { PermissionState } from '@/core/permissions';
import { MAX_PLACE_COUNT, NO_SAVED_PLACES, SAVED_PLACES } from '@/core/places/places';
import { LOCATION_SEARCH_SOURCE, NEAREST_TOWN_SOURCE } from '@/core/places/sources';
import { SECOND_MS } from '@/core/time';
import { buildPlace, DENVER } from '@/dev/fakes/records/places';
import { createFakeServices, type FakeServices } from '@/dev/fakes/services';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

const HOME = buildPlace(1, 'Home');

const getLastUpload = ({ http }: FakeServices) => http.listRequests('PUT /places').at(-1);

async function renderPlaces(
  savedPlaces: SavedPlaces = { places: [HOME], useSavedPlaceId: null },
  locationPermission: PermissionState = 'granted',
) {
  const services = createFakeServices();
  services.location.permission = locationPermission;
  services.sourceLoader.setData(LOCATION_SEARCH_SOURCE, [DENVER]);
  await services.store.setValue(SAVED_PLACES, savedPlaces);
  return renderApp({ path: '/places', services });
}

async function deleteAlertPlace() {
  const services = await renderPlaces({ places: [HOME], useSavedPlaceId: HOME.id });
  await pressControl('button', 'Delete Home');
  await pressControl('button', 'Delete place');
  return services;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(SECOND_MS);
}

it('names a long-pressed place after the nearest town', async () => {
  const services = await renderApp();
  services.sourceLoader.setData(NEAREST_TOWN_SOURCE, DENVER);
  fireEvent(screen.getByTestId('map'), 'longPress', { nativeEvent: { lngLat: [255, 39.7] } });
  await advanceTime(SECOND_MS);

  await pressControl('button', 'Save place');

  expect(getLastUpload(services)?.body).toMatchObject({ places: [{ name: 'Denver', lat: 39.7, lon: -105 }] });
});

it('saves the chosen place from the location switcher', async () => {
  const services = createFakeServices();
  services.location.permission = 'denied';
  await services.store.setValue(LAST_CHOSEN_PLACE, DENVER);
  await renderApp({ path: '/forecast', services });
  await pressControl('button', /^Denver/);

  await pressControl('button', 'Save Denver');

  expect(getLastUpload(services)?.body).toMatchObject({ places: [{ name: 'Denver' }] });
});

it('uploads the chosen alert location', async () => {
  const services = await renderPlaces();

  await pressControl('radio', 'Home');

  expect(getLastUpload(services)?.body).toMatchObject({ useSavedPlaceId: HOME.id });
});

it('falls back to the current location when the alert location is deleted', async () => {
  const services = await deleteAlertPlace();

  expect(getLastUpload(services)?.body).toEqual(NO_SAVED_PLACES);
});

it('tells the user about the fallback to the current location', async () => {
  await deleteAlertPlace();

  expect(screen.getByText('Alerts now follow your current location.')).toBeOnTheScreen();
});

it.each([
  ['granted', /^Current location/],
  ['denied', /^Denver/],
] as const)('with location %s, selects %s for alerts after the first place is saved', async (permission, name) => {
  await renderPlaces(NO_SAVED_PLACES, permission);
  await typeText('Add a place', 'denver');

  await pressControl('button', /^Denver/);

  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('promises no fallback for a deleted alert location while location is off', async () => {
  await renderPlaces({ places: [HOME], useSavedPlaceId: HOME.id }, 'denied');

  await pressControl('button', 'Delete Home');

  expect(screen.getByText(/need to choose another place/)).toBeOnTheScreen();
});

it('offers the location permission before any place is saved', async () => {
  const { location } = await renderPlaces(NO_SAVED_PLACES, 'requestable');

  await pressControl('radio', /^Current location/);

  expect(location.permission).toBe('granted');
});

it('uploads a rename that was made offline once the phone is online', async () => {
  const services = await renderPlaces();
  services.http.setHandler('PUT /places', () => 'unreachable');
  act(() => services.connectivity.emit(false));
  await pressControl('button', 'Rename Home');
  await typeText('Name', 'Cabin 🏠');
  await pressControl('button', 'Save');
  const acceptUpload = jest.fn(() => ({ status: 204 }));
  services.http.setHandler('PUT /places', acceptUpload);

  act(() => services.connectivity.emit(true));
  await advanceTime();

  expect(acceptUpload.mock.lastCall).toMatchObject([{ body: { places: [{ name: 'Cabin 🏠' }] } }]);
});

it('keeps a name that is too long in the field, with the reason', async () => {
  await renderPlaces();
  await pressControl('button', 'Rename Home');

  await typeText('Name', 'x'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
});

it('refuses a place past the limit', async () => {
  await renderPlaces({
    places: Array.from({ length: MAX_PLACE_COUNT }, (_, index) => buildPlace(index)),
    useSavedPlaceId: null,
  });
  await typeText('Add a place', 'denver');

  await pressControl('button', /^Denver/);

  expect(screen.getByText(/You can save up to 20 places/)).toBeOnTheScreen();
});

it('does not report a failed search as no results', async () => {
  const { sourceLoader } = await renderPlaces();
  sourceLoader.setFailure(LOCATION_SEARCH_SOURCE);

  await typeText('Add a place', 'denver');

  expect(screen.getByText(/^Couldn’t search/)).toBeOnTheScreen();
});

it("takes the server's places when the phone has none stored", async () => {
  const services = createFakeServices();
  services.http.setHandler('GET /places', () => ({ data: { places: [HOME], useSavedPlaceId: null } }));

  await renderApp({ path: '/places', services });

  expect(screen.getByRole('button', { name: 'Rename Home' })).toBeOnTheScreen();
});

it('uploads the places to a new registration', async () => {
  const services = await renderPlaces();

  await act(() => services.session.getCredentials('token-1'));
  await advanceTime();

  expect(getLastUpload(services)).toMatchObject({ authorization: 'Bearer token-2', body: { places: [HOME] } });
});
