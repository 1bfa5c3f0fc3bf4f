import { SAVED_PLACES } from '@/core/places/places';
import { syncPlaces } from '@/core/places/syncPlaces';
import { useServices } from '@/state/services';
import { useDeviceUpload, type UploadStatus } from '@/state/useDeviceUpload';
import { useStoredValue } from '@/state/useStoredValue';

export function usePlacesSync(): UploadStatus {
  const services = useServices();
  const [savedPlaces] = useStoredValue(SAVED_PLACES);
  return useDeviceUpload('places', { savedPlaces }, () => syncPlaces(services));
}
