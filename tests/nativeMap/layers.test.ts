import { TRACKED_FLIGHT } from '@/core/flights/storedFlights';
import { SAVED_PLACES } from '@/core/places/places';
import { HOUR_MS } from '@/core/time';
import { buildPlace } from '@/dev/fakes/records/places';
import { setLayerRecords } from '@/tests/support/layerRecords';
import { grantPremium } from '@/tests/support/premium';
import { renderApp, START_TIME } from '@/tests/support/renderApp';
import { LAYERS } from '@/ui/layers/registry';

import { readMountedStyle } from './support/mountedStyle';
import { listBlankProbes, type LayerProbe } from './support/pixels';
import { saveScreenshot } from './support/renderer';
import { createFileServices } from './support/services';

// Positions come from dev/fakes/records.
const SCENES: { name: string; layerId: string; probes: [LayerProbe, ...LayerProbe[]] }[] = [
  { name: 'saved places', layerId: 'radar', probes: [['saved-places', -95.2, 38.7, 7]] },
  {
    name: 'warnings',
    layerId: 'warnings',
    probes: [
      ['warnings-fill', -96.1, 39.1, 7],
      ['warnings-warning-line', -96.2, 38.5, 8],
      ['warnings-watch-line', -96, 39.55, 8],
      ['warnings-advisory-line', -95.25, 38, 8],
    ],
  },
  {
    name: 'winds',
    layerId: 'winds',
    probes: [
      ['winds-dash-16', -95.7, 39, 7],
      ['winds-dash-8', -95.7, 39, 7],
      ['winds-dash-3', -95.7, 39, 7],
    ],
  },
  {
    name: 'a cold front',
    layerId: 'fronts',
    probes: [
      ['front-lines', -96.4, 39, 3.8],
      ['front-symbols', -96.4, 39, 5],
    ],
  },
  {
    name: 'a warm front',
    layerId: 'fronts',
    probes: [
      ['front-lines', -91.4, 43.3, 5],
      ['front-symbols', -91.4, 43.3, 5],
    ],
  },
  {
    name: 'an occluded front',
    layerId: 'fronts',
    probes: [
      ['front-lines', -96.1, 46.7, 5],
      ['front-symbols', -96.1, 46.7, 5],
    ],
  },
  {
    name: 'a stationary front',
    layerId: 'fronts',
    probes: [
      ['front-lines', -104, 33, 5],
      ['stationary-front-dashes', -104, 33, 5],
      ['front-symbols', -104, 33, 5],
    ],
  },
  {
    name: 'a trough, a low and a high',
    layerId: 'fronts',
    probes: [
      ['troughs', -103.5, 43, 5],
      ['pressure-centers', -98, 47.1, 5],
      ['pressure-centers', -90, 35, 5],
    ],
  },
  {
    name: 'earthquakes',
    layerId: 'quakes',
    probes: [
      ['recent-quakes-circle', -95.33, 38.52, 6],
      ['recent-quakes-label', -95.33, 38.52, 7],
    ],
  },
  {
    name: 'a hurricane with its cone',
    layerId: 'storms',
    probes: [
      ['storm-track-al132026-symbol', -71.7, 23.2, 4],
      ['storm-track-al132026-line', -65.75, 20.55, 6],
      ['storm-track-al132026-points', -66.9, 21, 6],
      ['storm-forecast-al132026-cone', -72, 27, 6],
      ['storm-forecast-al132026-line', -75.65, 26.65, 6],
      ['storm-forecast-al132026-points', -74.8, 25.3, 6],
    ],
  },
  {
    name: 'a storm track across the antimeridian',
    layerId: 'storms',
    probes: [
      ['storm-track-sh022027-line', 179.3, -17, 6],
      ['storm-track-sh022027-line', -179.4, -16.6, 6],
    ],
  },
  {
    name: 'aviation',
    layerId: 'aviation',
    probes: [
      ['airport-symbol', -95.622, 39.069, 7],
      ['advisory-fill', -96.1, 38.7, 8],
      ['sigmet-outline', -96.1, 39.8, 8],
      ['airmet-outline', -95.2, 39.9, 8],
    ],
  },
  {
    name: 'a flight with its route',
    layerId: 'aviation',
    probes: [
      ['flight-aircraft', -95.56, 39.28, 5],
      ['flight-path', -97.6, 39.1, 8],
      ['flight-route', -94.74, 39.29, 8],
    ],
  },
  {
    name: 'wildfires',
    layerId: 'fires',
    probes: [
      ['fire-marker', -95.7, 38.6, 7],
      ['fire-cluster', -95.8, 38.9, 3],
    ],
  },
];

it('has a scene for every layer', () => {
  expect(new Set(SCENES.map(({ layerId }) => layerId))).toEqual(new Set(LAYERS.map(({ id }) => id)));
});

it.each(SCENES)('draws $name', async ({ name, layerId, probes }) => {
  const services = await grantPremium(setLayerRecords(createFileServices()));
  await services.store.setValue(SAVED_PLACES, { places: [buildPlace(0)], useSavedPlaceId: null });
  await services.store.setValue(TRACKED_FLIGHT, { ident: 'UAL90', expiresAt: START_TIME + HOUR_MS });
  await renderApp({ services, layerPrefs: { enabled: { radar: false, warnings: false, [layerId]: true } } });
  const style = readMountedStyle();
  const [[, lon, lat, zoom]] = probes;
  saveScreenshot(name.replace(/\W+/g, '-'), style, { center: { lat, lon }, zoom });

  expect(listBlankProbes(style, probes)).toEqual([]);
});
