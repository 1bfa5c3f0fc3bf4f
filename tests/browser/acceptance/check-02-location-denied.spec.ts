import { getCameraPosition } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

test('a first run with location denied opens on the world with a "Choose location" banner', async ({ page }) => {
  await openApp(page, { isFirstRun: true, locationPermission: 'denied' });

  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expect(page.getByRole('button', { name: /^Choose location/ })).toBeVisible();
  expect((await getCameraPosition(page)).zoom).toBe(1);
});

test('the chosen place is shown again after a restart', async ({ page }) => {
  await openApp(page, { locationPermission: 'denied' });
  await page.getByRole('button', { name: /^Choose location/ }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill('sao paulo');
  await page
    .getByRole('button', { name: /^São Paulo/ })
    .first()
    .click();

  await page.reload();

  expect(await getCameraPosition(page)).toEqual({
    center: { lat: expect.closeTo(-23.55, 1), lon: expect.closeTo(-46.64, 1) },
    zoom: 7,
  });
});
