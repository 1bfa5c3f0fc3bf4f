import './textInputPolyfill';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createCoreServices } from '@/core/services';
import { DEV_API_PORT, readDevConfig } from '@/dev/config';
import { FakeLocation, HOME_COORDINATES } from '@/dev/fakes/location';
import { createFakePremiumServices } from '@/dev/fakes/premium';
import { createFakeCredentialStorage } from '@/dev/fakes/storage';
import { getLocale } from '@/platform/locale';
import { registerApp } from '@/ui/registerApp';

import { createPreviewAlertServices } from './alerts';
import { loadBasemap } from './basemap';
import { subscribeToConnectivity } from './connectivity';
import { createBrowserFileCache } from './fileCache';
import { PREVIEW_MAP_COMPONENTS } from './map/components';

window.previewOptions ??= JSON.parse(sessionStorage.getItem('previewOptions') ?? '{}');
window.previewMaps = [];

const {
  apiUrl = `http://${window.location.hostname}:${DEV_API_PORT}`,
  locationPermission = 'granted',
  coordinates = HOME_COORDINATES,
} = window.previewOptions;

const location = new FakeLocation();
location.permission = locationPermission;
location.coordinates = coordinates;

const core = createCoreServices({
  config: readDevConfig(apiUrl),
  platform: 'ios',
  keyValueStorage: AsyncStorage,
  credentialStorage: createFakeCredentialStorage(AsyncStorage),
  files: createBrowserFileCache(),
  location,
  getLocale,
  getFontScale: () => window.previewOptions.fontScale ?? 1,
  loadBasemap,
  subscribeToConnectivity,
});

window.previewServices = {
  ...core,
  ...createPreviewAlertServices(core),
  ...createFakePremiumServices(),
  map: PREVIEW_MAP_COMPONENTS,
};
registerApp(window.previewServices);
