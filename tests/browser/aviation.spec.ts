import type { Page } from '@playwright/test';

import type { Coordinates } from '@/core/geo/coordinates';

import { getCameraPosition, listDrawnFeatures, moveCamera, pressMap } from './support/map';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

const LAYER_PREFS = { enabled: { aviation: true, radar: false, warnings: false } };

async function pressFeature(page: Page, title: string, coordinates: Coordinates) {
  await expect.poll(() => listDrawnFeatures(page, 'aviation')).toContainEqual(expect.objectContaining({ title }));
  await pressMap(page, coordinates);
  return page.getByRole('dialog', { name: title });
}

async function searchFlight(page: Page, ident: string) {
  await openApp(page, { layerPrefs: LAYER_PREFS });
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('button', { name: 'Flight search' }).click();
  await page.getByRole('textbox').fill(ident);
  await page.getByRole('textbox').press('Enter');
}

test('a SIGMET beyond the antimeridian opens its sheet', async ({ page }) => {
  const center = { lat: 43, lon: -175 };
  await openApp(page, { layerPrefs: LAYER_PREFS });
  await moveCamera(page, { center, zoom: 4 });

  const sheet = await pressFeature(page, 'Severe turbulence', center);

  await expect(sheet).toContainText(/FL300 to FL380.*UTC.*KZAK SIGMET 2 VALID/);
});

test('an airport opens its METAR', async ({ page }) => {
  const center = { lat: 33.637, lon: -84.428 };
  await openApp(page, { layerPrefs: LAYER_PREFS });
  await moveCamera(page, { center, zoom: 7 });

  const sheet = await pressFeature(page, 'KATL', center);

  await expect(sheet).toContainText(/VFR.*10\+ mi.*METAR KATL/);
});

test('a flight is found from the Layers sheet', async ({ page }) => {
  await searchFlight(page, 'ual 90');

  await expect(page.getByText('Filed KDEN to KIAD')).toBeVisible();
});

test('a tracked flight can be tapped on the map', async ({ page }) => {
  await searchFlight(page, 'UAL90');

  await page.getByRole('button', { name: 'Track on the radar map' }).click();
  await expect.poll(async () => (await getCameraPosition(page)).zoom).toBe(6);
  const sheet = await pressFeature(page, 'UAL90', (await getCameraPosition(page)).center);

  // The aircraft can be over an advisory or an airport, which puts a list first.
  await expect(sheet.or(page.getByRole('button', { name: /^UAL90/ }))).toContainText('United Airlines');
});
