import { LAST_CHOSEN_PLACE } from '@/core/location/chosenPlace';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { FIXED_ALERT_PAGE, RAIN_ALERT, WARNING_AT_HOME, WORKING_ALERT_STATUS } from '@/dev/fakes/records/alerts';
import { DENVER } from '@/dev/fakes/records/places';
import { API_URL } from '@/tests/browser/support/addresses';
import { issueTornadoWarning } from '@/tests/browser/support/issueTornadoWarning';
import { openApp, seedStoredValue } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

test('alert list', async ({ page }) => {
  const warnings = { updatedAt: WARNING_AT_HOME.issuedAt, warnings: [WARNING_AT_HOME] };
  await page.clock.setSystemTime('2026-07-28T11:02:00Z');
  // The app would otherwise correct that time to the server's.
  await page.route(`${API_URL}/**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), date: '' } });
  });
  await page.route(`${API_URL}/alerts?*`, (route) => route.fulfill({ json: FIXED_ALERT_PAGE }));
  await page.route(`${API_URL}/alerts/status`, (route) => route.fulfill({ json: WORKING_ALERT_STATUS }));
  await page.route(`${API_URL}/warnings?*`, (route) => route.fulfill({ json: warnings }));
  await openApp(page, { path: '/alerts' });
  await expect(page.getByText('Read more')).toBeVisible();
  await captureScreen(page, 'alerts');
  await page.getByRole('button', { name: /^Heavy rain/ }).click();
  await captureScreen(page, 'alert-rain');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('alerts without permissions', async ({ page }) => {
  await openApp(page, {
    path: '/alerts',
    locationPermission: 'denied',
    notificationPermission: 'denied',
    backgroundLocationPermission: 'denied',
  });
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
  await page.getByRole('button', { name: 'Alert settings' }).click();
  await captureScreen(page, 'alert-settings-denied');
});

test('alert setup without background location', async ({ page }) => {
  await openApp(page, { backgroundLocationPermission: 'requestable' });
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  await captureScreen(page, 'alert-setup-notice');
  await page.getByRole('button', { name: /Alerts aren’t ready/ }).click();
  await captureScreen(page, 'alert-setup-background');
});

test('alert setup without location', async ({ page }) => {
  await seedStoredValue(page, LAST_CHOSEN_PLACE, DENVER);
  await openApp(page, { locationPermission: 'denied', layerPrefs: { enabled: { radar: false } } });
  await page.getByRole('button', { name: /Alerts aren’t ready/ }).click();
  await captureScreen(page, 'alert-setup-place');
});

test('alerts that are loading', async ({ page }) => {
  await page.route(`${API_URL}/**`, () => undefined);
  await openApp(page, { path: '/alerts' });
  await captureScreen(page, 'alerts-loading');
});

test('alert that has been pruned', async ({ page }) => {
  await openApp(page, { path: `/alert/${RAIN_ALERT.id}` });
  await expect(page.getByText('See all alerts')).toBeVisible();
  await captureScreen(page, 'alert-pruned');
});

test('alerts offline', async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, { path: '/alerts' });
  await expect(page.getByText('Couldn’t load your alerts')).toBeVisible();
  await captureScreen(page, 'alerts-error');
  await page.getByRole('button', { name: 'Alert settings' }).click();
  await page.getByRole('switch', { name: 'A storm forms' }).click();
  await page.getByText('How far ahead').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'alert-settings');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await page.getByText('Magnitude').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'alert-settings-quiet-hours');
  await page.getByRole('button', { name: 'Oceans' }).click();
  await captureScreen(page, 'alert-settings-oceans');
});

test('tornado warning on the map', async ({ page, request }) => {
  await openApp(page);
  await expect(page.getByText(/^Latest ·/)).toBeVisible();
  const withdrawWarning = await issueTornadoWarning(request, HOME_COORDINATES);
  await expect(page.getByText('Tornado Warning')).toBeVisible();
  await captureScreen(page, 'warning-banner');
  await withdrawWarning();
});

test('tornado warning on the other tabs', async ({ page, request }) => {
  await openApp(page, { path: '/forecast' });
  await expect(page.getByText('Today')).toBeVisible();
  const withdrawWarning = await issueTornadoWarning(request, HOME_COORDINATES);
  await expect(page.getByText('Tornado Warning')).toBeVisible();
  await captureScreen(page, 'forecast-warning');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await page.getByRole('button', { name: 'Read more' }).first().click();
  await captureScreen(page, 'warning-text');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Tornado Warning, / }).click();
  await captureScreen(page, 'alert-tornado');
  await withdrawWarning();
});
