import { SAVED_PLACES } from '@/core/places/places';
import { buildPlace } from '@/dev/fakes/records/places';
import { pressMap } from '@/tests/browser/support/map';
import { openApp, seedStoredValue } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const HOME = buildPlace(0, 'Home');
const PLACES = { places: [HOME, buildPlace(1, 'Grandma’s cabin at Lake of the Ozarks')], useSavedPlaceId: HOME.id };

test('settings', async ({ page }) => {
  await openApp(page, { path: '/settings' });
  await expect(page.getByText('Temperature')).toBeVisible();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Delete my data' }).click();
  await captureScreen(page, 'settings-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: /^About/ }).click();
  await captureScreen(page, 'about');
  await page.getByRole('button', { name: /^Licenses/ }).click();
  await captureScreen(page, 'licenses');
});

test('places without any', async ({ page }) => {
  await openApp(page, { path: '/places' });
  await expect(page.getByText('No saved places')).toBeVisible();
  await captureScreen(page, 'places-empty');
  await page.getByRole('textbox').fill('portland');
  await expect(page.getByText(/^Maine/).first()).toBeVisible();
  await captureScreen(page, 'places-search');
});

test('saved places', async ({ page }) => {
  await seedStoredValue(page, SAVED_PLACES, PLACES);
  await openApp(page, { path: '/places' });
  await expect(page.getByText('Alert location')).toBeVisible();
  await captureScreen(page, 'places');
  await page.getByRole('button', { name: 'Rename Home' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await captureScreen(page, 'places-rename');
});

test('saved places with location off', async ({ page }) => {
  await seedStoredValue(page, SAVED_PLACES, PLACES);
  await openApp(page, { path: '/places', locationPermission: 'denied' });
  await page.getByRole('button', { name: 'Delete Home' }).click();
  await captureScreen(page, 'places-delete');
  await page.getByRole('button', { name: 'Delete place' }).click();
  await captureScreen(page, 'places-location-off');
});

test('dropped pin and location switcher', async ({ page }) => {
  await seedStoredValue(page, SAVED_PLACES, PLACES);
  await openApp(page, { locationPermission: 'denied' });
  await pressMap(page, { lat: 39, lon: -95.7 }, { isLongPress: true });
  await captureScreen(page, 'dropped-pin');
  await page.getByRole('button', { name: 'Show weather here' }).click();
  await page.getByRole('button', { name: /Location is off/ }).click();
  await captureScreen(page, 'location-switcher');
});
