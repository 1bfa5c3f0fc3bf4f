import { listDrawnFeatures, moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const HIGH_POSITION = { lat: 44.5, lon: -110.5 };

test('fronts layer', async ({ page }) => {
  await openApp(page, {
    layerPrefs: { enabled: { radar: false, warnings: false, fronts: true }, isLegendVisible: true },
  });
  await moveCamera(page, { center: { lat: 37, lon: -98 }, zoom: 3 });
  await expect.poll(() => listDrawnFeatures(page, 'fronts')).not.toHaveLength(0);
  await captureScreen(page, 'fronts-layer');
  // After a resize, maplibre-gl finds symbols at their previous screen positions until the camera moves.
  await moveCamera(page, { center: { lat: 38, lon: -100 }, zoom: 3 });
  await pressMap(page, HIGH_POSITION);
  await expect(page.getByRole('heading', { name: 'High pressure' })).toBeVisible();
  await captureScreen(page, 'fronts-sheet');
});
