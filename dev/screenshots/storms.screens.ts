import type { Page } from '@playwright/test';

import { listDrawnFeatures, moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { openPremiumApp } from '@/tests/browser/support/premium';
import { fetchStorm } from '@/tests/browser/support/storms';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const layerPrefs = { enabled: { radar: false, warnings: false, storms: true }, isLegendVisible: true };

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test('storms for a free user', async ({ page }) => {
  const hurricane = await fetchStorm(page, 'NHC');
  await openApp(page, { layerPrefs });
  await moveCamera(page, { center: { lat: hurricane.lat - 8, lon: hurricane.lon + 5 }, zoom: 3 });
  await expect.poll(() => listDrawnFeatures(page, 'storms')).toHaveLength(1);
  await pressMap(page, hurricane);
  await captureScreen(page, 'storms-sheet');
  await page.getByRole('button', { name: 'Track and forecast' }).click();
  await captureScreen(page, 'storm-free');
  await scrollToHeading(page, 'Past track');
  await captureScreen(page, 'storm-track');
});

test('storms for a premium user', async ({ page }) => {
  const hurricane = await fetchStorm(page, 'NHC');
  await openPremiumApp(page, `/storms/${hurricane.id}`, { layerPrefs });
  await expect(page.getByText(/center stays inside the cone/)).toBeVisible();
  await captureScreen(page, 'storm-premium');
  await scrollToHeading(page, 'Official synopsis');
  await captureScreen(page, 'storm-synopsis');
  await page.getByRole('button', { name: 'Show on map' }).click();
  await captureScreen(page, 'storms-layer');
});

test('storm forecasts that failed', async ({ page }) => {
  await page.route('**/layers/storms/*', (route) => route.abort());
  await openPremiumApp(page, '/', { layerPrefs });
  await expect(page.getByText(/Marlow’s forecast/)).toBeVisible();
  await expect(page.getByText(/^Premium is unlocked/)).toBeHidden();
  await captureScreen(page, 'storms-forecast-failed');
});

test('storm without a cone', async ({ page }) => {
  const typhoon = await fetchStorm(page, 'JTWC');
  await openPremiumApp(page, `/storms/${typhoon.id}`, { layerPrefs });
  await expect(page.getByText(/no forecast cone for this region/)).toBeVisible();
  await captureScreen(page, 'storm-without-cone');
});

test('storms during an agency outage', async ({ page }) => {
  await page.route('**/layers/storms', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), unavailableAgencies: ['JTWC'] } });
  });
  await openApp(page, { layerPrefs });
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: /^Hayate/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'storms-controls');
});

test('storm that has ended', async ({ page }) => {
  await openApp(page, { path: '/storms/al011999', layerPrefs });
  await expect(page.getByText('This storm is no longer active')).toBeVisible();
  await captureScreen(page, 'storm-ended');
});
