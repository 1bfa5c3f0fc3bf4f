import { API_URL } from '@/tests/browser/support/addresses';
import { waitForMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { getTimeline } from '@/tests/browser/support/radar';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

test('onboarding', async ({ page }) => {
  await openApp(page, { isFirstRun: true });
  await expect(page.getByText('See the rain coming')).toBeVisible();
  await captureScreen(page, 'onboarding-location');
  await page.getByRole('button', { name: 'Allow location' }).click();
  await captureScreen(page, 'onboarding-notifications');
});

test('map', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  await captureScreen(page, 'map');
  await page.getByRole('button', { name: 'Layers' }).click();
  await captureScreen(page, 'layers-sheet');
});

test('map without location', async ({ page }) => {
  await openApp(page, { locationPermission: 'denied', layerPrefs: { isLegendVisible: true } });
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  await waitForMap(page);
  await captureScreen(page, 'map-location-denied');
});

test('map without a fix', async ({ page }) => {
  await openApp(page, { coordinates: null });
  await expect(page.getByText('Location not found')).toBeVisible();
  await captureScreen(page, 'map-location-not-found');
});

test('map with the next hour', async ({ page }) => {
  await openApp(page, { layerPrefs: { isNextHourVisible: true, loopMinutes: 120 } });
  await getTimeline(page).getByText('+1 h').click();
  await captureScreen(page, 'map-next-hour');
});

test('map offline', async ({ page }) => {
  await openApp(page);
  await expect(getTimeline(page)).toHaveAttribute('aria-valuemax', '13');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/^Data from/)).toBeVisible();
  await captureScreen(page, 'map-offline');
});
