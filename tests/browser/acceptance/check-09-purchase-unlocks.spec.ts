import type { Page } from '@playwright/test';

import { pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

// Close enough to the station to have an echo in any weather.
const NEAR_TOPEKA_STATION = { lat: 39.03, lon: -96.23 };

/** Returns the response for the first tile. */
async function selectVelocity(page: Page) {
  await page.getByRole('radio', { name: /^Topeka/ }).click();
  const tileResponse = page.waitForResponse(/-velocity\/tiles\//);
  await page.getByRole('radio', { name: 'Velocity' }).click();
  return tileResponse;
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });
  await page.getByRole('button', { name: 'Pro Radar, requires Premium' }).click();
  await page.getByRole('button', { name: /^Buy Premium/ }).click();
});

test('a purchase continues to the station list, nearest first', async ({ page }) => {
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(/^Topeka, KS, KTWX/);
});

test('velocity is selectable', async ({ page }) => {
  expect((await selectVelocity(page)).status()).toBe(200);
});

test('a tap on the sweep reads its velocity', async ({ page }) => {
  await selectVelocity(page);

  await pressMap(page, NEAR_TOPEKA_STATION);

  await expect(page.getByText(/^\d+ mph/)).toBeVisible();
});
