import { API_URL } from '@/tests/browser/support/addresses';
import { openApp } from '@/tests/browser/support/openApp';
import { expectRadarAnimation, getTimeline } from '@/tests/browser/support/radar';
import { expect, test } from '@/tests/browser/support/test';

const DATA_STAMP = /^Data from .*\d:\d\d/;

test.beforeEach(async ({ page }) => {
  await openApp(page, { layerPrefs: { loopMinutes: 30 } });
  await expect(getTimeline(page)).toHaveAttribute('aria-valuemax', '7');
});

test('cached frames play with a "Data from" stamp in airplane mode', async ({ page, context }) => {
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Play radar' }).click();

  await expect(page.getByText(DATA_STAMP)).toBeVisible();
  await expectRadarAnimation(page);
});

test('cached frames also play after a restart without a network', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();

  await page.getByRole('button', { name: 'Play radar' }).click();

  await expect(page.getByText(DATA_STAMP)).toBeVisible();
  await expectRadarAnimation(page);
});
