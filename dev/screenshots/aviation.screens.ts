import type { Page } from '@playwright/test';

import { getCameraPosition, moveCamera, pressMap } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const LAYER_PREFS = { enabled: { aviation: true, radar: false, warnings: false } };

const SHEET_POSITIONS = { sigmet: { lat: 38.7, lon: -96.6 }, airport: { lat: 39.011, lon: -95.217 } };
const IDENT_BY_STATE = { found: 'UA90', 'no-route': 'N172RS', ground: 'DL1422', 'not-found': 'AA1', invalid: '90' };

async function searchFlight(page: Page, ident: string): Promise<void> {
  await page.getByRole('textbox').fill(ident);
  await page.getByRole('button', { name: 'Find flight' }).click();
  await expect(page.getByLabel(/^Looking for/)).toBeHidden();
}

test('aviation map', async ({ page }) => {
  await openApp(page, { path: '/flights', layerPrefs: { isLegendVisible: true } });
  await searchFlight(page, 'UA90');
  await page.getByRole('button', { name: 'Track on the radar map' }).click();
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  await captureScreen(page, 'aviation-map');
});

for (const [name, center] of Object.entries(SHEET_POSITIONS)) {
  test(`aviation ${name} sheet`, async ({ page }) => {
    await openApp(page, { layerPrefs: LAYER_PREFS });
    await moveCamera(page, { center, zoom: 8 });
    await page.waitForLoadState('networkidle');
    await pressMap(page, center);
    await captureScreen(page, `aviation-${name}-sheet`);
  });
}

for (const [state, ident] of Object.entries(IDENT_BY_STATE)) {
  test(`flight ${state}`, async ({ page }) => {
    await openApp(page, { path: '/flights', layerPrefs: LAYER_PREFS });
    await searchFlight(page, ident);
    await captureScreen(page, `flight-${state}`);
  });
}

test('flight search before a search', async ({ page }) => {
  await openApp(page, { layerPrefs: LAYER_PREFS });
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: 'Flight search' }).click();
  await captureScreen(page, 'flight-empty');
  await searchFlight(page, 'UA90');
  await expect(page.getByText('United Airlines')).toBeVisible();
  await page.getByRole('textbox').clear();
  await captureScreen(page, 'flight-recent');
});

test('flight across the antimeridian', async ({ page }) => {
  await openApp(page, { path: '/flights', layerPrefs: LAYER_PREFS });
  await searchFlight(page, 'NH7');
  await page.getByText('Not for navigation or flight planning.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'flight-antimeridian');
  await page.getByRole('button', { name: 'Track on the radar map' }).click();
  await expect.poll(async () => (await getCameraPosition(page)).zoom).toBe(6);
  await pressMap(page, (await getCameraPosition(page)).center);
  await captureScreen(page, 'flight-sheet');
});
