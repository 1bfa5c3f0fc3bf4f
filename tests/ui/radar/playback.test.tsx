import { fireEvent, screen } from 'expo-router/testing-library';

import { FUTURE_RADAR_SOURCE } from '@/core/radar/forecastFrames';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { buildPngBody, RADAR_INDEX_ROUTE, RADAR_TILE_ROUTE } from '@/dev/fakes/radarProvider';
import { buildFutureRadar, FUTURE_IMAGE_ROUTE } from '@/dev/fakes/records/futureRadar';
import { PRELOAD_DURATION_MS } from '@/state/radar/usePreloadedFrames';
import { dragMap, listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const getSlider = () => screen.getByLabelText('Radar time', { includeHiddenElements: true });
const getStepNumber = () => getSlider().props['aria-valuenow'];
const listRadarProps = (componentName: string) =>
  listNativeProps(componentName).filter(({ id }) => id.startsWith('radar-'));
const listVisibleLayerIds = () =>
  listRadarProps('MLRNLayer')
    .filter(({ reactStyle }) => reactStyle.rasterOpacity.stylevalue.value > 0)
    .map(({ id }) => id);

async function adjustSlider(actionName: string) {
  fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

it('gives the native map file sources that it can draw at any zoom', async () => {
  await renderApp();

  const [source] = listRadarProps('MLRNRasterSource');

  expect(source).toMatchObject({
    tiles: [expect.stringMatching(/^file:.*_\{z\}_\{x\}_\{y\}\.png$/)],
    tileSize: 256,
    maxzoom: 7,
  });
  expect(source).not.toHaveProperty('minzoom');
});

it('switches frames without a transition', async () => {
  await renderApp();

  expect(listRadarProps('MLRNLayer')[0]?.reactStyle).toMatchObject({
    rasterFadeDuration: { stylevalue: { value: 0 } },
    rasterOpacityTransition: { styletype: 'transition' },
  });
});

it('plays four steps a second, and holds the latest frame except at launch', async () => {
  await renderApp({ layerPrefs: { loopMinutes: 30 } });
  await pressControl('button', 'Pause radar');
  await advanceTime(SECOND_MS);
  await pressControl('button', 'Play radar');

  const stepNumbers = [];
  for (let sample = 0; sample < 12; sample++) {
    stepNumbers.push(getStepNumber());
    await advanceTime(250);
  }

  expect(stepNumbers).toEqual([7, 1, 2, 3, 4, 5, 6, 7, 7, 7, 7, 1]);
});

it('replays without requesting tiles', async () => {
  const { http } = await renderApp({ layerPrefs: { loopMinutes: 30 } });
  const initialCount = http.listRequests(RADAR_TILE_ROUTE).length;

  for (let step = 0; step < 24; step++) await advanceTime(250);

  expect(http.listRequests(RADAR_TILE_ROUTE)).toHaveLength(initialCount);
});

it('lets a screen reader step back to a blended time, which is marked as approximate', async () => {
  await renderApp();
  await pressControl('button', 'Pause radar');
  await advanceTime(PRELOAD_DURATION_MS);

  await adjustSlider('decrement');

  expect(getSlider().props['aria-valuetext']).toMatch(/^~5:55\sAM, 7 min ago$/);
  expect(listVisibleLayerIds()).toHaveLength(2);
});

it('keeps the previous tiles visible while those of a new view load', async () => {
  await renderApp();
  await pressControl('button', 'Pause radar');
  await advanceTime(SECOND_MS);
  const previousIds = listVisibleLayerIds();

  await dragMap({ center: { ...HOME_COORDINATES, lon: -93.5 }, zoom: 7 });

  expect(listVisibleLayerIds()).toEqual(previousIds);
});

it('does not switch to new sources while the map is still reading tiles', async () => {
  await renderApp();
  await pressControl('button', 'Pause radar');
  await advanceTime(SECOND_MS);
  const previousIds = listVisibleLayerIds();

  await dragMap({ center: { ...HOME_COORDINATES, lon: -93.5 }, zoom: 7 });
  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');
  await advanceTime(3 * PRELOAD_DURATION_MS);

  expect(listVisibleLayerIds()).toEqual(previousIds);
});

it('stops animating and polling on another tab', async () => {
  const { http } = await renderApp();
  await pressControl('tab', 'Settings');
  await advanceTime(SECOND_MS);
  const initialState = [getStepNumber(), http.listRequests(RADAR_INDEX_ROUTE).length];

  await advanceTime(5 * MINUTE_MS);

  expect([getStepNumber(), http.listRequests(RADAR_INDEX_ROUTE).length]).toEqual(initialState);
});

it('shows the new frame on return to the map', async () => {
  await renderApp();
  await pressControl('button', 'Pause radar');
  await pressControl('tab', 'Settings');
  await advanceTime(10 * MINUTE_MS);

  await pressControl('tab', 'Map');
  await advanceTime(PRELOAD_DURATION_MS);

  expect(getSlider().props['aria-valuetext']).toMatch(/^6:10\sAM/);
});

it('continues past the latest frame with frames marked as forecast', async () => {
  const { sourceLoader, http } = await renderApp();
  sourceLoader.setData(FUTURE_RADAR_SOURCE, buildFutureRadar(START_TIME - 2 * MINUTE_MS));
  http.setHandler(FUTURE_IMAGE_ROUTE, () => ({ data: buildPngBody() }));
  await pressControl('button', 'Pause radar');
  await advanceTime(SECOND_MS);

  await pressControl('switch', 'Next hour');
  await advanceTime(SECOND_MS);
  await adjustSlider('increment');

  expect(screen.getByText('Forecast · in 3 min')).toBeOnTheScreen();
  expect(listNativeProps('MLRNImageSource')).toHaveLength(12);
});

it('says when the next hour is unavailable', async () => {
  await renderApp({ layerPrefs: { isNextHourVisible: true } });

  expect(screen.getByText('Future radar unavailable')).toBeOnTheScreen();
});

it('drops a next hour that is too old when it cannot be refreshed', async () => {
  const { sourceLoader, http } = await renderApp();
  sourceLoader.setData(FUTURE_RADAR_SOURCE, buildFutureRadar(START_TIME - 29 * MINUTE_MS));
  http.setHandler(FUTURE_IMAGE_ROUTE, () => ({ data: buildPngBody() }));
  await pressControl('switch', 'Next hour');
  await advanceTime(SECOND_MS);

  sourceLoader.setFailure(FUTURE_RADAR_SOURCE);
  await advanceTime(2 * MINUTE_MS);
  await advanceTime(PRELOAD_DURATION_MS);

  expect(listNativeProps('MLRNImageSource')).toEqual([]);
  expect(screen.getByText('Future radar unavailable')).toBeOnTheScreen();
});
