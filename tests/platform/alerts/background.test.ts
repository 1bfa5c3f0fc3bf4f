import * as BackgroundTask from 'expo-background-task';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { FIX_RENEWAL_INTERVAL_MS } from '@/core/location/selectFix';
import type { FakeNotifications } from '@/dev/fakes/alerts';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { buildPushedAlert, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { backgroundService, COLLECTION_TASK_NAME, LOCATION_TASK_NAME } from '@/platform/alerts/background';
import { createAlertServices } from '@/platform/alerts/createAlertServices';
import { createOnboardedCore } from '@/tests/support/alerts';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 'balanced' },
  getBackgroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('@/platform/alerts/notifications', () => ({
  createNotificationService: () => new (jest.requireActual('@/dev/fakes/alerts').FakeNotifications)(),
}));

beforeEach(() => jest.clearAllMocks());

function buildLocation(latitude: number, timestamp = Date.now()) {
  return { coords: { latitude, longitude: -95 }, timestamp } as Location.LocationObject;
}

/** Starts as the system does for a task: nothing is rendered and the stored state has not been read. */
async function launchInBackground() {
  const core = createFakeCoreServices({ keyValueStorage: (await createOnboardedCore()).keyValueStorage });
  const pending = { type: 'alerts', alerts: [buildPushedAlert(SEVERE_ALERT)] };
  core.http.setHandler('POST /push/collections', () => ({ data: pending }));
  return { http: core.http, notifications: createAlertServices(core).notifications as FakeNotifications };
}

function runTask(taskName: string, data?: unknown) {
  const [, executeTask] = jest.mocked(TaskManager.defineTask).mock.calls.find(([name]) => name === taskName)!;
  return executeTask({ data, error: null, executionInfo: { eventId: 'event', taskName } });
}

it('uploads the newest fix of a location update before it collects alerts', async () => {
  const { http } = await launchInBackground();

  await runTask(LOCATION_TASK_NAME, { locations: [buildLocation(38), buildLocation(39)] });

  expect(http.listRequests(/location|collections/)).toMatchObject([
    { body: { lat: 39 } },
    { route: 'POST /push/collections' },
  ]);
});

it.each([
  ['ignores an update 700 m away', 39.0063, 0, 0],
  ['handles an update 800 m away', 39.0072, 0, 1],
  ['handles a later update at the same position', 39, FIX_RENEWAL_INTERVAL_MS, 1],
])('%s', async (_name, latitude, delayMs, expectedCount) => {
  const { http } = await launchInBackground();
  await runTask(LOCATION_TASK_NAME, { locations: [buildLocation(39)] });
  http.requests.length = 0;

  await runTask(LOCATION_TASK_NAME, { locations: [buildLocation(latitude, Date.now() + delayMs)] });

  expect(http.listRequests('PUT /devices/me/location')).toHaveLength(expectedCount);
  expect(http.listRequests('POST /push/collections')).toHaveLength(expectedCount);
});

it.each([LOCATION_TASK_NAME, COLLECTION_TASK_NAME])('shows the waiting alerts when %s runs', async (taskName) => {
  const { notifications } = await launchInBackground();

  await runTask(taskName);

  expect(notifications.shownAlerts).toMatchObject([{ id: SEVERE_ALERT.id }]);
});

it('refreshes the fix of a phone that has not moved', async () => {
  const { http } = await launchInBackground();
  jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce(buildLocation(40));

  await runTask(COLLECTION_TASK_NAME);

  expect(http.listRequests('PUT /devices/me/location')).toMatchObject([{ body: { lat: 40 } }]);
});

it('reports a failed task to the system when the server is unreachable', async () => {
  const { http } = await launchInBackground();
  http.setHandler(/./, () => 'unreachable');

  expect(await runTask(COLLECTION_TASK_NAME)).toBe('failed');
});

it('asks for low-power location updates that iOS does not pause', async () => {
  await backgroundService.setBackgroundWork({ tracksLocation: true, collectsAlerts: true });

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining({ accuracy: 'balanced', pausesUpdatesAutomatically: false }),
  );
});

it('sets a distance filter only on Android, because iOS would suspend the app', async () => {
  await backgroundService.setBackgroundWork({ tracksLocation: true, collectsAlerts: true });

  const options = jest.mocked(Location.startLocationUpdatesAsync).mock.lastCall?.[1];
  expect(options?.distanceInterval).toBe(Platform.OS === 'android' ? 750 : undefined);
});

it('asks for the collection task every 15 minutes', async () => {
  await backgroundService.setBackgroundWork({ tracksLocation: false, collectsAlerts: true });

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(COLLECTION_TASK_NAME, { minimumInterval: 15 });
});

it.each([true, false])('stops location updates only if they are running: %s', async (isRunning) => {
  jest.mocked(TaskManager.isTaskRegisteredAsync).mockResolvedValueOnce(isRunning);

  await backgroundService.setBackgroundWork({ tracksLocation: false, collectsAlerts: false });

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(Number(isRunning));
});

it('does not ask for background location when foreground location is refused', async () => {
  expect(await backgroundService.requestPermission()).toBe('denied');
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
