import { HOME_COORDINATES } from '@/dev/fakes/location';
import { getCameraPosition } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expectRadarAnimation } from '@/tests/browser/support/radar';
import { expect, test } from '@/tests/browser/support/test';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

// `npm run benchmark:app` measures the time to the first movement.
test('a first run with location granted opens on moving radar at the device', async ({ page }) => {
  await openApp(page, { isFirstRun: true, locationPermission: 'requestable' });

  await page.getByRole('button', { name: 'Allow location' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();

  await expectRadarAnimation(page);
  await page.getByRole('button', { name: 'Pause radar' }).click();
  expect((await getCameraPosition(page)).center).toEqual({
    lat: expect.closeTo(HOME_COORDINATES.lat),
    lon: expect.closeTo(HOME_COORDINATES.lon),
  });
});
