import { handleBackgroundWake } from '@/core/alerts/backgroundWork';
import { SAVED_PLACES } from '@/core/places/places';
import { UNIT_OVERRIDES } from '@/core/preferences';
import { DAY_MS } from '@/core/time';
import { createFakeAlertServices } from '@/dev/fakes/alerts';
import { buildPlace } from '@/dev/fakes/records/places';
import { createOnboardedCore } from '@/tests/support/alerts';

const SCHOOL = buildPlace(1, 'School');
const PLACES = { places: [SCHOOL], useSavedPlaceId: SCHOOL.id };
const PLACES_ROUTE = 'PUT /places';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** A phone with an alert place, whose data the server has just received. */
async function createUploadedPhone() {
  const core = await createOnboardedCore();
  const services = { ...core, ...createFakeAlertServices(core) };
  const wakeApp = () => handleBackgroundWake(services, async () => null);
  await services.store.setValue(SAVED_PLACES, PLACES);
  await wakeApp();
  services.http.requests.length = 0;
  return { ...services, wakeApp };
}

it.each([PLACES_ROUTE, 'PUT /alerts/prefs', 'PUT /devices/me/locale'])(
  'sends %s as a new device on the first wake after the server deleted the old one',
  async (route) => {
    const { http, wakeApp } = await createUploadedPhone();
    jest.advanceTimersByTime(181 * DAY_MS);
    http.setHandler(/^PUT/, ({ authorization }) => ({ status: authorization === 'Bearer token-1' ? 401 : 204 }));

    await wakeApp();

    expect(http.listRequests(route).at(-1)?.authorization).toBe('Bearer token-2');
  },
);

it('uploads the alert place after a long inactivity although the token is still valid', async () => {
  const { http, wakeApp } = await createUploadedPhone();
  jest.advanceTimersByTime(181 * DAY_MS);

  await wakeApp();

  expect(http.listRequests(PLACES_ROUTE)).toMatchObject([{ body: PLACES }]);
});

it('registers for push on the wake after a new registration', async () => {
  const { session, pushGateway, wakeApp } = await createUploadedPhone();
  const register = jest.spyOn(pushGateway, 'register');
  await session.getCredentials('token-1');

  await wakeApp();

  expect(register).toHaveBeenCalledTimes(1);
});

it('uploads nothing on an ordinary wake', async () => {
  const { http, wakeApp } = await createUploadedPhone();
  jest.advanceTimersByTime(DAY_MS);

  await wakeApp();

  expect(http.requests).toEqual([]);
});

it('repeats a failed refresh on the next wake', async () => {
  const { http, wakeApp } = await createUploadedPhone();
  jest.advanceTimersByTime(181 * DAY_MS);
  http.setHandler(PLACES_ROUTE, () => 'unreachable');

  await wakeApp();
  await wakeApp();

  expect(http.listRequests(PLACES_ROUTE)).toHaveLength(2);
});

it("uploads the user's chosen units instead of the locale's", async () => {
  const { http, store, wakeApp } = await createUploadedPhone();
  await store.setValue(UNIT_OVERRIDES, { speedUnit: 'kmh' });
  jest.advanceTimersByTime(181 * DAY_MS);

  await wakeApp();

  expect(http.listRequests('PUT /devices/me/locale')).toMatchObject([
    { body: { speedUnit: 'kmh', temperatureUnit: 'fahrenheit' } },
  ]);
});
