import { screen } from 'expo-router/testing-library';

import { FRONTS_SOURCE } from '@/core/fronts/source';
import { SECOND_MS } from '@/core/time';
import { FIXED_FRONTS } from '@/dev/fakes/records/fronts';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, getSourceFeatures } from '@/tests/support/nativeMap';
import { advanceTime, renderApp } from '@/tests/support/renderApp';

function renderFronts(analysis = FIXED_FRONTS) {
  const services = createFakeServices();
  services.sourceLoader.setData(FRONTS_SOURCE, analysis);
  return renderApp({ services, layerPrefs: { enabled: { radar: false, fronts: true } } });
}

it('draws every front and pressure center', async () => {
  await renderFronts();

  const kinds = getSourceFeatures('fronts').map(({ properties }) => properties?.kind);
  expect(kinds).toEqual(['cold', 'warm', 'occluded', 'stationary', 'trough', 'low', 'low', 'high']);
});

it('shows the coverage note only outside North America', async () => {
  await renderFronts();
  expect(screen.queryByText('Fronts: North America only')).toBeNull();

  await dragMap({ center: { lat: 51.5, lon: 0 }, zoom: 5 });

  expect(screen.getByText('Fronts: North America only')).toBeOnTheScreen();
});

it('flags an old analysis although the server has just downloaded it', async () => {
  await renderFronts({ ...FIXED_FRONTS, validAt: '2026-07-28T00:00:00Z' });

  await advanceTime(2 * SECOND_MS);

  expect(screen.getByText('Fronts from 11 h ago')).toBeOnTheScreen();
});
