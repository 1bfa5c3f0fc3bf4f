import { fireEvent, screen } from 'expo-router/testing-library';

import type { Flight } from '@/core/api/generated';
import { FLIGHT_SOURCE } from '@/core/flights/source';
import { TRACKED_FLIGHT } from '@/core/flights/storedFlights';
import { writeCachedData } from '@/core/sources/sourceCache';
import { MINUTE_MS } from '@/core/time';
import { FIXED_FLIGHT, FLIGHT_ON_GROUND, FLIGHT_WITHOUT_ROUTE } from '@/dev/fakes/records/flights';
import { createFakeServices } from '@/dev/fakes/services';
import { getSourceFeatures } from '@/tests/support/nativeMap';
import { advanceTime, loadMaps, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const LAYER_PREFS = { enabled: { aviation: true, radar: false } };

const getField = () => screen.getByLabelText('Flight number or callsign');
const listDrawnKinds = () => getSourceFeatures('flight').map(({ properties }) => properties?.kind);

/** `result` is the flight, or the server's error code. */
async function searchFlight(result: Flight | string) {
  const { sourceLoader } = await renderApp({ path: '/flights', layerPrefs: LAYER_PREFS });
  if (typeof result === 'string') sourceLoader.setFailure(FLIGHT_SOURCE, result);
  else sourceLoader.setData(FLIGHT_SOURCE, result);
  fireEvent.changeText(getField(), ' ua90 ');
  await pressControl('button', 'Find flight');
  await loadMaps();
  return sourceLoader;
}

it('draws the filed route, the flown path and the aircraft', async () => {
  await searchFlight(FIXED_FLIGHT);

  expect(listDrawnKinds()).toEqual(['route', 'path', 'routeEnd', 'routeEnd', 'aircraft']);
});

it('draws no route when none was filed', async () => {
  await searchFlight(FLIGHT_WITHOUT_ROUTE);

  expect(listDrawnKinds()).toEqual(['path', 'aircraft']);
});

it.each<[RegExp, Flight | string]>([
  [/^37,000 ft$/, FIXED_FLIGHT],
  [/^On the ground/, FLIGHT_ON_GROUND],
  [/^No filed route$/, FLIGHT_WITHOUT_ROUTE],
  [/^Filed route unavailable$/, { ...FLIGHT_WITHOUT_ROUTE, routeStatus: 'unavailable' }],
  [/^UA90 not found$/, 'flight_not_found'],
  [/^Enter the airline code and number/, 'invalid_ident'],
  [/^Flight data is unavailable/, 'flights_unavailable'],
])('shows %s', async (expectedText, result) => {
  await searchFlight(result);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('refreshes the flight after a minute', async () => {
  const sourceLoader = await searchFlight(FIXED_FLIGHT);
  sourceLoader.setData(FLIGHT_SOURCE, { ...FIXED_FLIGHT, altFt: 35_000 });

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('35,000 ft')).toBeOnTheScreen();
  expect(sourceLoader.countRequests(FLIGHT_SOURCE)).toBe(2);
});

it('stops refreshing when the screen is closed', async () => {
  const sourceLoader = await searchFlight(FIXED_FLIGHT);

  await pressControl('button', 'Back');
  await loadMaps();
  await advanceTime(2 * MINUTE_MS);

  expect(sourceLoader.countRequests(FLIGHT_SOURCE)).toBe(1);
});

it('keeps the last position of a flight that is no longer received', async () => {
  const sourceLoader = await searchFlight(FIXED_FLIGHT);
  sourceLoader.setFailure(FLIGHT_SOURCE, 'flight_not_found');

  await advanceTime(MINUTE_MS);

  expect(screen.getByText(/has landed or is out of range/)).toBeOnTheScreen();
});

it('offers a found flight as a recent search', async () => {
  await searchFlight(FIXED_FLIGHT);

  fireEvent.changeText(getField(), '');
  await advanceTime();

  expect(screen.getByRole('button', { name: /^UAL90/ })).toBeOnTheScreen();
});

it('does not show the stored position of the previous day', async () => {
  const services = createFakeServices();
  await writeCachedData(services.files, FLIGHT_SOURCE, 'UA90', { ...FIXED_FLIGHT, updatedAt: '2026-07-27T11:00:00Z' });
  services.sourceLoader.setFailure(FLIGHT_SOURCE, 'flight_not_found');

  await renderApp({ services, path: '/flights?ident=UA90' });

  expect(screen.getByText('UA90 not found')).toBeOnTheScreen();
});

it.each([
  ['draws', START_TIME + MINUTE_MS, true],
  ['no longer draws', START_TIME - MINUTE_MS, false],
])('%s a tracked flight on the Map tab', async (_description, expiresAt, isDrawn) => {
  const services = createFakeServices();
  services.sourceLoader.setData(FLIGHT_SOURCE, FIXED_FLIGHT);
  await services.store.setValue(TRACKED_FLIGHT, { ident: 'UAL90', expiresAt });

  await renderApp({ services, layerPrefs: LAYER_PREFS });

  expect(listDrawnKinds().includes('aircraft')).toBe(isDrawn);
});
