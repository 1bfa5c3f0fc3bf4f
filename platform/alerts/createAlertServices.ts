import * as Notifications from 'expo-notifications';

import type { AlertServices } from '@/core/alerts/services';
import type { CoreServices } from '@/core/services';
import { convertPermission } from '@/platform/permissions';

export function createAlertServices(core: CoreServices): AlertServices {
  return {
    notifications: {
      getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
      requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),
    },
  };
}
