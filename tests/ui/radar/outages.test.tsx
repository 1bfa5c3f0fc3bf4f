import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/core/time';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import type { FakeResponse } from '@/dev/fakes/http';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { buildRadarIndexBody, listFrameTimes, RADAR_INDEX_ROUTE, RADAR_TILE_ROUTE } from '@/dev/fakes/radarProvider';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const DATA_STAMP = /^Data from 6:00\sAM$/;

it.each<[string, FakeResponse | Promise<FakeResponse>]>([
  ['unreachable', 'unreachable'],
  ['rate limiting', { status: 429 }],
  ['failing', { status: 503 }],
  ['malformed', { data: '<html></html>' }],
  ['slow', new Promise(() => {})],
])('plays the cached loop with its time after a restart when the provider is %s', async (_, response) => {
  const { files } = await renderApp();
  screen.unmount();
  const services = createFakeServices(createFakeCoreServices({ files }));
  services.http.setHandler(RADAR_INDEX_ROUTE, () => response);

  await renderApp({ services });
  await advanceTime(5 * SECOND_MS);

  expect(screen.getByText(DATA_STAMP)).toBeOnTheScreen();
  expect(screen.getByLabelText('Radar time')).toHaveAccessibilityValue({ max: 13 });
});

it('shows no stamp while the radar is current', async () => {
  await renderApp();

  await advanceTime(5 * SECOND_MS);

  expect(screen.queryByText(/^Data from|^Radar delayed/)).toBeNull();
});

it('stamps the radar as soon as the phone goes offline', async () => {
  const { connectivity } = await renderApp();

  act(() => connectivity.emit(false));

  expect(screen.getByText(DATA_STAMP)).toBeOnTheScreen();
});

it('shows "Radar delayed" when the newest frame is over 20 minutes old', async () => {
  const services = createFakeServices();
  services.http.setHandler(RADAR_INDEX_ROUTE, () => ({
    data: buildRadarIndexBody(listFrameTimes(START_TIME - 20 * MINUTE_MS)),
  }));

  await renderApp({ services });

  expect(screen.getByText('Radar delayed')).toBeOnTheScreen();
});

it('offers a retry instead of an empty map when nothing is cached', async () => {
  const services = createFakeServices();
  jest.spyOn(services.radar.provider, 'fetchIndex').mockRejectedValueOnce(new Error('unreachable'));
  await renderApp({ services });

  await pressControl('button', /Couldn’t load radar/);

  expect(screen.getByText(/^Latest ·/)).toBeOnTheScreen();
});

it('says that radar is missing from part of a view whose tiles failed', async () => {
  const { http } = await renderApp();
  http.setHandler(RADAR_TILE_ROUTE, () => ({ status: 500 }));

  await dragMap({ center: HOME_COORDINATES, zoom: 5.5 });
  await advanceTime(5 * SECOND_MS);

  expect(screen.getByText('Radar partly missing')).toBeOnTheScreen();
});

it('says that the radar is updating while the tiles of a new view are slow', async () => {
  const { http } = await renderApp();
  http.setHandler(RADAR_TILE_ROUTE, () => new Promise(() => {}));

  await dragMap({ center: HOME_COORDINATES, zoom: 5.5 });
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Updating radar…')).toBeOnTheScreen();
});

async function returnToSlowProvider(absenceMs: number) {
  const { http } = await renderApp();
  await pressControl('tab', 'Settings');
  await advanceTime(absenceMs);
  http.setHandler(RADAR_INDEX_ROUTE, () => new Promise(() => {}));
  await pressControl('tab', 'Map');
}

it('does not call the radar delayed while it is still updating after an absence', async () => {
  await returnToSlowProvider(30 * MINUTE_MS);

  expect(screen.getByText(/^Updating radar|^Radar delayed/)).toHaveTextContent('Updating radar…');
});

it('stamps the radar when the index is slow on return to the map', async () => {
  await returnToSlowProvider(10 * MINUTE_MS);

  await advanceTime(5 * SECOND_MS);

  expect(screen.getByText(DATA_STAMP)).toBeOnTheScreen();
});

it("gives the frame's true age when the phone's clock is an hour ahead", async () => {
  const services = createFakeServices();
  const providerTime = START_TIME - HOUR_MS;
  jest.spyOn(services.http.instance, 'get').mockResolvedValueOnce({
    data: buildRadarIndexBody(listFrameTimes(providerTime)),
    headers: { date: new Date(providerTime).toUTCString() },
  });

  await renderApp({ services });

  expect(screen.getByText('Latest · 2 min ago')).toBeOnTheScreen();
});

it('downloads the loop when the cache cannot be listed', async () => {
  const services = createFakeServices();
  jest.spyOn(services.files, 'listFiles').mockRejectedValue(new Error('EIO'));

  await renderApp({ services });

  expect(screen.getByText(/^Latest ·/)).toBeOnTheScreen();
});

it('says that radar is loading while the map has not drawn its first frame', async () => {
  await renderApp();

  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');
  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Loading radar…')).toBeOnTheScreen();
});
