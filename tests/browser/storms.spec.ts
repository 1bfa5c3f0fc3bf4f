import type { Page } from '@playwright/test';

import { listDrawnFeatures, moveCamera, pressMap, waitForMap } from './support/map';
import { openApp } from './support/openApp';
import { fetchStorm } from './support/storms';
import { expect, test } from './support/test';

async function pressTyphoon(page: Page) {
  const typhoon = await fetchStorm(page, 'JTWC');
  await openApp(page, { layerPrefs: { enabled: { radar: false, storms: true } } });
  await moveCamera(page, { center: typhoon, zoom: 4 });
  await expect.poll(() => listDrawnFeatures(page, 'storms')).toHaveLength(1);
  await pressMap(page, typhoon);
}

test('a tap on a storm opens its sheet', async ({ page }) => {
  await pressTyphoon(page);

  await expect(page.getByRole('heading', { name: 'Hayate' })).toBeVisible();
  await expect(page.getByText('Category 2 typhoon')).toBeVisible();
  await expect(page.getByText('105 mph')).toBeVisible();
});

test("a storm's sheet leads to its detail", async ({ page }) => {
  await pressTyphoon(page);

  await page.getByRole('button', { name: 'Track and forecast' }).click();

  await expect(page.getByRole('heading', { name: 'Past track' })).toBeVisible();
});

test('a purchase unlocks the cone and synopsis of the open storm', async ({ page }) => {
  const hurricane = await fetchStorm(page, 'NHC');
  await openApp(page, { path: `/storms/${hurricane.id}`, layerPrefs: { enabled: { radar: false } } });

  await page.getByRole('button', { name: /^Forecast cone/ }).click();
  await page.getByRole('button', { name: /^Buy Premium/ }).click();

  await expect(page.getByText(/^Marlow is north of the Turks and Caicos/)).toBeVisible();
  await expect(async () => {
    const handle = await waitForMap(page);
    const kinds = await handle.evaluate((map) => map.queryRenderedFeatures().map(({ properties }) => properties.kind));
    expect(kinds).toContain('cone');
  }).toPass();
});
