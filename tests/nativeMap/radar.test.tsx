import { render } from '@testing-library/react-native';
import { fireEvent, screen } from 'expo-router/testing-library';
import fc from 'fast-check';

import { MAX_ZOOM, MIN_ZOOM } from '@/core/geo/cameraTarget';
import { computeWorldSize, unprojectFromMercator, type Viewport } from '@/core/geo/viewport';
import { selectCachedLoop } from '@/core/radar/cachedFrames';
import { downloadLoop } from '@/core/radar/downloadLoop';
import { FUTURE_RADAR_SOURCE } from '@/core/radar/forecastFrames';
import { selectTiles } from '@/core/radar/tiles';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { COVERAGE_TILE_ROUTE, RADAR_TILE_ROUTE } from '@/dev/fakes/radarProvider';
import { buildFutureRadar, FUTURE_IMAGE_ROUTE } from '@/dev/fakes/records/futureRadar';
import { ServicesContext } from '@/state/services';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';
import { ObservedFrameLayer } from '@/ui/layers/radar/RadarFrameLayers';

import { readMountedLayers } from './support/mountedStyle';
import { buildSolidPng, keepLayers, renderColors, type Color, type Probe } from './support/pixels';
import { PHONE_SIZE, renderImages, type RenderRequest } from './support/renderer';
import { createFileServices } from './support/services';

const RED: Color = [255, 0, 0, 255];
const BLUE: Color = [0, 0, 255, 255];
const TRANSPARENT: Color = [0, 0, 0, 0];
const TOPEKA: Probe = [-95.68, 39.05, 7];
const LATEST_TIME = START_TIME - 2 * MINUTE_MS;
const LATEST_TILE_ROUTE = new RegExp(LATEST_TIME.toString(16));

const readRadarStyle = () => keepLayers(readMountedLayers(), (id) => /^(radar|forecast|coverage)-/.test(id));
const answerWith = (color: Color) => () => ({ data: buildSolidPng(color) });

/** The latest frame is red, and every other frame is blue. */
function createRadarServices() {
  const services = createFileServices();
  services.http.setHandler(RADAR_TILE_ROUTE, answerWith(BLUE));
  services.http.setHandler(LATEST_TILE_ROUTE, answerWith(RED));
  services.http.setHandler(FUTURE_IMAGE_ROUTE, answerWith(BLUE));
  services.sourceLoader.setData(FUTURE_RADAR_SOURCE, buildFutureRadar(LATEST_TIME));
  return services;
}

async function renderPausedRadar(services = createRadarServices(), isNextHourVisible = false) {
  await renderApp({ services, layerPrefs: { opacity: { radar: 1 }, loopMinutes: 30, isNextHourVisible } });
  await pressControl('button', 'Pause radar');
  await advanceTime(SECOND_MS);
  await advanceTime(SECOND_MS);
  return services;
}

async function adjustTimeline(actionName: string) {
  fireEvent(screen.getByLabelText('Radar time'), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

function generateCameraPositions(count: number) {
  const fraction = fc.noBias(fc.nat(1000)).map((value) => value / 1000);
  return fc.sample(fc.tuple(fraction, fraction, fraction), { seed: 1, numRuns: count }).map(([x, y, z], index) => {
    const zoom = MIN_ZOOM + z * (MAX_ZOOM - MIN_ZOOM);
    const [viewWidth, viewHeight] = [
      PHONE_SIZE.width / computeWorldSize(zoom),
      PHONE_SIZE.height / computeWorldSize(zoom),
    ];
    const isAcrossAntimeridian = index % 5 === 0;
    const centerX = isAcrossAntimeridian ? (1 + (x - 0.5) * viewWidth) % 1 : x;
    return { center: unprojectFromMercator({ x: centerX, y: viewHeight / 2 + y * (1 - viewHeight) }), zoom };
  });
}

it('draws a tile at its own position', async () => {
  const services = createRadarServices();
  services.http.setHandler(RADAR_TILE_ROUTE, answerWith(TRANSPARENT));
  services.http.setHandler(/radar\/.*\/7\/29\/48\//, answerWith(RED));
  await renderPausedRadar(services);

  // The tile's east edge is at 95.625° W.
  const colors = renderColors(readRadarStyle(), [
    [-95.65, 39.05, 7],
    [-95.6, 39.05, 7],
  ]);

  expect(colors).toEqual([RED, TRANSPARENT]);
});

it('draws a blended step as equal parts of its two frames, at full opacity', async () => {
  await renderPausedRadar();

  await adjustTimeline('decrement');

  expect(renderColors(readRadarStyle(), [TOPEKA])).toEqual([
    [expect.closeTo(128, -1), 0, expect.closeTo(128, -1), 255],
  ]);
});

it('draws future radar inside its area and grey outside it', async () => {
  await renderPausedRadar(createRadarServices(), true);

  await adjustTimeline('increment');

  const grey = expect.closeTo(128, -1);
  expect(
    renderColors(readRadarStyle(), [
      [-93.05, 39, 7],
      [-92.95, 39, 7],
    ]),
  ).toEqual([BLUE, [grey, grey, grey, expect.closeTo(77, -1)]]);
});

it('draws an area without radar coverage in grey', async () => {
  const services = createFileServices();
  services.http.setHandler(COVERAGE_TILE_ROUTE, answerWith([0, 0, 0, 255]));

  await renderPausedRadar(services);

  const grey = expect.closeTo(128, -1);
  expect(renderColors(readRadarStyle(), [TOPEKA])).toEqual([[grey, grey, grey, expect.closeTo(77, -1)]]);
});

/** Mounts the radar over an empty cache, so that it has only the tiles that the app downloads for `viewport`. */
async function mountRadarForViewport(viewport: Viewport): Promise<RenderRequest> {
  const services = createRadarServices();
  const { radar } = services;
  const index = await radar.provider.fetchIndex();
  const { signal } = new AbortController();
  await downloadLoop(radar, { index, tiles: selectTiles(viewport), loopMinutes: 0, hasCameraMoved: false, signal });
  const [frame] = selectCachedLoop(radar.frameCache.getTiles(), viewport).frames;
  render(
    <ServicesContext value={services}>
      <ObservedFrameLayer frame={frame!} opacity={1} />
    </ServicesContext>,
  );
  return { ...viewport, style: readMountedLayers({ version: 8, sources: {}, layers: [] }) };
}

it('fills 200 seeded views from only the tiles downloaded for each', async () => {
  jest.useFakeTimers({ now: START_TIME });
  const positions = generateCameraPositions(200);
  const requests = [];
  for (const position of positions) requests.push(await mountRadarForViewport({ ...position, ...PHONE_SIZE }));

  const images = renderImages(requests);

  const filledImage = Buffer.alloc(4 * PHONE_SIZE.width * PHONE_SIZE.height, Buffer.from(RED));
  expect(positions.filter((_, index) => !images[index]!.data.equals(filledImage))).toEqual([]);
}, 900_000);
