import { fillTileTemplate } from '@/core/radar/tiles';
import { STATION_SELECTION } from '@/core/stations/selection';
import { STATION_SCAN_SOURCE, STATIONS_SOURCE } from '@/core/stations/sources';
import { FIXED_STATION_SCAN, FIXED_STATIONS, TOPEKA_STATION } from '@/dev/fakes/records/stations';
import { grantPremium } from '@/tests/support/premium';
import { renderApp } from '@/tests/support/renderApp';

import { createTemporaryDirectory, writeNestedFile } from './support/files';
import { readMountedStyle } from './support/mountedStyle';
import { buildSolidPng, listBlankProbes } from './support/pixels';
import { saveScreenshot } from './support/renderer';
import { createFileServices } from './support/services';

const STATION_TILE = { z: 8, x: 59, y: 97 };

it('draws a station sweep with its range rings', async () => {
  const services = await grantPremium(createFileServices());
  const apiDirectory = createTemporaryDirectory();
  services.config.apiUrl = `file://${apiDirectory}`;
  const tilePath = fillTileTemplate(FIXED_STATION_SCAN.frames[0]!.tileUrlTemplate, STATION_TILE);
  writeNestedFile(apiDirectory + tilePath, new Uint8Array(buildSolidPng([0, 160, 220, 255])));
  services.sourceLoader.setData(STATIONS_SOURCE, FIXED_STATIONS);
  services.sourceLoader.setData(STATION_SCAN_SOURCE, FIXED_STATION_SCAN);
  await services.store.updateValue(STATION_SELECTION, (selection) => ({ ...selection, site: TOPEKA_STATION }));
  await renderApp({ path: '/pro-radar', services });
  const style = readMountedStyle();
  saveScreenshot('station-sweep', style, { center: TOPEKA_STATION, zoom: 7 });

  const blankProbes = listBlankProbes(style, [
    [style.layers.find(({ id }) => id.startsWith('sweep-'))!.id, -96.233, 38.997, 7],
    ['station-dots', -96.233, 38.997, 7],
    // 25 miles north of the station.
    ['range-rings', -96.233, 39.359, 7],
  ]);

  expect(blankProbes).toEqual([]);
});
