import { act, screen } from 'expo-router/testing-library';

import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { WeatherWarning } from '@/core/api/generated';
import type { Coordinates } from '@/core/geo/coordinates';
import { SAVED_PLACES } from '@/core/places/places';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { WARNING_AT_HOME } from '@/dev/fakes/records/alerts';
import { buildPlace } from '@/dev/fakes/records/places';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { setWarnings } from './pointWarnings';
import { renderAlerts } from './renderAlerts';

const SCHOOL = buildPlace(1, 'School');

function renderMap(...warnings: WeatherWarning[]) {
  return renderAlerts('/', (services) => setWarnings(services, warnings));
}

/** School is the alert place. */
function renderWithSchool(path: string, deviceWarnings: WeatherWarning[], schoolWarnings: WeatherWarning[]) {
  return renderAlerts(path, (services) => {
    const loadSource = services.sourceLoader.loadSource.bind(services.sourceLoader);
    services.sourceLoader.loadSource = (source, params, signal) => {
      setWarnings(services, (params as Coordinates | undefined)?.lat === SCHOOL.lat ? schoolWarnings : deviceWarnings);
      return loadSource(source, params, signal);
    };
    return services.store.setValue(SAVED_PLACES, { places: [SCHOOL], useSavedPlaceId: SCHOOL.id });
  });
}

async function selectSchool() {
  await pressControl('button', /^Your location/);
  await pressControl('radio', 'School');
}

function queryBanner() {
  return screen.queryByText(WARNING_AT_HOME.title);
}

it('opens the official text of the warning', async () => {
  await renderMap(WARNING_AT_HOME);

  await pressControl('button', /Severe Thunderstorm Warning/);

  expect(screen.getByText('60 mph wind gusts and quarter size hail.')).toBeOnTheScreen();
});

it('does not show for a watch', async () => {
  await renderMap({ ...WARNING_AT_HOME, significance: 'watch' });

  expect(queryBanner()).toBeNull();
});

it('appears when the live connection reports a change of the warnings layer', async () => {
  const services = await renderMap();
  setWarnings(services, [WARNING_AT_HOME]);

  services.liveSockets.at(-1)!.emitMessage({ type: 'layer_changed', layerId: 'warnings' });
  await advanceTime(2 * SECOND_MS);

  expect(queryBanner()).toBeOnTheScreen();
});

it('stays when the phone moves a little while offline', async () => {
  const { sourceLoader, location } = await renderMap(WARNING_AT_HOME);
  sourceLoader.setFailure(POINT_WARNINGS_SOURCE);

  act(() => location.emitFix({ ...HOME_COORDINATES, lat: HOME_COORDINATES.lat + 0.01 }));
  await advanceTime();

  expect(queryBanner()).toBeOnTheScreen();
});

it('disappears when the warning ends, also offline', async () => {
  const { sourceLoader } = await renderMap({ ...WARNING_AT_HOME, endsAt: '2026-07-28T11:03:00Z' });
  sourceLoader.setFailure(POINT_WARNINGS_SOURCE);

  await advanceTime(2 * MINUTE_MS);

  expect(queryBanner()).toBeNull();
});

it.each([
  ['the selected place', [], [WARNING_AT_HOME], /Warning\s*In effect until/],
  ['the phone', [WARNING_AT_HOME], [], /Your location\s*In effect until/],
  ['both', [WARNING_AT_HOME], [WARNING_AT_HOME], /Your location and School/],
])('shows a warning at %s on the Forecast tab', async (_, deviceWarnings, schoolWarnings, expectedText) => {
  await renderWithSchool('/forecast', deviceWarnings, schoolWarnings);

  await selectSchool();

  expect(screen.getByRole('button', { name: /Thunderstorm/ })).toHaveTextContent(expectedText);
});

it("shows the selected place's warning beside a more urgent one at the phone", async () => {
  const tornadoWarning = { ...WARNING_AT_HOME, id: 'tornado', title: 'Tornado Warning' };
  await renderWithSchool('/forecast', [tornadoWarning, WARNING_AT_HOME], [WARNING_AT_HOME]);

  await selectSchool();

  expect(screen.getByRole('button', { name: /Tornado/ })).not.toHaveTextContent(/School/);
  expect(screen.getByRole('button', { name: /Thunderstorm/ })).toBeOnTheScreen();
});

it.each([
  ['School', [], [WARNING_AT_HOME]],
  ['Your location', [WARNING_AT_HOME], []],
  ['Your location and School', [WARNING_AT_HOME], [WARNING_AT_HOME]],
])('labels a warning "%s" on the Alerts tab', async (expectedName, deviceWarnings, schoolWarnings) => {
  await renderWithSchool('/alerts', deviceWarnings, schoolWarnings);

  expect(screen.getByText(/^(Your location|School)/)).toHaveTextContent(expectedName);
});
