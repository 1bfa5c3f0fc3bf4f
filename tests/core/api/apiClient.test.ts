import { getHealth } from '@/core/api/generated';
import { uploadFix } from '@/core/location/uploadFix';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/coreServices';

const FIX = { lat: 39, lon: -95, time: Date.now() };
const FIX_ROUTE = 'PUT /devices/me/location';

let services: FakeCoreServices;

beforeEach(async () => {
  services = createFakeCoreServices();
  await services.store.setValue(HAS_COMPLETED_ONBOARDING, true);
});

it('registers once for concurrent requests', async () => {
  await Promise.all([uploadFix(services.apiClient, FIX), uploadFix(services.apiClient, FIX)]);

  expect(services.http.listRequests('POST /devices')).toHaveLength(1);
});

it('sends no token to a public endpoint', async () => {
  services.http.setHandler('GET /health', () => ({ data: { status: 'ok' } }));

  await getHealth({ client: services.apiClient });

  expect(services.http.requests).toMatchObject([{ route: 'GET /health', authorization: undefined }]);
});

it('rejects a response that does not match the schema', async () => {
  services.http.setHandler('GET /health', () => ({ data: '<html>Sign in to Wi-Fi</html>' }));

  await expect(getHealth({ client: services.apiClient })).rejects.toThrow();
});

it('registers again and repeats the request when the token is rejected', async () => {
  services.http.setHandler(FIX_ROUTE, ({ authorization }) => ({
    status: authorization === 'Bearer token-1' ? 401 : 204,
  }));

  await uploadFix(services.apiClient, FIX);

  expect(services.http.requests.at(-1)).toMatchObject({ authorization: 'Bearer token-2', body: { lat: 39 } });
});

it('gives up when the new token is rejected too', async () => {
  services.http.setHandler(FIX_ROUTE, () => ({ status: 401 }));

  await expect(uploadFix(services.apiClient, FIX)).rejects.toThrow('401');
});

it('does not register before onboarding is complete', async () => {
  await services.store.setValue(HAS_COMPLETED_ONBOARDING, false);

  await expect(uploadFix(services.apiClient, FIX)).rejects.toThrow('hasCompletedOnboarding');
});
