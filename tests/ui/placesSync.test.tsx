import { act, fireEvent, screen } from 'expo-router/testing-library';

import { handleBackgroundWake } from '@/core/alerts/backgroundWork';
import { NO_SAVED_PLACES, SAVED_PLACES } from '@/core/places/places';
import { LOCATION_SEARCH_SOURCE } from '@/core/places/sources';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { buildPlace, DENVER } from '@/dev/fakes/records/places';
import type { FakeServices } from '@/dev/fakes/services';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { renderAlerts } from './alerts/renderAlerts';

const HOME = buildPlace(1, 'Home');
const SERVER_PLACES = { places: [HOME], useSavedPlaceId: HOME.id };

async function wakeAppOnline(services: FakeServices) {
  screen.unmount();
  services.http.setHandler('PUT /places', () => ({ status: 204 }));
  services.http.requests.length = 0;
  await handleBackgroundWake(services, async () => null);
}

it('uploads an alert location that was chosen offline on the next background wake', async () => {
  const services = await renderAlerts('/places', ({ store }) =>
    store.setValue(SAVED_PLACES, { places: [HOME], useSavedPlaceId: null }),
  );
  await act(() => handleBackgroundWake(services, async () => null));
  services.http.setHandler('PUT /places', () => 'unreachable');
  await pressControl('radio', 'Home');

  await wakeAppOnline(services);

  expect(services.http.listRequests('PUT /places')).toMatchObject([{ body: { useSavedPlaceId: HOME.id } }]);
});

describe("a place added before the server's places were read", () => {
  const MERGED_PLACES = { places: [HOME, { name: 'Denver' }], useSavedPlaceId: HOME.id };

  async function addPlaceBeforeDownload() {
    const services = await renderAlerts('/places', ({ http, sourceLoader }) => {
      http.setHandler('GET /places', () => 'unreachable');
      sourceLoader.setData(LOCATION_SEARCH_SOURCE, [DENVER]);
    });
    fireEvent.changeText(screen.getByLabelText('Add a place'), 'denver');
    await advanceTime(SECOND_MS);
    await pressControl('button', /^Denver/);
    services.http.setHandler('GET /places', () => ({ data: SERVER_PLACES }));
    return services;
  }

  it('is merged with them by the next attempt', async () => {
    const { http } = await addPlaceBeforeDownload();

    await advanceTime(MINUTE_MS);

    expect(http.listRequests('PUT /places')[0]?.body).toMatchObject(MERGED_PLACES);
  });

  it('is merged with them by a background wake', async () => {
    const services = await addPlaceBeforeDownload();

    await wakeAppOnline(services);

    expect(services.http.listRequests('PUT /places')).toMatchObject([{ body: MERGED_PLACES }]);
  });
});

describe('places that arrive after "Delete my data"', () => {
  async function deleteDataDuringDownload() {
    let sendResponse = () => {};
    const responseDelay = new Promise<void>((resolve) => (sendResponse = resolve));
    const services = await renderAlerts('/settings', ({ http }) =>
      http.setHandler('GET /places', async ({ authorization }) => {
        await responseDelay;
        return { data: authorization === 'Bearer token-1' ? SERVER_PLACES : NO_SAVED_PLACES };
      }),
    );
    await pressControl('button', 'Delete my data');
    await pressControl('button', 'Delete everything');
    return { ...services, sendResponse };
  }

  it('are not stored', async () => {
    const { keyValueStorage, sendResponse } = await deleteDataDuringDownload();

    sendResponse();
    await advanceTime();

    expect(await keyValueStorage.getAllKeys()).toEqual([]);
  });

  it('are not stored after the user has started again', async () => {
    const { store, sendResponse } = await deleteDataDuringDownload();
    await pressControl('button', 'Not now');
    await pressControl('button', 'Not now');

    sendResponse();
    await advanceTime();

    expect(store.getValue(SAVED_PLACES)).toEqual(NO_SAVED_PLACES);
  });
});
