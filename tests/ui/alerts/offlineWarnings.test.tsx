import { act, screen } from 'expo-router/testing-library';

import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import { roundCoordinates } from '@/core/geo/coordinates';
import { writeCachedData } from '@/core/sources/sourceCache';
import { MINUTE_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { WARNING_AT_HOME } from '@/dev/fakes/records/alerts';
import type { FakeServices } from '@/dev/fakes/services';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { FEED_TIME, setWarnings } from './pointWarnings';
import { renderAlerts } from './renderAlerts';

const KM_PER_LATITUDE_DEGREE = 111;

function buildPointNorthOfHome(distanceKm: number) {
  return roundCoordinates({ ...HOME_COORDINATES, lat: HOME_COORDINATES.lat + distanceKm / KM_PER_LATITUDE_DEGREE }, 3);
}

async function movePhone({ location }: FakeServices, distanceKm: number) {
  act(() => location.emitFix(buildPointNorthOfHome(distanceKm)));
  await advanceTime();
}

async function receiveWarningAndDisconnect() {
  const services = await renderAlerts('/', (fakes) => setWarnings(fakes, [WARNING_AT_HOME]));
  services.sourceLoader.setFailure(POINT_WARNINGS_SOURCE);
  return services;
}

function launchOfflineWithWarningAt(distanceKm: number) {
  const response = { updatedAt: FEED_TIME, warnings: [WARNING_AT_HOME] };
  return renderAlerts('/', ({ sourceLoader, files }) => {
    sourceLoader.setFailure(POINT_WARNINGS_SOURCE);
    return writeCachedData(files, POINT_WARNINGS_SOURCE, buildPointNorthOfHome(distanceKm), response);
  });
}

function queryWarning() {
  return screen.queryByText(/In effect until/);
}

it('keeps a warning after a move to a point with an older copy on disk', async () => {
  const services = await receiveWarningAndDisconnect();
  const oldResponse = { updatedAt: '2026-07-27T11:00:00Z', warnings: [] };
  await writeCachedData(services.files, POINT_WARNINGS_SOURCE, buildPointNorthOfHome(0.45), oldResponse);

  await movePhone(services, 0.45);

  expect(queryWarning()).toBeOnTheScreen();
});

it.each([0, 6])('keeps a warning %i min after a return to a point with an older response', async (minuteCount) => {
  const services = await renderAlerts('/', (fakes) => setWarnings(fakes, []));
  await movePhone(services, 0.45);
  setWarnings(services, [WARNING_AT_HOME], '2026-07-28T11:03:00Z');
  await advanceTime(MINUTE_MS);
  services.sourceLoader.setFailure(POINT_WARNINGS_SOURCE);

  await movePhone(services, 0);
  await advanceTime(minuteCount * MINUTE_MS);

  expect(queryWarning()).toBeOnTheScreen();
});

it.each([/Alerts/, /Forecast/])('shows a warning on the %s tab when it first opens after a move', async (tabName) => {
  await movePhone(await receiveWarningAndDisconnect(), 0.45);

  await pressControl('tab', tabName);

  expect(queryWarning()).toBeOnTheScreen();
});

it('keeps a warning after a move when the disk has no copy', async () => {
  const services = await receiveWarningAndDisconnect();
  await services.files.clear();

  await movePhone(services, 0.45);

  expect(queryWarning()).toBeOnTheScreen();
});

it('shows a warning after a launch 100 m from where it was received', async () => {
  await launchOfflineWithWarningAt(0.1);

  expect(queryWarning()).toBeOnTheScreen();
});

it('shows no warning after a launch 6 km from where it was received', async () => {
  await launchOfflineWithWarningAt(6);

  expect(queryWarning()).toBeNull();
});

it('keeps a warning from disk while the disk is read for a new point', async () => {
  const services = await launchOfflineWithWarningAt(0.1);
  services.files.readText = () => new Promise(() => {});

  await movePhone(services, 0.45);

  expect(queryWarning()).toBeOnTheScreen();
});

it('removes a warning once the server reports none at the new point', async () => {
  const services = await receiveWarningAndDisconnect();
  await movePhone(services, 0.45);

  setWarnings(services, []);
  await advanceTime(MINUTE_MS);

  expect(queryWarning()).toBeNull();
});
