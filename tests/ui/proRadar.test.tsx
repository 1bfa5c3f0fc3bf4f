import { fireEvent, screen } from 'expo-router/testing-library';

import type { StationScan } from '@/core/api/generated';
import { ENTITLEMENT } from '@/core/premium/entitlement';
import { STATION_SELECTION } from '@/core/stations/selection';
import { STATION_SCAN_SOURCE, STATIONS_SOURCE } from '@/core/stations/sources';
import {
  buildStationFrame,
  EMPTY_STATIONS,
  FIXED_STATION_SCAN,
  FIXED_STATIONS,
  TOPEKA_STATION,
} from '@/dev/fakes/records/stations';
import { createFakeServices } from '@/dev/fakes/services';
import { listNativeProps } from '@/tests/support/nativeMap';
import { grantPremium } from '@/tests/support/premium';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

async function createServices() {
  const services = await grantPremium(createFakeServices());
  services.sourceLoader.setData(STATIONS_SOURCE, FIXED_STATIONS);
  return { ...services, map: { ...services.map, addRequestHeader: jest.fn() } };
}

/** `scan` is the changes to the fixed scan, or an error code. */
async function renderViewer(scan: Partial<StationScan> | string = {}) {
  const services = await createServices();
  await services.store.updateValue(STATION_SELECTION, (selection) => ({ ...selection, site: TOPEKA_STATION }));
  if (typeof scan === 'string') services.sourceLoader.setFailure(STATION_SCAN_SOURCE, scan);
  else services.sourceLoader.setData(STATION_SCAN_SOURCE, { ...FIXED_STATION_SCAN, ...scan });
  await renderApp({ path: '/pro-radar', services });
  return services;
}

function listSweepOpacities() {
  return listNativeProps('MLRNLayer')
    .filter(({ id }) => id.startsWith('sweep'))
    .map(({ reactStyle }) => reactStyle.rasterOpacity.stylevalue.value);
}

function buildFrames(...clockTimes: string[]) {
  return clockTimes.map((time) => buildStationFrame(`2026-07-28T${time}:00Z`));
}

describe('station list', () => {
  it('marks an offline station', async () => {
    await renderApp({ path: '/pro-radar', services: await createServices() });

    expect(screen.getByRole('radio', { name: /^Hastings, NE, KUEX, 17\d mi, offline$/ })).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const { sourceLoader } = await renderApp({
      path: '/pro-radar',
      services: await grantPremium(createFakeServices()),
    });
    sourceLoader.setData(STATIONS_SOURCE, FIXED_STATIONS);

    await pressControl('button', 'Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(FIXED_STATIONS.length);
  });

  it('does not report an empty list as a failed search', async () => {
    const services = await createServices();
    services.sourceLoader.setData(STATIONS_SOURCE, EMPTY_STATIONS);

    await renderApp({ path: '/pro-radar', services });

    expect(screen.getByText('Station radar is unavailable right now.')).toBeOnTheScreen();
  });

  it('returns to the viewer with the chosen station', async () => {
    await renderViewer();
    await pressControl('button', /^Change station/);

    await pressControl('radio', /^St\. Louis/);

    expect(screen.getByRole('button', { name: 'Change station, St. Louis, MO, KLSX' })).toBeOnTheScreen();
  });
});

describe('viewer', () => {
  it('sends the token with station tiles only', async () => {
    const { map } = await renderViewer();
    const [{ match, value }] = map.addRequestHeader.mock.lastCall;
    const tileUrl = listNativeProps('MLRNRasterSource').find(({ id }) => id.startsWith('sweep'))?.tiles[0];

    const urls = [tileUrl, 'https://api.test/radar/1.png', 'https://apixtest/stations/1.png'];

    expect([value, urls.filter((url) => new RegExp(match).test(url))]).toEqual(['Bearer token-1', [tileUrl]]);
  });

  it("requests the next of the station's tilts", async () => {
    const { sourceLoader } = await renderViewer();

    await pressControl('button', 'Raise tilt');

    expect(sourceLoader.requests.at(-1)?.params).toEqual({
      stationId: 'KTWX',
      product: 'reflectivity',
      tilt: 0.9,
      frameCount: 1,
    });
  });

  it('never shows the sweep of one product under the legend of another', async () => {
    const { sourceLoader } = await renderViewer();
    sourceLoader.setDelay(STATION_SCAN_SOURCE, 5000);

    await pressControl('radio', 'Velocity');

    expect(listSweepOpacities()).toEqual([]);
  });

  it('keeps the previous sweep on the map while the tiles of a new one load', async () => {
    const { sourceLoader } = await renderViewer();
    sourceLoader.setData(STATION_SCAN_SOURCE, { ...FIXED_STATION_SCAN, frames: buildFrames('11:01') });

    await advanceTime(STATION_SCAN_SOURCE.refreshIntervalMs);
    const opacitiesWhileLoading = listSweepOpacities();
    await advanceTime(1500);

    expect([opacitiesWhileLoading, listSweepOpacities()]).toEqual([[1, 0], [1]]);
  });

  it('plays from the oldest sweep after holding the newest', async () => {
    await renderViewer({ frames: buildFrames('10:48', '10:53', '10:58') });
    await pressControl('button', 'Play radar');

    await advanceTime(1000);

    expect(listSweepOpacities()).toEqual([1, 0, 0]);
  });

  it.each([
    ['didFinishRenderingFrame', true],
    ['didFinishRenderingFrameFully', false],
  ])('says that the scan is loading until the map has its tiles (%s)', async (frameEventName, expected) => {
    await renderViewer();

    fireEvent(screen.getByTestId('map'), frameEventName);
    await advanceTime(3000);

    expect(screen.queryByText('Loading the latest scan…') !== null).toBe(expected);
  });

  it('opens Upgrade when the server has revoked the entitlement', async () => {
    const { sourceLoader, http } = await renderViewer();
    sourceLoader.setFailure(STATION_SCAN_SOURCE, 'premium_required');
    http.setHandler('GET /entitlement', () => ({ data: ENTITLEMENT.defaultValue }));

    await advanceTime(STATION_SCAN_SOURCE.refreshIntervalMs);

    expect(screen).toHavePathname('/upgrade');
  });

  it.each<[Partial<StationScan> | string, RegExp]>([
    ['station_offline', /station is offline/],
    ['station_unavailable', /Couldn’t load the radar/],
    ['unreachable', /No connection/],
    [{ isNewestVolumeUnusable: true }, /newest scan is incomplete/],
    [{ frames: buildFrames('10:30') }, /station is delayed/],
  ])('says why the radar is missing or old (case %#)', async (scan, expectedText) => {
    await renderViewer(scan);
    await advanceTime(15_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
