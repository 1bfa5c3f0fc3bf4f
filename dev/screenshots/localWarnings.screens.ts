import type { Page } from '@playwright/test';

import type { WeatherWarning } from '@/core/api/generated';
import { SAVED_PLACES } from '@/core/places/places';
import { HOUR_MS } from '@/core/time';
import { WARNING_AT_HOME } from '@/dev/fakes/records/alerts';
import { buildPlace } from '@/dev/fakes/records/places';
import { API_URL } from '@/tests/browser/support/addresses';
import { openApp, seedStoredValue } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const POINT_WARNINGS_URL = `${API_URL}/warnings?*`;
const SCHOOL = buildPlace(1, 'Jefferson Elementary School');

function buildTornadoWarning(): WeatherWarning {
  const startsAt = new Date().toISOString();
  const endsAt = new Date(Date.now() + HOUR_MS).toISOString();
  return { ...WARNING_AT_HOME, event: 'Tornado Warning', title: 'Tornado Warning', startsAt, endsAt };
}

async function stubPointWarnings(page: Page, warnings: WeatherWarning[], ageMs = 0): Promise<void> {
  await page.route(POINT_WARNINGS_URL, (route) =>
    route.fulfill({ json: { updatedAt: new Date(Date.now() - ageMs).toISOString(), warnings } }),
  );
}

test('local warnings that failed', async ({ page }) => {
  await page.route(POINT_WARNINGS_URL, (route) => route.abort());
  await openApp(page, { layerPrefs: { enabled: { warnings: false } } });
  await expect(page.getByText('Local warnings unavailable')).toBeVisible();
  await captureScreen(page, 'local-warnings-failed-map');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await captureScreen(page, 'local-warnings-failed-alerts');
});

test('local warnings that are old', async ({ page }) => {
  await stubPointWarnings(page, [], 2 * HOUR_MS);
  await openApp(page, { path: '/forecast' });
  await expect(page.getByText(/may be missing/)).toBeVisible();
  await captureScreen(page, 'local-warnings-old-forecast');
});

test('local warning after a launch offline', async ({ page }) => {
  await stubPointWarnings(page, [buildTornadoWarning()]);
  await openApp(page, { path: '/forecast' });
  await expect(page.getByText('Today')).toBeVisible();
  await expect(page.getByText('Tornado Warning')).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/may be missing/)).toBeVisible();
  await captureScreen(page, 'local-warning-offline-forecast');
});

test('local warning at the phone and a place', async ({ page }) => {
  await stubPointWarnings(page, [buildTornadoWarning()]);
  await seedStoredValue(page, SAVED_PLACES, { places: [SCHOOL], useSavedPlaceId: SCHOOL.id });
  await openApp(page);
  await page.getByRole('button', { name: /^Topeka/ }).click();
  await page.getByRole('radio', { name: SCHOOL.name }).click();
  await expect(page.getByText(/^Your location and/)).toBeVisible();
  await captureScreen(page, 'local-warning-shared-map');
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await captureScreen(page, 'local-warning-shared-alerts');
});

test('different warnings at the phone and a place', async ({ page }) => {
  const tornadoWarning = buildTornadoWarning();
  const event = 'Flood Warning';
  const floodWarning = { ...tornadoWarning, id: 'flood', event, title: event, isOpenEnded: true };
  await stubPointWarnings(page, [tornadoWarning]);
  await page.route(`${API_URL}/warnings?lat=${SCHOOL.lat}&*`, (route) =>
    route.fulfill({ json: { updatedAt: new Date().toISOString(), warnings: [floodWarning] } }),
  );
  await seedStoredValue(page, SAVED_PLACES, { places: [SCHOOL], useSavedPlaceId: null });
  await openApp(page);
  await page.getByRole('button', { name: /^Topeka/ }).click();
  await page.getByRole('radio', { name: SCHOOL.name }).click();
  await expect(page.getByText(/further notice/)).toBeVisible();
  await captureScreen(page, 'local-warnings-different-map');
  await page.getByRole('button', { name: /^Flood Warning/ }).click();
  await captureScreen(page, 'local-warning-open-ended');
});
