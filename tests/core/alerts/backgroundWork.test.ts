import { DEFAULT_ALERT_PREFS } from '@/core/alerts/alertPrefs';
import { handleBackgroundWake, selectBackgroundWork } from '@/core/alerts/backgroundWork';
import { stopAlerts } from '@/core/alerts/stopAlerts';
import { createFakeAlertServices } from '@/dev/fakes/alerts';
import { buildPushedAlert, RAIN_ALERT } from '@/dev/fakes/records/alerts';
import { createOnboardedCore } from '@/tests/support/alerts';

const NO_WORK = { tracksLocation: false, collectsAlerts: false };
const COLLECTION_ONLY = { tracksLocation: false, collectsAlerts: true };
const ALL_WORK = { tracksLocation: true, collectsAlerts: true };
const TROPICAL_ONLY = { severe: false, rain: false, quake: false, tropicalFormed: true };

async function createServices() {
  const core = await createOnboardedCore();
  const services = { ...core, ...createFakeAlertServices(core) };
  services.pushGateway.pendingAlerts = [buildPushedAlert(RAIN_ALERT)];
  services.background.work = ALL_WORK;
  return services;
}

async function readFix() {
  return { lat: 39, lon: -95, time: Date.now() };
}

it.each([
  ['default settings', {}, false, 'granted', ALL_WORK],
  ['a chosen place', {}, true, 'granted', COLLECTION_ONLY],
  ['no background permission', {}, false, 'denied', COLLECTION_ONLY],
  ['only tropical alerts', TROPICAL_ONLY, false, 'granted', COLLECTION_ONLY],
  ['alerts off', { enabled: false }, false, 'granted', NO_WORK],
] as const)('selects only the work needed with %s', (_name, edit, hasAlertPlace, permission, expected) => {
  expect(selectBackgroundWork({ ...DEFAULT_ALERT_PREFS, ...edit }, hasAlertPlace, permission)).toEqual(expected);
});

it('collects alerts even when no fix can be read', async () => {
  const services = await createServices();

  await handleBackgroundWake(services, () => Promise.reject(new Error('location services are off')));

  expect(services.notifications.shownAlerts).toHaveLength(1);
});

it('uploads no fix without the background permission', async () => {
  const services = await createServices();
  services.background.permission = 'denied';

  await handleBackgroundWake(services, readFix);

  expect(services.http.listRequests('PUT /devices/me/location')).toEqual([]);
});

it('stops, and sends nothing, when it is woken after the data was deleted', async () => {
  const services = await createServices();
  await services.store.clear();

  await handleBackgroundWake(services, readFix);

  expect([services.background.work, services.http.requests]).toEqual([NO_WORK, []]);
});

it('removes the shown notifications when alerts stop', async () => {
  const services = await createServices();
  await services.pushGateway.collectAlerts();

  await stopAlerts(services);

  expect(services.notifications.shownAlerts).toEqual([]);
});
