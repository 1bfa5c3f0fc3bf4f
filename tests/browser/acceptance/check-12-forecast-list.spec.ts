import type { Locator } from '@playwright/test';

import { FAIR_WEATHER_COORDINATES } from '@/tests/browser/support/locations';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

test.use({ viewport: { width: 320, height: 568 } });

/** The texts in `row` that are cut off by their own box or reach outside the row. */
function listClippedTexts(row: Locator) {
  return row.evaluate((rowElement) => {
    const { left, right } = rowElement.getBoundingClientRect();
    return [...rowElement.querySelectorAll('[dir]')]
      .filter((text) => {
        const box = text.getBoundingClientRect();
        return text.scrollWidth > text.clientWidth + 1 || box.left < left - 1 || box.right > right + 1;
      })
      .map(({ textContent }) => textContent);
  });
}

for (const fontScale of [1, 2]) {
  test(`all 10 daily rows are fully visible on a small screen at ${fontScale * 100}% text`, async ({ page }) => {
    await openApp(page, { path: '/forecast', coordinates: FAIR_WEATHER_COORDINATES, fontScale });
    const rows = page.getByRole('list', { name: 'Daily forecast' }).getByRole('listitem');
    await expect(rows).toHaveCount(10);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    const tabBarTop = await page.getByRole('tablist').evaluate((tabBar) => tabBar.getBoundingClientRect().top);

    for (const row of await rows.all()) {
      await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));

      await expect(row).toBeInViewport({ ratio: 1 });
      expect(await row.evaluate((element) => element.getBoundingClientRect().bottom)).toBeLessThanOrEqual(tabBarTop);
      expect(await listClippedTexts(row)).toEqual([]);
    }
  });
}
