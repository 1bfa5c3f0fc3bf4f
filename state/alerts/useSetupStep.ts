import { findSetupStep, type SetupStep } from '@/core/alerts/setupStep';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useAlertPlace } from '@/state/places/usePlaces';

import { isPermissionMissing, useBackgroundLocationPermission, useNotificationPermission } from './permissions';
import { useAlertPrefs } from './useAlertPrefs';

export function useSetupStep(): SetupStep | null {
  return findSetupStep({
    prefs: useAlertPrefs().prefs,
    areNotificationsAllowed: useNotificationPermission().state === 'granted',
    hasAlertPlace: useAlertPlace() !== undefined,
    isLocationBlocked: useDeviceLocation().status === 'denied',
    isBackgroundLocationBlocked: isPermissionMissing(useBackgroundLocationPermission()),
  });
}
