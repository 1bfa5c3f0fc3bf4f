import { setIssuedWarnings } from './support/hazardFeeds';
import { listDrawnFeatures, moveCamera, pressMap } from './support/map';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('a tap on a warning inside a zone-only watch lists both, and opens the official text', async ({
  page,
  request,
}) => {
  const center = { lat: 35.2, lon: -90 };
  await setIssuedWarnings(request, [center, { ...center, product: 'flood_watch', radiusKm: 50, isZoneOnly: true }]);
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });
  await moveCamera(page, { center, zoom: 8 });
  await expect.poll(() => listDrawnFeatures(page, 'warnings')).toHaveLength(2);

  await pressMap(page, center);
  await page.getByRole('dialog', { name: '2 items here' }).getByRole('button', { name: 'Tornado Warning' }).click();

  const sheet = page.getByRole('dialog', { name: 'Tornado Warning' });
  await expect(sheet).toContainText('In effect until');
  await expect(sheet).toContainText('TAKE COVER NOW!');
  await expect(sheet).toContainText('Radar indicated rotation.');
  await setIssuedWarnings(request, []);
});

test('a tap on an earthquake opens its sheet', async ({ page }) => {
  const center = { lat: 38.52, lon: -95.33 };
  await openApp(page, { layerPrefs: { enabled: { radar: false, warnings: false, quakes: true } } });
  await moveCamera(page, { center, zoom: 10 });
  await expect.poll(() => listDrawnFeatures(page, 'quakes')).toHaveLength(1);

  await pressMap(page, center);

  const sheet = page.getByRole('dialog', { name: 'M 3.1 earthquake' });
  await expect(sheet).toContainText('7 mi SSW of Ottawa, Kansas');
  await expect(sheet).toContainText(/Depth\s*3 mi/);
  await expect(sheet).toContainText(/Distance from you\s*41 mi/);
});

test('a tap on a wildfire opens its sheet', async ({ page }) => {
  const center = { lat: 39.92, lon: -121.18 };
  await openApp(page, { layerPrefs: { enabled: { radar: false, fires: true } } });
  await moveCamera(page, { center, zoom: 7 });
  await expect.poll(() => listDrawnFeatures(page, 'fires')).toHaveLength(1);

  await pressMap(page, center);

  const sheet = page.getByRole('dialog', { name: 'Granite Ridge Fire' });
  await expect(sheet).toContainText('35% contained');
  await expect(sheet).toContainText('48,210 acres');
});
