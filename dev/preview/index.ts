import './textInputPolyfill';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { prewarm, setMaxParallelImageRequests } from 'maplibre-gl';

import { createCoreServices } from '@/core/services';
import { DEV_API_PORT, readDevConfig } from '@/dev/config';
import { FakeLocation, HOME_COORDINATES } from '@/dev/fakes/location';
import { createFakePremiumServices } from '@/dev/fakes/premium';
import { createFakeCredentialStorage } from '@/dev/fakes/storage';
import { getLocale } from '@/platform/locale';
import { registerApp } from '@/ui/registerApp';

import { createPreviewAlertServices } from './alerts';
import { openBasemap } from './basemap';
import { subscribeToConnectivity } from './connectivity';
import { createBrowserFileCache } from './fileCache';
import { PREVIEW_MAP_COMPONENTS } from './map/components';
import { startMapFileWorker } from './mapFiles/client';

window.previewOptions ??= JSON.parse(sessionStorage.getItem('previewOptions') ?? '{}');
window.previewMaps = [];

// The default of 16 suits a network, and would spread a loop's local tiles over several frames.
setMaxParallelImageRequests(128);
// The map's workers start while React renders the first screen.
prewarm();
const sendMapFileRequest = startMapFileWorker();
const basemap = openBasemap(sendMapFileRequest);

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
  files: createBrowserFileCache(sendMapFileRequest),
  location,
  getLocale,
  getFontScale: () => window.previewOptions.fontScale ?? 1,
  loadBasemap: async () => basemap,
  subscribeToConnectivity,
});

window.previewServices = {
  ...core,
  ...createPreviewAlertServices(core),
  ...createFakePremiumServices(),
  map: PREVIEW_MAP_COMPONENTS,
};
registerApp(window.previewServices);
