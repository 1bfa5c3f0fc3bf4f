import { moveCamera } from './support/map';
import { openApp } from './support/openApp';
import { getTimeline, recordTileRequests } from './support/radar';
import { expect, test } from './support/test';

test('dragging the timeline selects a step', async ({ page }) => {
  await openApp(page);
  await expect(getTimeline(page)).toHaveAttribute('aria-valuemax', '13');
  const { x, y, width } = (await getTimeline(page).boundingBox())!;

  await page.mouse.move(x + width - 4, y + 14);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + 14, { steps: 4 });
  await page.mouse.up();

  await expect(getTimeline(page)).toHaveAttribute('aria-valuenow', '7');
});

test('panning across the antimeridian loads tiles on both sides', async ({ page }) => {
  const tileUrls = recordTileRequests(page);
  await openApp(page, { layerPrefs: { loopMinutes: 30 } });

  await moveCamera(page, { center: { lat: -17, lon: 180.2 }, zoom: 7 });

  await expect
    .poll(() => tileUrls)
    .toEqual(expect.arrayContaining([expect.stringContaining('/7/127/'), expect.stringContaining('/7/0/')]));
});

test('"Next hour" continues the timeline with forecast frames', async ({ page }) => {
  await openApp(page, { layerPrefs: { loopMinutes: 30 } });

  await page.getByRole('switch', { name: 'Next hour' }).click();
  await getTimeline(page).getByText('+1 h').click();

  await expect(page.getByText(/^Forecast · in \d+ min$/)).toBeVisible();
});
