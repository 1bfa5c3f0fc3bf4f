import { z } from 'zod';

import { updateDeviceLocale } from '@/core/api/generated';
import { PLACES_UPLOAD_STATE, syncPlaces } from '@/core/places/syncPlaces';
import { applyUnitOverrides, UNIT_OVERRIDES } from '@/core/preferences';
import type { CoreServices } from '@/core/services';
import type { StoredValue } from '@/core/storage/valueStore';
import { DAY_MS } from '@/core/time';

import { uploadAlertPrefs } from './alertPrefs';
import type { AlertServices } from './services';

// Below the inactivity after which the server removes a device's data, so that the first wake after it refreshes.
const REFRESH_INTERVAL_MS = 30 * DAY_MS;

/** By the phone's clock. A new registration resets it. */
export const SERVER_COPY_REFRESH_TIME: StoredValue<number> = {
  key: 'serverCopyRefreshTime',
  version: 1,
  schema: z.number(),
  defaultValue: 0,
};

/** Uploads what alerts depend on, for an app that is woken but not opened. A launch uploads it anyway. */
export async function refreshServerCopy(services: CoreServices & AlertServices): Promise<void> {
  const { store, apiClient: client } = services;
  // Math.abs allows for a clock that was set back.
  const isRecent = Math.abs(Date.now() - store.getValue(SERVER_COPY_REFRESH_TIME)) < REFRESH_INTERVAL_MS;
  if (isRecent && store.getValue(PLACES_UPLOAD_STATE) === 'uploaded') return;

  await Promise.all([
    syncPlaces(services),
    updateDeviceLocale({ client, body: applyUnitOverrides(services.getLocale(), store.getValue(UNIT_OVERRIDES)) }),
    services.pushGateway.register(),
  ]);
  // These requests can have registered a new device, which has no preferences yet.
  await uploadAlertPrefs(services);
  await store.setValue(SERVER_COPY_REFRESH_TIME, Date.now());
}
