import type { Page } from '@playwright/test';

import { DEFAULT_ALERT_PREFS } from '@/core/alerts/alertPrefs';
import { HOUR_MS } from '@/core/time';
import type { FakeNotifications } from '@/dev/fakes/alerts';

import { API_URL } from './support/addresses';
import { issueTornadoWarning } from './support/issueTornadoWarning';
import { FAIR_WEATHER_COORDINATES } from './support/locations';
import { openApp } from './support/openApp';
import { expect, test } from './support/test';

function listNotificationTitles(page: Page) {
  return page.evaluate(() =>
    (window.previewServices.notifications as FakeNotifications).shownAlerts.map(({ title }) => title),
  );
}

test('a warning travels from the feed over the WebSocket to the Alerts tab', async ({ page, request }) => {
  const sentFrames: string[] = [];
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sentFrames.push(String(payload))));
  await openApp(page, { path: '/alerts', coordinates: FAIR_WEATHER_COORDINATES });
  await expect(page.getByText(/Watching your location|no recent radar/)).toBeVisible();
  await expect(page.getByText('No alerts yet')).toBeVisible();

  const withdrawWarning = await issueTornadoWarning(request, FAIR_WEATHER_COORDINATES);

  await expect(page.getByRole('button', { name: /^Tornado Warning, .* unread/ })).toBeVisible();
  await expect.poll(() => sentFrames).toContainEqual(expect.stringContaining('alertIds'));
  expect(await listNotificationTitles(page)).toEqual(['Tornado Warning']);
  await withdrawWarning();
});

test('a phone whose clock is three hours fast shows a warning as in effect', async ({ page, request }) => {
  const withdrawWarning = await issueTornadoWarning(request, FAIR_WEATHER_COORDINATES);
  await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);

  await openApp(page, { path: '/alerts', coordinates: FAIR_WEATHER_COORDINATES });

  await expect(page.getByText(/^In effect until/)).toBeVisible();
  await withdrawWarning();
});

test('a test alert arrives as a notification', async ({ page }) => {
  await openApp(page, { path: '/alert-settings', locationPermission: 'denied' });

  await page.getByRole('button', { name: 'Send a test alert' }).click();

  await expect.poll(() => listNotificationTitles(page)).toEqual(['Test alert']);
});

test('the app and the server have the same default preferences', async ({ request }) => {
  const { token } = await (await request.post(`${API_URL}/devices`, { data: { platform: 'ios' } })).json();

  const response = await request.get(`${API_URL}/alerts/prefs`, { headers: { Authorization: `Bearer ${token}` } });

  expect(await response.json()).toEqual(DEFAULT_ALERT_PREFS);
});
