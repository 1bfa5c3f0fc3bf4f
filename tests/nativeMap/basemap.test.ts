import { MAP_STYLE } from '@/core/preferences';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { renderApp } from '@/tests/support/renderApp';

import { readMountedStyle } from './support/mountedStyle';
import { listBlankProbes } from './support/pixels';
import { saveScreenshot } from './support/renderer';
import { createFileServices } from './support/services';

it.each(['light', 'dark'] as const)('draws the %s base map with its labels and the location dot', async (scheme) => {
  const services = createFileServices();
  await services.store.setValue(MAP_STYLE, scheme);
  await renderApp({ services });
  const style = readMountedStyle();
  saveScreenshot(`basemap-${scheme}`, style, { center: HOME_COORDINATES, zoom: 7 });

  const blankProbes = listBlankProbes(style, [
    ['water', -87, 43, 5],
    ['coast', -87.8, 43, 5],
    ['state', -96, 40, 7],
    ['country', -100, 49, 5],
    ['disputed', 75, 34.6, 4],
    ['motorway', -95.68, 39.05, 7],
    ['major-place-label', -94.58, 39.1, 7],
    ['minor-place-label', -96.18, 38.4, 7],
    // Łódź needs a second glyph range.
    ['major-place-label', 19.46, 51.76, 7],
    ['location-dot', HOME_COORDINATES.lon, HOME_COORDINATES.lat, 7],
  ]);

  expect(blankProbes).toEqual([]);
});
