import AsyncStorage from '@react-native-async-storage/async-storage';
import { PixelRatio, Platform } from 'react-native';

import type { AlertServices } from '@/core/alerts/services';
import type { AppConfig } from '@/core/config';
import type { Billing } from '@/core/premium/billing';
import { createCoreServices, type CoreServices } from '@/core/services';

import { createAlertServices } from './alerts/createAlertServices';
import { loadBasemap } from './basemap';
import { storeBilling } from './billing';
import { readAppConfig } from './config';
import { subscribeToConnectivity } from './connectivity';
import { credentialStorage } from './credentialStorage';
import { createFileCache } from './fileCache';
import { getLocale } from './locale';
import { locationService } from './location';
import { MAP_COMPONENTS } from './mapComponents';

interface NativeServices extends CoreServices, AlertServices {
  billing: Billing;
  map: typeof MAP_COMPONENTS;
}

/** Call it at the entry point's module scope, because it defines the background tasks. */
export function createNativeServices(config: AppConfig = readAppConfig()): NativeServices {
  const core = createCoreServices({
    config,
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    keyValueStorage: AsyncStorage,
    credentialStorage,
    files: createFileCache(),
    location: locationService,
    getLocale,
    getFontScale: () => PixelRatio.getFontScale(),
    loadBasemap,
    subscribeToConnectivity,
  });
  return { ...core, ...createAlertServices(core), billing: storeBilling, map: MAP_COMPONENTS };
}
