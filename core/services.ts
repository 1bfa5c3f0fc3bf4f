import { create as createAxios, type AxiosInstance } from 'axios';

import { createAnonymousClient, createDeviceClient } from '@/core/api/apiClient';
import { DeviceSession, type CredentialStorage } from '@/core/api/deviceSession';
import { registerDevice, type DeviceLocale, type DeviceRegistration } from '@/core/api/generated';
import type { Client } from '@/core/api/generated/client';
import { trackServerClock } from '@/core/api/serverClock';
import type { BasemapUrls } from '@/core/basemap';
import type { AppConfig } from '@/core/config';
import type { Unsubscribe } from '@/core/emitter';
import type { LocationService } from '@/core/location/locationService';
import { createRadarServices, type RadarServices } from '@/core/radar/services';
import { createSourceLoader, type SourceLoader } from '@/core/sources/dataSource';
import type { FileCache } from '@/core/storage/fileCache';
import { ValueStore, type KeyValueStorage } from '@/core/storage/valueStore';
import { SECOND_MS } from '@/core/time';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** What the operating system provides. */
export interface SystemServices {
  config: AppConfig;
  platform: DeviceRegistration['platform'];
  keyValueStorage: KeyValueStorage;
  credentialStorage: CredentialStorage;
  files: FileCache;
  location: LocationService;
  getLocale(): DeviceLocale;
  getFontScale(): number;
  loadBasemap(): Promise<BasemapUrls>;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CoreServices extends SystemServices {
  store: ValueStore;
  session: DeviceSession;
  /** Never registers a device. */
  anonymousClient: Client;
  apiClient: Client;
  sourceLoader: SourceLoader;
  radar: RadarServices;
}

export function createCoreServices(
  system: SystemServices,
  http: AxiosInstance = createAxios({ timeout: REQUEST_TIMEOUT_MS }),
): CoreServices {
  const { config, platform } = system;
  const store = new ValueStore(system.keyValueStorage);
  const apiHttp = trackServerClock(http, store);
  const anonymousClient = createAnonymousClient(apiHttp, config.apiUrl);
  const session = new DeviceSession(
    system.credentialStorage,
    store,
    async () => (await registerDevice({ client: anonymousClient, body: { platform } })).data,
  );
  const apiClient = createDeviceClient(apiHttp, config.apiUrl, session);
  return {
    ...system,
    store,
    session,
    anonymousClient,
    apiClient,
    sourceLoader: createSourceLoader(apiClient),
    radar: createRadarServices(http, config, system.files),
  };
}
