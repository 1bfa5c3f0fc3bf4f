import { Emitter } from '@/core/emitter';
import { NO_SAVED_PLACES } from '@/core/places/places';
import { createCoreServices, type CoreServices, type SystemServices } from '@/core/services';

import { FakeHttp } from './http';
import { FakeLocation } from './location';
import { FAKE_RADAR_HOST, setRadarHandlers } from './radarProvider';
import { FakeSourceLoader } from './sourceLoader';
import { createFakeCredentialStorage, createMemoryFileCache, createMemoryStorage } from './storage';

export interface FakeCoreServices extends CoreServices {
  http: FakeHttp;
  location: FakeLocation;
  sourceLoader: FakeSourceLoader;
  connectivity: Emitter<boolean>;
}

function setDeviceHandlers(http: FakeHttp): void {
  let deviceCount = 0;
  http.setHandler('POST /devices', () => {
    deviceCount += 1;
    const deviceId = `00000000-0000-4000-8000-${String(deviceCount).padStart(12, '0')}`;
    return { status: 201, data: { deviceId, token: `token-${deviceCount}` } };
  });
  http.setHandler(/^(PUT|DELETE) \/(devices\/me|places)/, () => ({ status: 204 }));
  http.setHandler('GET /places', () => ({ data: NO_SAVED_PLACES }));
}

/** To simulate a restart, pass the storages of earlier services as `overrides`. */
export function createFakeCoreServices(overrides: Partial<Omit<SystemServices, 'location'>> = {}): FakeCoreServices {
  const http = new FakeHttp();
  setDeviceHandlers(http);
  setRadarHandlers(http);
  const location = new FakeLocation();
  const connectivity = new Emitter<boolean>();

  const system: SystemServices = {
    config: {
      version: '1.0.0',
      apiUrl: 'https://api.test',
      radarIndexUrl: `${FAKE_RADAR_HOST}/public/weather-maps.json`,
      radarTileSize: 256,
    },
    platform: 'ios',
    keyValueStorage: createMemoryStorage(),
    credentialStorage: createFakeCredentialStorage(),
    files: createMemoryFileCache(),
    location,
    getLocale: () => ({
      timeZone: 'America/Chicago',
      uses24HourClock: false,
      temperatureUnit: 'fahrenheit',
      speedUnit: 'mph',
      precipitationUnit: 'in',
    }),
    getFontScale: () => 1,
    loadBasemap: async () => ({
      archiveUrl: 'pmtiles://file:///basemap.pmtiles',
      glyphsUrlTemplate: 'file:///glyphs/{fontstack}/{range}.pbf',
    }),
    subscribeToConnectivity: (listener) => {
      listener(true);
      return connectivity.subscribe(listener);
    },
    ...overrides,
  };
  return {
    ...createCoreServices(system, http.instance),
    http,
    location,
    connectivity,
    sourceLoader: new FakeSourceLoader(),
  };
}
