import { screen } from 'expo-router/testing-library';

import { FIRES_SOURCE } from '@/core/fires/source';
import { EMPTY_FIRES, FIXED_FIRES } from '@/dev/fakes/records/fires';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, getSourceFeatures } from '@/tests/support/nativeMap';
import { pressSourceFeature } from '@/tests/support/pressSourceFeature';
import { pressControl, renderApp } from '@/tests/support/renderApp';

function renderFires(data = FIXED_FIRES) {
  const services = createFakeServices();
  services.sourceLoader.setData(FIRES_SOURCE, data);
  return renderApp({ services, layerPrefs: { enabled: { radar: false, warnings: false, fires: true } } });
}

it('draws only a fully contained fire as contained', async () => {
  await renderFires();
  expect(getSourceFeatures('fires').map(({ properties }) => properties?.image)).toEqual([
    'fire-active',
    'fire-contained',
    'fire-active',
  ]);
});

it.each([
  ['2 active in the US', FIXED_FIRES],
  ['None active in the US', EMPTY_FIRES],
])('reports "%s" in the Layers sheet', async (expected, data) => {
  await renderFires(data);
  await pressControl('button', 'Layers');
  expect(screen.getByText(`${expected} · 2 min ago`)).toBeOnTheScreen();
});

it('notes its coverage only outside the US', async () => {
  await renderFires();
  expect(screen.queryByText('US coverage only')).toBeNull();
  await dragMap({ center: { lat: -33.9, lon: 151.2 }, zoom: 7 });
  expect(screen.getByText('US coverage only')).toBeOnTheScreen();
});

it('does not show an unreported size or containment as zero', async () => {
  await renderFires();
  await pressSourceFeature('fires', 'Cedar Bluff Fire');
  expect(screen.getByText('Containment not reported')).toBeOnTheScreen();
  expect(screen.getByText('Not reported')).toBeOnTheScreen();
});
