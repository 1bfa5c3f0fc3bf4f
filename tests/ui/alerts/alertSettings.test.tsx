import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { SECOND_MS } from '@/core/time';
import type { FakeHttp } from '@/dev/fakes/http';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { renderAlerts } from './renderAlerts';

const PATH = '/alert-settings';
const PREFS_ROUTE = 'PUT /alerts/prefs';
const PENDING_TEXT = /will apply when you’re back online/;

function getUploadedPrefs(http: FakeHttp) {
  return http.listRequests(PREFS_ROUTE).at(-1)?.body;
}

async function editWhileOffline() {
  const services = await renderAlerts(PATH, ({ http }) => http.setHandler(PREFS_ROUTE, () => 'unreachable'));
  act(() => services.connectivity.emit(false));
  await pressControl('radio', '60 min');
  await advanceTime(2 * SECOND_MS);
  return services;
}

it.each([
  ['switch', /^Warnings/, { severe: false }],
  ['switch', /^Watches/, { watches: true }],
  ['switch', /^Rain alerts/, { rain: false }],
  ['radio', '15 min', { rainLeadMin: 15 }],
  ['radio', 'Heavy', { rainMinIntensity: 'heavy' }],
  ['switch', /upgraded/, { tropicalUpgraded: true }],
  ['switch', /^Earthquake alerts/, { quake: false }],
  ['switch', /^Quiet hours/, { quietHours: true }],
])('uploads the %s %s', async (role, name, expectedPrefs) => {
  const { http } = await renderAlerts(PATH);

  await pressControl(role, name);

  expect(getUploadedPrefs(http)).toMatchObject(expectedPrefs);
});

it('uploads the earthquake radius in kilometres', async () => {
  const { http } = await renderAlerts(PATH);

  fireEvent(screen.getByLabelText('Within'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await advanceTime();

  expect(getUploadedPrefs(http)).toMatchObject({ quakeRadiusKm: 300 });
});

it('uploads the chosen basins', async () => {
  const { http } = await renderAlerts(PATH);
  await pressControl('switch', 'A storm forms');
  await pressControl('button', /^Oceans/);

  await pressControl('switch', 'West Pacific');

  expect(getUploadedPrefs(http)).toMatchObject({ tropicalBasins: ['AL', 'EP', 'CP', 'IO', 'SH'] });
});

it('starts the background work with the default preferences', async () => {
  const { background } = await renderAlerts(PATH);

  expect(background.work).toEqual({ tracksLocation: true, collectsAlerts: true });
});

it('stops the background work when alerts are switched off', async () => {
  const { background } = await renderAlerts(PATH);

  await pressControl('switch', /^Allow alerts/);

  expect(background.work).toEqual({ tracksLocation: false, collectsAlerts: false });
});

it('shows an offline edit as pending', async () => {
  await editWhileOffline();

  expect(screen.getByRole('radio', { name: '60 min' })).toBeChecked();
  expect(screen.getByText(PENDING_TEXT)).toBeOnTheScreen();
});

it('sends a pending edit when the connection returns', async () => {
  const { http, connectivity } = await editWhileOffline();

  http.setHandler(PREFS_ROUTE, () => ({ status: 204 }));
  act(() => connectivity.emit(true));
  await advanceTime();

  expect(screen.queryByText(PENDING_TEXT)).toBeNull();
});

it.each([
  ['background', /need your location in the background/],
  ['notifications', /Notifications are off/],
] as const)('explains a denied %s permission and opens the system settings', async (serviceName, explanation) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockClear().mockResolvedValue();
  await renderAlerts(PATH, (services) => (services[serviceName].permission = 'denied'));

  await pressControl('button', explanation);

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('starts location updates once background location is allowed', async () => {
  const { background } = await renderAlerts(PATH, (services) => (services.background.permission = 'requestable'));

  await pressControl('button', /Always allow location/);

  expect(background.work.tracksLocation).toBe(true);
});

it.each([
  [{ status: 204 }, 'Test alert sent.'],
  [{ status: 429, data: { code: 'rate_limited', message: '' } }, /Wait a minute/],
  ['unreachable' as const, /Couldn’t send a test alert/],
])('reports the response %j to a test alert', async (response, expectedText) => {
  await renderAlerts(PATH, ({ http }) => http.setHandler('POST /alerts/test', () => response));

  await pressControl('button', 'Send a test alert');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says that a test alert shows no notification while notifications are off', async () => {
  await renderAlerts(PATH, ({ http, notifications }) => {
    http.setHandler('POST /alerts/test', () => ({ status: 204 }));
    notifications.permission = 'denied';
  });

  await pressControl('button', 'Send a test alert');

  expect(screen.getByText(/Alerts tab only/)).toBeOnTheScreen();
});

it('does not name the current location as the alert location while location is off', async () => {
  await renderAlerts(PATH, ({ location }) => (location.permission = 'denied'));

  expect(screen.getByText('Location is off. Choose a place.')).toBeOnTheScreen();
});

it('uses the current location once the background request has also granted foreground location', async () => {
  await renderAlerts(PATH, ({ location, background }) => {
    location.permission = background.permission = 'requestable';
    background.requestPermission = async () => (location.permission = background.permission = 'granted');
  });

  await pressControl('button', /Always allow location/);

  expect(screen.getByText('Current location')).toBeOnTheScreen();
});
