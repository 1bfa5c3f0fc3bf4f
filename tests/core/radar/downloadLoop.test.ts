import { downloadLoop, HISTORY_IDLE_DELAY_MS } from '@/core/radar/downloadLoop';
import { selectTiles } from '@/core/radar/tiles';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/coreServices';
import { buildPngBody, COVERAGE_TILE_ROUTE, listFrameTimes, RADAR_TILE_ROUTE } from '@/dev/fakes/radarProvider';

// Moving by two tiles keeps the number of tiles in view at six.
const PAN_DEGREES = 5.625;

let services: FakeCoreServices;
let controller: AbortController | undefined;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2026-07-28T11:02:00Z') });
  services = createFakeCoreServices();
});

async function startDownload(panCount = 0) {
  controller?.abort();
  controller = new AbortController();
  const center = { lat: 40, lon: -95.7 + panCount * PAN_DEGREES };
  void downloadLoop(services.radar, {
    index: await services.radar.provider.fetchIndex(),
    tiles: selectTiles({ center, zoom: 7, width: 390, height: 844 }),
    loopMinutes: 120,
    hasCameraMoved: panCount > 0,
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(0);
}

const countTileRequests = () => services.http.listRequests(RADAR_TILE_ROUTE).length;
const listCachedTimes = () => [...new Set(services.radar.frameCache.getTiles().map(({ time }) => time))];

it('downloads a two-hour loop with 78 tile requests', async () => {
  await startDownload();

  expect(countTileRequests()).toBe(78);
});

it('downloads the newest frame first', async () => {
  await startDownload();

  expect(listCachedTimes()).toEqual(listFrameTimes(Date.now()).reverse());
});

it('requests the first two frames together at launch', async () => {
  services.http.setHandler(RADAR_TILE_ROUTE, () => new Promise(() => {}));

  await startDownload();

  expect(countTileRequests()).toBe(12);
});

it('does not make older frames wait for the coverage mask', async () => {
  services.http.setHandler(COVERAGE_TILE_ROUTE, () => new Promise(() => {}));

  await startDownload();

  expect(listCachedTimes()).toHaveLength(13);
});

it('downloads only the new frame ten minutes later', async () => {
  await startDownload();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  await startDownload();

  expect(countTileRequests()).toBe(78 + 6);
});

it('downloads only the newest frame until the camera has been idle', async () => {
  await startDownload(1);

  await jest.advanceTimersByTimeAsync(HISTORY_IDLE_DELAY_MS - 1);

  expect(listCachedTimes()).toHaveLength(1);
});

it('reserves requests for the newest frame of the next three views', async () => {
  await startDownload(1);
  await jest.advanceTimersByTimeAsync(HISTORY_IDLE_DELAY_MS);
  const countBeforePans = countTileRequests();

  for (const panCount of [2, 3, 4]) await startDownload(panCount);

  expect(countTileRequests() - countBeforePans).toBe(18);
});

it("stays within the provider's limit through a minute of panning", async () => {
  for (const panCount of [0, 1, 2, 3]) {
    await startDownload(panCount);
    await jest.advanceTimersByTimeAsync(14 * SECOND_MS);
  }

  expect(services.http.requests.length).toBeLessThanOrEqual(100);
});

it('sends nothing for a minute after a 429', async () => {
  services.http.setHandler(RADAR_TILE_ROUTE, () => ({ status: 429 }));
  await startDownload();

  await jest.advanceTimersByTimeAsync(MINUTE_MS - 1);

  expect(countTileRequests()).toBe(12);
});

it('stops after three frames fail in a row', async () => {
  services.http.setHandler(RADAR_TILE_ROUTE, () => ({ status: 500 }));

  await startDownload();

  expect(countTileRequests()).toBe(18);
});

it('continues past a frame that the provider no longer has', async () => {
  const missingTime = listFrameTimes(Date.now())[10]!;
  services.http.setHandler(new RegExp(missingTime.toString(16)), () => ({ status: 410 }));

  await startDownload();

  expect(listCachedTimes()).toHaveLength(12);
});

it('does not cache a truncated tile', async () => {
  services.http.setHandler(RADAR_TILE_ROUTE, () => ({ data: buildPngBody().slice(0, -1) }));

  await startDownload();

  expect(listCachedTimes()).toEqual([]);
});

it('does not repeat a request that is still in progress', async () => {
  services.http.setHandler(RADAR_TILE_ROUTE, () => new Promise(() => {}));
  await startDownload();

  await startDownload();

  expect(countTileRequests()).toBe(12);
});
