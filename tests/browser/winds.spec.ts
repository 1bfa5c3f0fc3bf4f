import { moveCamera, pressMap, waitForMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

test.beforeEach(async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false, warnings: false, winds: true }, windLevel: 'jet' } });
  await moveCamera(page, { center: { lat: 40, lon: 180 }, zoom: 4 });
});

test('streamlines are drawn on both sides of 180°', async ({ page }) => {
  const handle = await waitForMap(page);
  const countLines = (left: number) =>
    handle.evaluate(
      (map, x) =>
        map.queryRenderedFeatures(
          [
            [x, 300],
            [x + 100, 500],
          ],
          { filter: ['has', 'speedKmh'] },
        ).length,
      left,
    );

  await expect.poll(() => countLines(0)).toBeGreaterThan(30);
  await expect.poll(() => countLines(290)).toBeGreaterThan(30);
});

test('a tap on the map shows the wind there', async ({ page }) => {
  await pressMap(page, { lat: 40, lon: 182 });

  await expect(page.getByRole('dialog', { name: 'Winds' })).toContainText(/\d+ mphFrom [NS]?W \(\d+°\)LevelJet stream/);
});
