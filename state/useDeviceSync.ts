import { updateDeviceLocale } from '@/core/api/generated';
import { uploadFix } from '@/core/location/uploadFix';

import { useLocale } from './locale';
import { useDeviceLocation } from './location/deviceLocation';
import { useServices } from './services';
import { useDeviceUpload } from './useDeviceUpload';

/** Keeps the server's copy of the fix and the locale current, since alerts depend on both. */
export function useDeviceSync(): void {
  const { apiClient: client } = useServices();
  useDeviceUpload('fix', useDeviceLocation().fix, (fix) => uploadFix(client, fix));
  useDeviceUpload('locale', useLocale(), (body) => updateDeviceLocale({ client, body }));
}
