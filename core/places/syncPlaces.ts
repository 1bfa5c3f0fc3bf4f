import { z } from 'zod';

import { getSavedPlaces, replaceSavedPlaces, type SavedPlaces } from '@/core/api/generated';
import { createSerialQueue } from '@/core/serialQueue';
import type { CoreServices } from '@/core/services';
import type { StoredValue, ValueStore } from '@/core/storage/valueStore';

import { mergePlaces, NO_SAVED_PLACES, SAVED_PLACES } from './places';

// `unmerged`: edited before the server's places were read, for example after a reinstall that kept the token.
const uploadStateSchema = z.enum(['unmerged', 'edited', 'uploaded']);

export const PLACES_UPLOAD_STATE: StoredValue<z.infer<typeof uploadStateSchema>> = {
  key: 'placesUploadState',
  version: 1,
  schema: uploadStateSchema,
  defaultValue: 'edited',
};

export function needsServerPlaces(store: ValueStore): boolean {
  return store.getValue(SAVED_PLACES) === null || store.getValue(PLACES_UPLOAD_STATE) === 'unmerged';
}

/** Never returns the places of a device that was deleted during the request. */
async function fetchServerPlaces({ session, apiClient }: CoreServices): Promise<SavedPlaces> {
  const { deviceId } = await session.getCredentials();
  const { data } = await getSavedPlaces({ client: apiClient });
  // After a deletion this rejects, or names a new device, which has no places.
  const currentCredentials = await session.getCredentials();
  return currentCredentials.deviceId === deviceId ? data : NO_SAVED_PLACES;
}

async function downloadPlaces(services: CoreServices): Promise<void> {
  const { store } = services;
  const serverPlaces = await fetchServerPlaces(services);
  await Promise.all([
    store.updateValue(SAVED_PLACES, (phonePlaces) => mergePlaces(serverPlaces, phonePlaces ?? NO_SAVED_PLACES)),
    store.setValue(PLACES_UPLOAD_STATE, 'edited'),
  ]);
}

async function uploadPlaces({ store, apiClient }: CoreServices): Promise<void> {
  const savedPlaces = store.getValue(SAVED_PLACES);
  if (!savedPlaces) return;
  await replaceSavedPlaces({ client: apiClient, body: savedPlaces });
  const isUnchanged = store.getValue(SAVED_PLACES) === savedPlaces;
  if (isUnchanged) await store.setValue(PLACES_UPLOAD_STATE, 'uploaded');
}

// The requests of a background wake and of a screen could reach the server out of order.
const enqueueSync = createSerialQueue();

/** Uploads the phone's places. A phone that has lost its own copy first takes the server's instead of erasing it. */
export function syncPlaces(services: CoreServices): Promise<void> {
  return enqueueSync(async () => {
    if (needsServerPlaces(services.store)) await downloadPlaces(services);
    await uploadPlaces(services);
  });
}
