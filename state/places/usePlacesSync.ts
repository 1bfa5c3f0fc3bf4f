import { getSavedPlaces, replaceSavedPlaces } from '@/core/api/generated';
import { SAVED_PLACES } from '@/core/places/places';
import { useServices } from '@/state/services';
import { useDeviceUpload, type UploadStatus } from '@/state/useDeviceUpload';
import { useStoredValue } from '@/state/useStoredValue';

/** Uploads the phone's places. A phone that has lost its own copy takes the server's instead of erasing it. */
export function usePlacesSync(): UploadStatus {
  const { apiClient: client, store } = useServices();
  const [savedPlaces] = useStoredValue(SAVED_PLACES);

  return useDeviceUpload('places', { savedPlaces }, async () => {
    if (savedPlaces) return replaceSavedPlaces({ client, body: savedPlaces });
    const { data: serverPlaces } = await getSavedPlaces({ client });
    return store.updateValue(SAVED_PLACES, (editedPlaces) => editedPlaces ?? serverPlaces);
  });
}
