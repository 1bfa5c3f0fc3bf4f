import { moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

test('surface winds', async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false, warnings: false, winds: true } } });
  await moveCamera(page, { center: { lat: 36, lon: -85 }, zoom: 2.6 });
  await captureScreen(page, 'winds-surface');
});

test('jet stream', async ({ page }) => {
  await openApp(page, {
    layerPrefs: { enabled: { radar: false, warnings: false, winds: true }, windLevel: 'jet', isLegendVisible: true },
  });
  await moveCamera(page, { center: { lat: 35, lon: 180 }, zoom: 1.5 });
  await captureScreen(page, 'winds-jet');
  await pressMap(page, { lat: 42, lon: 175 });
  await captureScreen(page, 'winds-sheet');
});
