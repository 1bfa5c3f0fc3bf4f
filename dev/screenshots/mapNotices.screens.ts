import { API_URL } from '@/tests/browser/support/addresses';
import { moveCamera } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const ENABLED_LAYERS = { winds: true, fronts: true, quakes: true, storms: true, aviation: true, fires: true };

test('map with every layer unreachable', async ({ page }) => {
  await page.route(`${API_URL}/layers/**`, (route) => route.abort());
  await openApp(page, { layerPrefs: { enabled: ENABLED_LAYERS } });
  await expect(page.getByText('Winds unavailable')).toBeVisible();
  await captureScreen(page, 'map-notices');
  await page.getByRole('button', { name: 'Legend' }).click();
  await captureScreen(page, 'map-notices-legend');
});

test('map outside radar coverage', async ({ page }) => {
  await openApp(page);
  await moveCamera(page, { center: { lat: 23, lon: 12 }, zoom: 5 });
  await expect(page.getByText('No radar in this area')).toBeVisible();
  await captureScreen(page, 'map-no-coverage');
});
