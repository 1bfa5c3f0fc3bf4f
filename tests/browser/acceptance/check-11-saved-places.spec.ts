import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

test('adding, renaming and deleting a place leaves the list empty', async ({ page }) => {
  await openApp(page, { path: '/places' });

  await page.getByRole('textbox', { name: 'Add a place' }).fill('portland me');
  await page.getByRole('button', { name: /^Portland Maine/ }).click();

  await page.getByRole('button', { name: 'Rename Portland' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill("Mum's 🏠");
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: "Delete Mum's 🏠" }).click();
  await page.getByRole('button', { name: 'Delete place' }).click();

  await expect(page.getByText('No saved places')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
