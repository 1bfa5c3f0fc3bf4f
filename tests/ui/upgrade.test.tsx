import { act, screen } from 'expo-router/testing-library';

import { HAS_ADS_CONSENT } from '@/core/preferences';
import type { FakeBilling } from '@/dev/fakes/billing';
import { createFakeServices } from '@/dev/fakes/services';
import { acceptPurchases, grantPremium } from '@/tests/support/premium';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';
import { PremiumPromotion } from '@/ui/premium/PremiumPromotion';

const BUY = /^Buy Premium/;

function renderWithStore(path: string, storeSettings: Partial<FakeBilling> = {}) {
  const services = acceptPurchases(createFakeServices());
  Object.assign(services.billing, storeSettings);
  return renderApp({ path, services });
}

it("opens Upgrade from the Layers sheet's locked row", async () => {
  await renderApp();
  await pressControl('button', 'Layers');

  await pressControl('button', /Stations, tilts/);

  expect(screen).toHavePathname('/upgrade');
});

it('opens Upgrade for a free user who follows a link to Pro Radar', async () => {
  await renderApp({ path: '/pro-radar' });

  expect(screen).toHavePathname('/upgrade');
});

it.each([
  ['/pro-radar', '/pro-radar'],
  ['//example.test', '/'],
])('continues from next=%s to %s after a purchase', async (next, expectedPath) => {
  await renderWithStore(`/upgrade?next=${encodeURIComponent(next)}`);

  await pressControl('button', BUY);

  expect(screen).toHavePathname(expectedPath);
});

it('continues after a restore', async () => {
  await renderWithStore('/pro-radar', { hasPurchase: true });

  await pressControl('button', 'Restore purchase');

  expect(screen).toHavePathname('/pro-radar');
});

it.each<[Partial<FakeBilling>, string | RegExp, RegExp]>([
  [{ nextResult: 'pending' }, BUY, /waiting for approval/],
  [{ nextResult: 'cancelled' }, BUY, /weren’t charged/],
  [{ nextResult: 'failed' }, BUY, /didn’t go through/],
  [{ hasPurchase: false }, 'Restore purchase', /Nothing to restore/],
  [{ isAvailable: false }, 'Restore purchase', /store isn’t available/],
])('explains the outcome with a store of %j', async (storeSettings, buttonName, expectedText) => {
  await renderWithStore('/upgrade', storeSettings);

  await pressControl('button', buttonName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers the purchase once an unavailable store answers', async () => {
  const { billing } = await renderWithStore('/upgrade', { isAvailable: false });
  billing.isAvailable = true;

  await pressControl('button', /Try again/);

  expect(screen.getByRole('button', { name: 'Buy Premium · $9.99' })).toBeEnabled();
});

it('continues when a pending purchase is approved', async () => {
  const { billing, connectivity } = await renderWithStore('/pro-radar', { nextResult: 'pending' });
  await pressControl('button', BUY);

  billing.hasPurchase = true;
  act(() => [false, true].forEach((isOnline) => connectivity.emit(isOnline)));
  await advanceTime(20);

  expect(screen).toHavePathname('/pro-radar');
});

describe('ads', () => {
  it.each([
    { hasConsent: false, removesAds: false, expectedCount: 0 },
    { hasConsent: true, removesAds: false, expectedCount: 1 },
    { hasConsent: true, removesAds: true, expectedCount: 0 },
  ])(
    'shows $expectedCount with consent $hasConsent and removesAds $removesAds',
    async ({ hasConsent, removesAds, expectedCount }) => {
      const services = await grantPremium(createFakeServices(), { removesAds });
      await services.store.setValue(HAS_ADS_CONSENT, hasConsent);

      await renderApp({ services });

      expect(screen.queryAllByText('Test ad')).toHaveLength(expectedCount);
    },
  );

  it('leads from the production promotion to Upgrade', async () => {
    const { store } = await renderApp({ services: { ...createFakeServices(), AdSlot: PremiumPromotion } });
    await act(() => store.setValue(HAS_ADS_CONSENT, true));

    await pressControl('button', /Rainsweep Premium/);

    expect(screen).toHavePathname('/upgrade');
  });
});
