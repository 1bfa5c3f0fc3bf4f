import { act, screen } from 'expo-router/testing-library';

import { SERVER_CLOCK_OFFSET_MS } from '@/core/api/serverClock';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { createFakeServices } from '@/dev/fakes/services';
import { advanceTime, backgroundApp, renderApp, START_TIME } from '@/tests/support/renderApp';

const FIX_TIMEOUT_MS = 15 * SECOND_MS;

const queryLocationButton = () => screen.queryByRole('button', { name: /^Your location/ });
const queryNotFoundNotice = () => screen.queryByText('Location not found');

function renderWithCachedFix(ageMs: number, services = createFakeServices()) {
  services.location.getLastKnownFix = async () => ({ ...HOME_COORDINATES, time: START_TIME - ageMs });
  return renderApp({ services, layerPrefs: { enabled: { radar: false, warnings: false } } });
}

it('opens at once on a cached fix of any age', async () => {
  await renderWithCachedFix(7 * DAY_MS);

  expect(queryLocationButton()).toBeOnTheScreen();
});

it('keeps a cached fix that is under an hour old', async () => {
  await renderWithCachedFix(59 * MINUTE_MS);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(queryLocationButton()).toBeOnTheScreen();
});

it('reports no location when nothing replaces a fix that is over an hour old', async () => {
  await renderWithCachedFix(61 * MINUTE_MS);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(queryNotFoundNotice()).toBeOnTheScreen();
  expect(queryLocationButton()).toBeNull();
});

it('rejects an outdated fix without waiting when the watch fails', async () => {
  const services = createFakeServices();
  services.location.watchFixes = (_onFix, onError?: () => void) => {
    onError?.();
    return () => {};
  };

  await renderWithCachedFix(DAY_MS, services);

  expect(queryNotFoundNotice()).toBeOnTheScreen();
});

it('shows the location again when a fix arrives after the timeout', async () => {
  const { location } = await renderWithCachedFix(DAY_MS);
  await advanceTime(FIX_TIMEOUT_MS);

  act(() => location.emitFix(HOME_COORDINATES));
  await advanceTime();

  expect(queryLocationButton()).toBeOnTheScreen();
});

it('keeps the location of a stationary phone while the app stays open', async () => {
  await renderWithCachedFix(0);

  jest.setSystemTime(START_TIME + 2 * HOUR_MS);
  await advanceTime(MINUTE_MS);

  expect(queryLocationButton()).toBeOnTheScreen();
});

it('reports no location when the fix became outdated in the background', async () => {
  await renderWithCachedFix(0);
  await backgroundApp(DAY_MS);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(queryNotFoundNotice()).toBeOnTheScreen();
});

it('does not show a rejected fix again on return to the foreground', async () => {
  await renderWithCachedFix(DAY_MS);
  await advanceTime(FIX_TIMEOUT_MS);

  await backgroundApp(MINUTE_MS);

  expect(queryNotFoundNotice()).toBeOnTheScreen();
});

it("keeps a fix with the correct time when the phone's clock is ahead", async () => {
  const services = createFakeServices();
  await services.store.setValue(SERVER_CLOCK_OFFSET_MS, -2 * HOUR_MS);
  await renderWithCachedFix(2 * HOUR_MS, services);

  await advanceTime(FIX_TIMEOUT_MS);

  expect(queryLocationButton()).toBeOnTheScreen();
});
