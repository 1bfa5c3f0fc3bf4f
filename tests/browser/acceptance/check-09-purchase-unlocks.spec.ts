import { pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

// Close enough to the station to have an echo in any weather.
const NEAR_TOPEKA_STATION = { lat: 39.03, lon: -96.23 };

test('a purchase continues to the station list, and velocity is selectable', async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });
  await page.getByRole('button', { name: 'Pro Radar, requires Premium' }).click();
  await page.getByRole('button', { name: /^Buy Premium/ }).click();

  const nearestStation = page.getByRole('radio').first();
  await expect(nearestStation).toHaveAccessibleName(/^Topeka, KS, KTWX/);
  await nearestStation.click();

  const tileResponse = page.waitForResponse(/-velocity\/tiles\//);
  await page.getByRole('radio', { name: 'Velocity' }).click();
  expect((await tileResponse).status()).toBe(200);

  await pressMap(page, NEAR_TOPEKA_STATION);
  await expect(page.getByText(/^\d+ mph/)).toBeVisible();
});
