import { openApp } from '@/tests/browser/support/openApp';
import { getTimeline, recordTileRequests } from '@/tests/browser/support/radar';
import { expect, test } from '@/tests/browser/support/test';

test('a 120-minute loop has 25 steps and starts two hours ago', async ({ page }) => {
  await openApp(page);

  await page.getByRole('button', { name: /^Loop length/ }).click();
  await page.getByRole('radio', { name: '2 h' }).click();

  await expect(getTimeline(page)).toHaveAttribute('aria-valuemax', '25');
  await getTimeline(page).click({ position: { x: 1, y: 14 } });
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', /, 2 h( \d+ min)? ago$/);
});

test('a 120-minute loop costs at most 78 tile requests', async ({ page }) => {
  const tileUrls = recordTileRequests(page);

  await openApp(page, { layerPrefs: { loopMinutes: 120 } });

  await expect(getTimeline(page)).toHaveAttribute('aria-valuemax', '25');
  expect(tileUrls.length).toBeLessThanOrEqual(78);
});
