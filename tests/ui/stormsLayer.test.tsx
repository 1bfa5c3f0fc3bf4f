import { screen } from 'expo-router/testing-library';

import { writeCachedData } from '@/core/sources/sourceCache';
import { PREMIUM_STORM_SOURCE } from '@/core/storms/sources';
import { EMPTY_STORMS, FIXED_PREMIUM_STORM } from '@/dev/fakes/records/storms';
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

it('says when only the forecast cannot be loaded', async () => {
  const services = await grantPremium(createStormServices());
  services.sourceLoader.setFailure(PREMIUM_STORM_SOURCE);

  await renderStorms(services);

  expect(screen.getByText('Couldn’t update Marlow’s forecast')).toBeOnTheScreen();
});

it.each([
  ['2026-07-27T21:00:00Z', true],
  ['2026-07-27T18:00:00Z', false],
])('draws a cached cone only within 12 hours of the current advisory (%s)', async (updatedAt, expected) => {
  const services = await grantPremium(createStormServices());
  const params = { stormId: FIXED_PREMIUM_STORM.id };
  await writeCachedData(services.files, PREMIUM_STORM_SOURCE, params, { ...FIXED_PREMIUM_STORM, updatedAt });
  services.sourceLoader.setFailure(PREMIUM_STORM_SOURCE);

  await renderStorms(services);

  expect(isConeDrawn()).toBe(expected);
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
