import { setIssuedWarnings } from '@/tests/browser/support/hazardFeeds';
import { listDrawnFeatures, moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const FLOOD_WATCH_POINT = { lat: 39.8, lon: -96 };

test('warnings', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  await captureScreen(page, 'warnings');
});

test('warning sheet', async ({ page, request }) => {
  const center = { lat: 35.2, lon: -90 };
  await setIssuedWarnings(request, [{ ...center, isEmergency: true, areaDescription: 'Shelby, TN' }]);
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });
  await moveCamera(page, { center, zoom: 8 });
  await expect.poll(() => listDrawnFeatures(page, 'warnings')).toHaveLength(1);
  await pressMap(page, center);
  await expect(page.getByText('What to do')).toBeVisible();
  await captureScreen(page, 'warning-sheet');
  await setIssuedWarnings(request, []);
});

test('earthquake filters', async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false, quakes: true, fires: true } } });
  await page.getByRole('button', { name: 'Layers' }).click();
  await captureScreen(page, 'quake-filters');
});

test('warning without its text', async ({ page }) => {
  await page.route('**/warnings/urn*', (route) => route.abort());
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });
  await expect.poll(() => listDrawnFeatures(page, 'warnings')).not.toHaveLength(0);
  await pressMap(page, FLOOD_WATCH_POINT);
  await captureScreen(page, 'warning-sheet-error');
});

test('earthquakes', async ({ page }) => {
  const epicenter = { lat: 38.21, lon: 142.42 };
  await openApp(page, {
    layerPrefs: { enabled: { radar: false, warnings: false, quakes: true }, quakeAgeHours: 720, isLegendVisible: true },
  });
  await moveCamera(page, { center: epicenter, zoom: 3 });
  await captureScreen(page, 'quakes');
  await moveCamera(page, { center: epicenter, zoom: 7 });
  await pressMap(page, epicenter);
  await captureScreen(page, 'quake-sheet');
});

test('wildfires', async ({ page }) => {
  const origin = { lat: 39.92, lon: -121.18 };
  await openApp(page, { layerPrefs: { enabled: { radar: false, fires: true }, isLegendVisible: true } });
  await moveCamera(page, { center: { lat: 38, lon: -114 }, zoom: 3.3 });
  await captureScreen(page, 'fires');
  await moveCamera(page, { center: { ...origin, lat: 38.8 }, zoom: 6.5 });
  await pressMap(page, origin);
  await captureScreen(page, 'fire-sheet');
});
