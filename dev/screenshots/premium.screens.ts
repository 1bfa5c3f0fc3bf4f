import type { Page } from '@playwright/test';

import { HAS_ADS_CONSENT } from '@/core/preferences';
import type { FakeBilling } from '@/dev/fakes/billing';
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

test('upgrade', async ({ page }) => {
  await openApp(page, { path: '/upgrade' });
  const buyButton = page.getByRole('button', { name: /^Buy Premium ·/ });
  await expect(buyButton).toBeVisible();
  await captureScreen(page, 'upgrade');
  await configureStore(page, { nextResult: 'pending' });
  await buyButton.click();
  await captureScreen(page, 'upgrade-pending');
});

test('locked entry points', async ({ page }) => {
  await seedStoredValue(page, HAS_ADS_CONSENT, true);
  await openApp(page);
  await expect(page.getByText('Test ad')).toBeVisible();
  await captureScreen(page, 'map-ad');
});

test('pro radar', async ({ page }) => {
  await openPremiumApp(page, '/pro-radar');
  await expect(page.getByText('Nearest first')).toBeVisible();
  await captureScreen(page, 'pro-radar-stations');
  await selectOption(page, /^Topeka/);
  await captureScreen(page, 'pro-radar-reflectivity');

  await selectOption(page, /^Velocity/);
  const couplet = { lat: 38.652, lon: -96.19 };
  await moveCamera(page, { center: { ...couplet, lat: 38.6 }, zoom: 9 });
  await pressMap(page, couplet);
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
