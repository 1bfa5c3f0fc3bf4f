import { screen } from 'expo-router/testing-library';

import { PREMIUM_STORM_SOURCE } from '@/core/storms/sources';
import { EMPTY_STORMS } from '@/dev/fakes/records/storms';
import { getSourceFeatures } from '@/tests/support/nativeMap';
import { grantPremium } from '@/tests/support/premium';
import { pressControl, renderApp } from '@/tests/support/renderApp';
import { createStormServices, isConeDrawn } from '@/tests/support/storms';

function renderStorms(services = createStormServices()) {
  return renderApp({ services, layerPrefs: { enabled: { radar: false, storms: true } } });
}

it('draws the track for a free user without requesting the cone', async () => {
  const { sourceLoader } = await renderStorms();

  expect(getSourceFeatures('storm-track-al132026')).not.toHaveLength(0);
  expect(sourceLoader.countRequests(PREMIUM_STORM_SOURCE)).toBe(0);
});

it('opens Upgrade from the locked forecast cone', async () => {
  await renderStorms();
  await pressControl('button', 'Layers');

  await pressControl('button', /^Forecast cone/);

  expect(screen.getByRole('button', { name: /^Buy Premium/ })).toBeOnTheScreen();
});

it('lets a premium user switch the cone off', async () => {
  await renderStorms(await grantPremium(createStormServices()));
  expect(isConeDrawn()).toBe(true);
  await pressControl('button', 'Layers');

  await pressControl('switch', 'Forecast cone');

  expect(isConeDrawn()).toBe(false);
});

it('opens a storm from the Layers sheet', async () => {
  await renderStorms();
  await pressControl('button', 'Layers');

  await pressControl('button', /^Tavita/);

  expect(screen.getByRole('heading', { name: 'Tavita' })).toBeOnTheScreen();
});

it('flags the outage of one agency', async () => {
  await renderStorms(createStormServices({ ...EMPTY_STORMS, unavailableAgencies: ['JTWC'] }));

  expect(screen.getByText('Typhoon and cyclone updates delayed')).toBeOnTheScreen();
});
