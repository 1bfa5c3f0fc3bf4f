import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushedAlert } from '@/core/api/generated';
import { buildPushedAlert, RAIN_ALERT, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { createNotificationService } from '@/platform/alerts/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationPriority: {},
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.resetAllMocks());

async function showAlert(alert: PushedAlert) {
  await createNotificationService().showAlert(alert);
  return native.scheduleNotificationAsync.mock.lastCall![0];
}

it('creates one Android channel per kind before it asks for the permission', async () => {
  let channelIds: string[] | undefined;
  native.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = native.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return { granted: true } as Notifications.NotificationPermissionsStatus;
  });

  await createNotificationService().requestPermission();

  expect(channelIds).toEqual(isAndroid ? ['severe', 'rain', 'tropical', 'quake'] : []);
});

it("shows an alert at once, under its id and on its kind's channel", async () => {
  expect(await showAlert(buildPushedAlert(RAIN_ALERT))).toMatchObject({
    identifier: RAIN_ALERT.id,
    trigger: isAndroid ? { channelId: 'rain' } : null,
  });
});

it.each([
  ['a severe warning', buildPushedAlert(SEVERE_ALERT), { sound: true, interruptionLevel: 'timeSensitive' }],
  ['a rain alert', buildPushedAlert(RAIN_ALERT), { sound: true, interruptionLevel: 'active' }],
  ['an alert in quiet hours', buildPushedAlert(RAIN_ALERT, true), { sound: false, interruptionLevel: 'passive' }],
])('sets the urgency of %s', async (_name, alert, expectedContent) => {
  expect((await showAlert(alert)).content).toMatchObject(expectedContent);
});

it('shows notifications while the app is open', async () => {
  createNotificationService();

  const [handler] = native.setNotificationHandler.mock.lastCall!;

  expect(await handler!.handleNotification({} as Notifications.Notification)).toMatchObject({ shouldShowBanner: true });
});

it('reports the tap that launched the app to the first subscriber only', () => {
  const response = { actionIdentifier: 'default', notification: { request: { identifier: RAIN_ALERT.id } } };
  native.getLastNotificationResponse.mockReturnValue(response as Notifications.NotificationResponse);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
  const handleTap = jest.fn();

  createNotificationService().subscribeToTaps(handleTap);
  createNotificationService().subscribeToTaps(handleTap);

  expect(handleTap.mock.calls).toEqual([[RAIN_ALERT.id]]);
});
