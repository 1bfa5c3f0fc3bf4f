import { fireEvent, screen } from 'expo-router/testing-library';

import { STEP_DURATION_MS } from '@/core/radar/timeline';
import type { FakeResponse } from '@/dev/fakes/http';
import { buildPngBody, buildRadarIndexBody, listFrameTimes, RADAR_INDEX_ROUTE } from '@/dev/fakes/radarProvider';
import { createFakeServices } from '@/dev/fakes/services';
import { FIRST_FRAMES_TIMEOUT_MS } from '@/state/radar/useCachedLoop';
import { MIN_LOAD_DURATION_MS } from '@/state/radar/usePreloadedFrames';
import { listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const FRAME_TIMES = listFrameTimes(START_TIME).slice(-2);
const OLDER_FRAME_ROUTE = new RegExp(FRAME_TIMES[0]!.toString(16));
const SINGLE_TILE_ROUTE = /\/v2\/radar\/.*\/7\/29\/48\//;

const getSlider = () => screen.getByLabelText('Radar time');
const listRadarSources = () => listNativeProps('MLRNRasterSource').filter(({ id }) => id.startsWith('radar-'));

/** Returns a function that answers the requests that match `route`. */
async function renderWithPendingTiles(route: RegExp) {
  const services = createFakeServices();
  let sendResponse: (response: FakeResponse) => void;
  const response = new Promise<FakeResponse>((resolve) => (sendResponse = resolve));
  services.http.setHandler(RADAR_INDEX_ROUTE, () => ({ data: buildRadarIndexBody(FRAME_TIMES) }));
  services.http.setHandler(route, () => response);
  await renderApp({ services });
  return async () => {
    sendResponse({ data: buildPngBody() });
    await advanceTime();
  };
}

/** Returns a function that sends the second frame. */
async function renderWithOneFrame() {
  const sendTiles = await renderWithPendingTiles(OLDER_FRAME_ROUTE);
  await advanceTime(FIRST_FRAMES_TIMEOUT_MS);
  return sendTiles;
}

async function reportMapLoad(durationMs: number) {
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');
  await advanceTime(durationMs);
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrameFully');
}

it('mounts no partial frame when the last tile follows shortly', async () => {
  const sendTiles = await renderWithPendingTiles(SINGLE_TILE_ROUTE);

  await sendTiles();

  expect(listRadarSources().map(({ id }) => id.includes('29.48'))).toEqual([true, true]);
});

it('shows partial frames when the last tile is slow', async () => {
  await renderWithPendingTiles(SINGLE_TILE_ROUTE);

  await advanceTime(FIRST_FRAMES_TIMEOUT_MS);

  expect(listRadarSources()).toHaveLength(2);
});

it('moves without waiting for the base map when the second frame follows shortly', async () => {
  const sendTiles = await renderWithPendingTiles(OLDER_FRAME_ROUTE);
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');

  await sendTiles();
  await advanceTime(STEP_DURATION_MS);

  expect(getSlider()).toHaveAccessibilityValue({ now: 1, max: 3 });
});

it('moves as soon as the map has loaded a late second frame', async () => {
  const sendTiles = await renderWithOneFrame();
  await advanceTime(STEP_DURATION_MS);

  await sendTiles();
  await reportMapLoad(MIN_LOAD_DURATION_MS);

  expect(getSlider()).toHaveAccessibilityValue({ now: 1, max: 3 });
});

it('shows the first frame for a whole step when the second is early', async () => {
  const sendTiles = await renderWithOneFrame();

  await sendTiles();
  await reportMapLoad(MIN_LOAD_DURATION_MS);

  expect(getSlider()).toHaveAccessibilityValue({ now: 3, max: 3 });
});

it('stays paused when a late second frame has loaded', async () => {
  const sendTiles = await renderWithOneFrame();
  await pressControl('button', 'Pause radar');
  await advanceTime(STEP_DURATION_MS);

  await sendTiles();
  await reportMapLoad(MIN_LOAD_DURATION_MS);

  expect(getSlider()).toHaveAccessibilityValue({ now: 3, max: 3 });
});

it('ignores a load that the map reports before it can have received the frame', async () => {
  const sendTiles = await renderWithOneFrame();

  await sendTiles();
  await reportMapLoad(0);

  expect(getSlider()).toHaveAccessibilityValue({ max: 1 });
});
