import { updateDeviceLocale } from '@/core/api/generated';
import { getServerTime } from '@/core/api/serverClock';
import { HOUR_MS, SECOND_MS } from '@/core/time';
import type { FakeCoreServices } from '@/dev/fakes/coreServices';
import type { FakeResponse } from '@/dev/fakes/http';
import { createOnboardedCore } from '@/tests/support/alerts';
import { buildDatedResponse, LOCALE_ROUTE } from '@/tests/support/serverClock';

const PHONE_TIME = Date.parse('2026-07-28T12:00:00Z');
const SERVER_TIME = PHONE_TIME - HOUR_MS;

let services: FakeCoreServices;

beforeEach(async () => {
  jest.useFakeTimers({ now: PHONE_TIME });
  services = await createOnboardedCore();
});
afterEach(() => void jest.useRealTimers());

async function receiveResponse(buildResponse: () => FakeResponse) {
  services.http.setHandler(LOCALE_ROUTE, buildResponse);
  await updateDeviceLocale({ client: services.apiClient, body: services.getLocale() });
}

it.each([-HOUR_MS, HOUR_MS])('corrects an offset of %d ms', async (offsetMs) => {
  await receiveResponse(() => buildDatedResponse(PHONE_TIME + offsetMs));

  expect(getServerTime(services.store)).toBe(PHONE_TIME + offsetMs);
});

it('does not take network latency for a wrong clock', async () => {
  await receiveResponse(() => buildDatedResponse(PHONE_TIME - 10 * SECOND_MS));

  expect(getServerTime(services.store)).toBe(PHONE_TIME);
});

it.each([
  ['can come from a cache', buildDatedResponse(0, 'public, max-age=0')],
  ['has no date', { status: 204, headers: { 'cache-control': 'no-store' } }],
])('keeps the offset after a response that %s', async (_name, response) => {
  await receiveResponse(() => buildDatedResponse(SERVER_TIME));

  await receiveResponse(() => response);

  expect(getServerTime(services.store)).toBe(SERVER_TIME);
});

it('ignores a response that waited for a suspended app', async () => {
  await receiveResponse(() => {
    jest.advanceTimersByTime(HOUR_MS);
    return buildDatedResponse(PHONE_TIME);
  });

  expect(getServerTime(services.store)).toBe(PHONE_TIME + HOUR_MS);
});

it("drops the offset once the phone's clock is set right", async () => {
  await receiveResponse(() => buildDatedResponse(SERVER_TIME));
  jest.setSystemTime(SERVER_TIME);

  await receiveResponse(() => buildDatedResponse(SERVER_TIME));

  expect(getServerTime(services.store)).toBe(SERVER_TIME);
});

it('keeps the offset across a restart', async () => {
  await receiveResponse(() => buildDatedResponse(SERVER_TIME));

  const { store } = await createOnboardedCore({ keyValueStorage: services.keyValueStorage });

  expect(getServerTime(store)).toBe(SERVER_TIME);
});
