import type { Page } from '@playwright/test';

import { MINUTE_MS } from '@/core/time';
import { buildForecast } from '@/dev/fakes/records/forecast';
import { buildMinuteForecast, type FakeWeather } from '@/dev/fakes/records/minuteForecast';
import { FAIR_WEATHER_COORDINATES } from '@/tests/browser/support/locations';
import { openApp } from '@/tests/browser/support/openApp';
import { expect, test } from '@/tests/browser/support/test';

import { captureScreen } from './captureScreen';

const FORECAST_URL = /\/forecast\?/;
const MINUTE_FORECAST_URL = /\/minute-forecast\?/;
const ANY_FORECAST_URL = /forecast\?/;
const path = '/forecast';

async function stubNextHour(page: Page, weather: FakeWeather): Promise<void> {
  await page.route(MINUTE_FORECAST_URL, (route) => route.fulfill({ json: buildMinuteForecast(weather, Date.now()) }));
}

test('forecast with rain approaching', async ({ page }) => {
  await stubNextHour(page, 'starting');
  await openApp(page, { path });
  await expect(page.getByText('Today')).toBeVisible();
  await expect(page.getByText(/rain in \d+ min/)).toBeVisible();
  await captureScreen(page, 'forecast');
});

test('forecast days', async ({ page }) => {
  await page.route(FORECAST_URL, (route) => route.fulfill({ json: buildForecast(Date.now()) }));
  await openApp(page, { path });
  await page
    .getByRole('listitem')
    .last()
    .evaluate((row) => {
      // Each variant has another size, which changes the scroll position of the last row.
      setInterval(() => row.scrollIntoView(), 100);
    });
  await captureScreen(page, 'forecast-days');
});

const WEATHER_LOCATIONS = [
  ['dry', FAIR_WEATHER_COORDINATES],
  ['possible', FAIR_WEATHER_COORDINATES],
  ['raining', { lat: 45, lon: -86.5 }],
  ['snowing', { lat: 46.3, lon: -110.5 }],
] as const;

for (const [weather, coordinates] of WEATHER_LOCATIONS) {
  test(`forecast when ${weather}`, async ({ page }) => {
    await stubNextHour(page, weather);
    await openApp(page, { path, coordinates });
    await expect(page.getByText('Today')).toBeVisible();
    await captureScreen(page, `forecast-${weather}`);
  });
}

test('forecast outside radar coverage', async ({ page }) => {
  await openApp(page, { path, coordinates: { lat: 25, lon: 10 } });
  await expect(page.getByText(/No radar covers/)).toBeVisible();
  await captureScreen(page, 'forecast-no-coverage');
});

test('forecast with delayed radar', async ({ page }) => {
  const json = { code: 'radar_stale', message: 'The radar at this location has stopped reporting.' };
  await page.route(MINUTE_FORECAST_URL, (route) => route.fulfill({ status: 503, json }));
  await openApp(page, { path });
  await expect(page.getByText(/Radar is delayed/)).toBeVisible();
  await captureScreen(page, 'forecast-radar-delayed');
});

test('forecast that is stale', async ({ page }) => {
  await page.clock.install();
  await stubNextHour(page, 'starting');
  await openApp(page, { path, layerPrefs: { enabled: { radar: false } } });
  await expect(page.getByText('Today')).toBeVisible();
  await page.route(ANY_FORECAST_URL, (route) => route.abort());
  await page.clock.fastForward(12 * MINUTE_MS);
  await captureScreen(page, 'forecast-stale');
  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen(page, 'conditions-chip-stale');
});

test('forecast that is loading', async ({ page }) => {
  await page.route(ANY_FORECAST_URL, () => undefined);
  await openApp(page, { path });
  await captureScreen(page, 'forecast-loading');
});

test('forecast that failed', async ({ page }) => {
  await page.route(ANY_FORECAST_URL, (route) => route.abort());
  await openApp(page, { path });
  await captureScreen(page, 'forecast-failed');
});

test('forecast without a location', async ({ page }) => {
  await openApp(page, { path, locationPermission: 'denied' });
  await captureScreen(page, 'forecast-no-location');
});
