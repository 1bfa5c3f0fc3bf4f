import { API_URL } from './support/addresses';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

test('"Delete my data" removes the device from the server and returns to first run', async ({ page, request }) => {
  await openApp(page, { path: '/settings' });
  await page.getByRole('button', { name: 'Delete my data' }).click();
  const { token } = await page.evaluate(() => window.previewServices.session.getCredentials());

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('See the rain coming')).toBeVisible();
  const response = await request.get(`${API_URL}/devices/me`, { headers: { Authorization: `Bearer ${token}` } });
  expect(response.status()).toBe(401);
});
