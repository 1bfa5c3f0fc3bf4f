import { setAddedQuakes } from '@/tests/browser/support/hazardFeeds';
import { listDrawnFeatures, moveCamera } from '@/tests/browser/support/map';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

// The stand-in's own catalogue has no event in central Australia.
const CENTER = { lat: -25, lon: 133 };
const QUAKES = [
  { place: 'At the limits', mag: 5, ageMinutes: 23.5 * 60 },
  { place: 'Strong and recent', mag: 6.5, ageMinutes: 90 },
  { place: 'Too old', mag: 7, ageMinutes: 24.5 * 60 },
  { place: 'Too weak', mag: 4.9, ageMinutes: 90 },
].map((quake, index) => ({ ...quake, lat: CENTER.lat + index / 4, lon: CENTER.lon }));

test.afterEach(({ request }) => setAddedQuakes(request, []));

test('only earthquakes of magnitude 5 or more from the last 24 h are drawn', async ({ page, request }) => {
  const listDrawnPlaces = async () => (await listDrawnFeatures(page, 'quakes')).map(({ subtitle }) => subtitle).sort();
  await setAddedQuakes(request, QUAKES);
  await openApp(page, { layerPrefs: { enabled: { radar: false }, quakeAgeHours: 168 } });
  await moveCamera(page, { center: CENTER, zoom: 6 });
  await page.getByRole('button', { name: 'Layers' }).click();
  const controls = page.getByRole('group', { name: 'Earthquakes' });
  await controls.getByRole('switch').click();
  await expect.poll(listDrawnPlaces).toHaveLength(QUAKES.length);

  const slider = controls.getByRole('slider', { name: 'Magnitude' });
  const sliderWidth = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: (sliderWidth * 5) / 9, y: 22 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '5.0+');
  await controls.getByRole('radio', { name: '24 h' }).click();

  await expect.poll(listDrawnPlaces).toEqual(['At the limits', 'Strong and recent']);
});
