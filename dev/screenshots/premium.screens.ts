import type { APIRequestContext, Page } from '@playwright/test';

import { zWarningsResponse } from '@/core/api/generated/zod.gen';
import { computeBounds, type Coordinates } from '@/core/geo/coordinates';
import { HAS_ADS_CONSENT } from '@/core/preferences';
import type { FakeBilling } from '@/dev/fakes/billing';
import { API_URL } from '@/tests/browser/support/addresses';
import { moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp, seedStoredValue } from '@/tests/browser/support/openApp';
import { openPremiumApp } from '@/tests/browser/support/premium';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

async function configureStore(page: Page, settings: Partial<FakeBilling>): Promise<void> {
  await page.evaluate((values) => void Object.assign(window.previewServices.billing, values), settings);
}

async function selectOption(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await expect(page.getByText(/min ago$|^just now$/)).toBeVisible();
}

/** The stand-in storm moves with the server's age, and its tornado warning moves with it. */
async function findTornadoWarningCenter(request: APIRequestContext): Promise<Coordinates> {
  const response = await request.get(`${API_URL}/layers/warnings`);
  const { warnings } = zWarningsResponse.parse(await response.json());
  const warning = warnings.find(({ event }) => event === 'Tornado Warning');
  const [west, south, east, north] = computeBounds(warning?.area.coordinates.flat(2) ?? []);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

test('upgrade', async ({ page }) => {
  await openApp(page, { path: '/upgrade' });
  const buyButton = page.getByRole('button', { name: /^Buy Premium ·/ });
  await expect(buyButton).toBeVisible();
  await captureScreen(page, 'upgrade');
  await configureStore(page, { nextResult: 'failed' });
  await buyButton.click();
  await captureScreen(page, 'upgrade-failed');
  await configureStore(page, { nextResult: 'pending' });
  await buyButton.click();
  await captureScreen(page, 'upgrade-pending');
});

test('upgrade without a store', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await configureStore(page, { isAvailable: false });
  await page.getByRole('button', { name: /^Upgrade to Premium/ }).click();
  await captureScreen(page, 'upgrade-store-unavailable');
});

test('upgrade after a purchase', async ({ page }) => {
  await openPremiumApp(page, '/settings');
  await page.getByRole('button', { name: /^Rainsweep Premium/ }).click();
  await captureScreen(page, 'upgrade-owned');
});

test('locked entry points', async ({ page }) => {
  await seedStoredValue(page, HAS_ADS_CONSENT, true);
  await openApp(page);
  await expect(page.getByText('Test ad')).toBeVisible();
  await captureScreen(page, 'map-ad');
});

test('pro radar', async ({ page, request }) => {
  await openPremiumApp(page, '/pro-radar');
  await expect(page.getByText('Nearest first')).toBeVisible();
  await captureScreen(page, 'pro-radar-stations');
  await selectOption(page, /^Topeka/);
  await captureScreen(page, 'pro-radar-reflectivity');

  await selectOption(page, /^Velocity/);
  const stormCenter = await findTornadoWarningCenter(request);
  await moveCamera(page, { center: stormCenter, zoom: 9 });
  await pressMap(page, { ...stormCenter, lat: stormCenter.lat + 0.05 });
  await captureScreen(page, 'pro-radar-velocity');
  await page.getByRole('button', { name: 'Tornado Warning', exact: true }).click();
  await expect(page.getByRole('dialog').getByText(/take cover now/i)).toBeVisible();
});

test('tilts', async ({ page }) => {
  await openPremiumApp(page, '/pro-radar');
  await selectOption(page, /^Topeka/);
  await page.getByRole('button', { name: /^Tilt,/ }).click();
  await captureScreen(page, 'pro-radar-tilts');
});

test('scan that is loading', async ({ page }) => {
  await page.route('**/scan?*', () => {});
  await openPremiumApp(page, '/pro-radar');
  await page.getByRole('radio', { name: /^Topeka/ }).click();
  await expect(page.getByText(/^Premium is unlocked/)).toBeHidden();
  await captureScreen(page, 'pro-radar-loading');
});

test('station faults', async ({ page }) => {
  await openPremiumApp(page, '/pro-radar');
  await page.getByRole('radio', { name: /^Hastings/ }).click();
  await expect(page.getByText('This station is offline')).toBeVisible();
  await captureScreen(page, 'pro-radar-offline');
  await page.getByText('This station is offline').click();
  await selectOption(page, /^Wichita/);
  await page.getByRole('button', { name: 'Play radar' }).click();
  await page.getByRole('slider', { name: 'Scan time' }).click();
  await captureScreen(page, 'pro-radar-loop');
});

test('recorded storm', async ({ page }) => {
  test.skip(!process.env.REPLAY_DIRECTORY, 'REPLAY_DIRECTORY is not set');
  await openPremiumApp(page, '/pro-radar');
  await selectOption(page, /^Des Moines/);
  await moveCamera(page, { center: { lat: 41.58, lon: -93.52 }, zoom: 8.6 });
  await captureScreen(page, 'pro-radar-recorded');
  await selectOption(page, /^Correlation/);
  await captureScreen(page, 'pro-radar-recorded-correlation');
});
