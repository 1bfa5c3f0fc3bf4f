import type { AlertPrefs } from '@/core/api/generated';
import type { Fix } from '@/core/location/locationService';
import { uploadFix } from '@/core/location/uploadFix';
import type { PermissionState } from '@/core/permissions';
import { findAlertPlace, SAVED_PLACES } from '@/core/places/places';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import type { CoreServices } from '@/core/services';

import { ALERT_PREFS, hasAnyAlerts, needsAlertLocation, uploadAlertPrefs } from './alertPrefs';
import { refreshServerCopy } from './refreshServerCopy';
import type { AlertServices, BackgroundWork } from './services';
import { stopAlerts } from './stopAlerts';

export type FixReader = () => Promise<Fix | null>;

export function selectBackgroundWork(
  prefs: AlertPrefs,
  hasAlertPlace: boolean,
  backgroundPermission: PermissionState,
): BackgroundWork {
  return {
    // iOS would also start the updates with only the foreground permission.
    tracksLocation: needsAlertLocation(prefs) && !hasAlertPlace && backgroundPermission === 'granted',
    collectsAlerts: hasAnyAlerts(prefs),
  };
}

async function uploadFixIfNeeded(services: CoreServices & AlertServices, readFix: FixReader): Promise<void> {
  const { store, background, apiClient } = services;
  const hasAlertPlace = findAlertPlace(store.getValue(SAVED_PLACES)) !== undefined;
  const work = selectBackgroundWork(store.getValue(ALERT_PREFS).prefs, hasAlertPlace, await background.getPermission());
  const fix = work.tracksLocation ? await readFix() : null;
  if (fix) await uploadFix(apiClient, fix);
}

/** Runs whenever the system wakes the app. Returns whether the waiting alerts were collected. */
export async function handleBackgroundWake(
  services: CoreServices & AlertServices,
  readFix: FixReader,
): Promise<boolean> {
  await services.store.hydrate();
  if (!services.store.getValue(HAS_COMPLETED_ONBOARDING)) {
    await stopAlerts(services);
    return false;
  }
  // These go first, so that the collection includes a warning that the phone has just entered.
  await Promise.allSettled([
    uploadFixIfNeeded(services, readFix),
    uploadAlertPrefs(services),
    refreshServerCopy(services),
  ]);
  const [collection] = await Promise.allSettled([services.pushGateway.collectAlerts()]);
  return collection.status === 'fulfilled';
}
