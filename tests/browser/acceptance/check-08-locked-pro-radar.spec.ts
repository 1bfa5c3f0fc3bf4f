import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

test('a free user who taps Pro Radar sees Upgrade', async ({ page }) => {
  await openApp(page, { layerPrefs: { enabled: { radar: false } } });

  await page.getByRole('button', { name: 'Pro Radar, requires Premium' }).click();

  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});
