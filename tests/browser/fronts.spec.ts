import { listDrawnFeatures, moveCamera, pressMap } from './support/map';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

// A position of the stand-in's Pacific cold front, which does not move.
const COLD_FRONT_POSITION = { lat: 44, lon: -136.5 };

test('a tap on a front opens its sheet', async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false, fronts: true } } });
  await moveCamera(page, { center: COLD_FRONT_POSITION, zoom: 6 });
  await expect.poll(() => listDrawnFeatures(page, 'fronts')).toHaveLength(1);

  await pressMap(page, COLD_FRONT_POSITION);

  await expect(page.getByRole('heading', { name: 'Cold front' })).toBeVisible();
  await expect(page.getByText(/^Colder air is advancing/)).toBeVisible();
  await expect(page.getByText('Position as of')).toBeVisible();
});
