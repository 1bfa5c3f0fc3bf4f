import { useServices } from '@/state/services';
import { usePermission, type Permission } from '@/state/usePermission';

export function useNotificationPermission(): Permission {
  return usePermission('notifications', useServices().notifications);
}

export function useBackgroundLocationPermission(): Permission {
  return usePermission('backgroundLocation', useServices().background);
}

/** False until the system has answered. */
export function isPermissionMissing({ state }: Permission): boolean {
  return state !== undefined && state !== 'granted';
}
