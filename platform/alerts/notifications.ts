import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationService } from '@/core/alerts/services';
import type { PushedAlert } from '@/core/api/generated';
import { convertPermission } from '@/platform/permissions';

const { AndroidImportance, AndroidNotificationPriority } = Notifications;

// Android fixes a channel's importance when it is created, and lets the user tune each channel.
const CHANNEL_BY_ID = {
  severe: {
    name: 'Severe weather warnings',
    importance: AndroidImportance.HIGH,
    vibrationPattern: [0, 600, 200, 600, 200, 600],
  },
  rain: { name: 'Rain alerts', importance: AndroidImportance.HIGH },
  tropical: { name: 'Hurricanes and tropical storms', importance: AndroidImportance.DEFAULT },
  quake: { name: 'Earthquakes', importance: AndroidImportance.DEFAULT },
} satisfies Record<string, Notifications.NotificationChannelInput>;

async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNEL_BY_ID).map(([id, channel]) => Notifications.setNotificationChannelAsync(id, channel)),
  );
}

async function showAlert({ id, kind, title, body, isSilent }: PushedAlert): Promise<void> {
  // A test is presented as a warning would be, so that it shows whether warnings get through.
  const channelId = kind === 'test' ? 'severe' : kind;
  const audibleLevel = channelId === 'severe' ? 'timeSensitive' : 'active';
  await createChannels();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      // On Android, false silences the notification whatever its channel.
      sound: !isSilent,
      interruptionLevel: isSilent ? 'passive' : audibleLevel,
      // For Android 7, which has no channels.
      priority: isSilent ? AndroidNotificationPriority.LOW : AndroidNotificationPriority.HIGH,
    },
    trigger: Platform.OS === 'android' ? { channelId } : null,
  });
}

const subscribeToTaps: NotificationService['subscribeToTaps'] = (listener) => {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    if (response?.actionIdentifier !== Notifications.DEFAULT_ACTION_IDENTIFIER) return;
    // The next subscription would otherwise open the same alert again.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannels();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    showAlert,
    dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),
    subscribeToTaps,
  };
}
