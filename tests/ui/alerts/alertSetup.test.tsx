import { screen } from 'expo-router/testing-library';

import type { Place } from '@/core/api/generated';
import { LAST_CHOSEN_PLACE } from '@/core/location/chosenPlace';
import { findAlertPlace, SAVED_PLACES } from '@/core/places/places';
import { buildPlace } from '@/dev/fakes/records/places';
import { pressControl, renderApp } from '@/tests/support/renderApp';

import { renderAlerts } from './renderAlerts';

const HOME = buildPlace(1, 'Home');
const NOTICE_TEXT = /Alerts aren’t ready/;

function renderWithoutBackgroundLocation() {
  return renderAlerts('/', ({ background }) => (background.permission = 'requestable'));
}

it('starts background location from the map', async () => {
  const { background } = await renderWithoutBackgroundLocation();
  await pressControl('button', NOTICE_TEXT);

  await pressControl('button', 'Always allow location');

  expect(background.work.tracksLocation).toBe(true);
});

it('stays dismissed after a restart', async () => {
  const services = await renderWithoutBackgroundLocation();
  await pressControl('button', NOTICE_TEXT);
  await pressControl('button', 'No thanks');
  screen.unmount();

  await renderApp({ services });

  expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
});

it.each<[string, Place[]]>([
  ['an unsaved', []],
  ['a saved', [HOME]],
])('makes %s chosen place the alert location while location is off', async (_, places) => {
  const { store } = await renderAlerts('/', async (services) => {
    services.location.permission = 'denied';
    await services.store.setValue(LAST_CHOSEN_PLACE, HOME);
    await services.store.setValue(SAVED_PLACES, { places, useSavedPlaceId: null });
  });
  await pressControl('button', NOTICE_TEXT);

  await pressControl('button', 'Get alerts for Home');

  expect(findAlertPlace(store.getValue(SAVED_PLACES))).toMatchObject({ lat: HOME.lat, lon: HOME.lon });
});
