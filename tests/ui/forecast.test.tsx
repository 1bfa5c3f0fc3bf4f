import { act, screen, within } from 'expo-router/testing-library';

import { FORECAST_SOURCE, MINUTE_FORECAST_SOURCE } from '@/core/forecast/sources';
import { UNIT_OVERRIDES } from '@/core/preferences';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { buildEmptyForecast, buildForecast } from '@/dev/fakes/records/forecast';
import { buildMinuteForecast, type FakeWeather } from '@/dev/fakes/records/minuteForecast';
import { createFakeServices } from '@/dev/fakes/services';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const FORECAST = buildForecast(START_TIME);
const RADAR_OFF = { enabled: { radar: false } };

function createServices(weather: FakeWeather = 'starting') {
  const services = createFakeServices();
  services.sourceLoader.setData(FORECAST_SOURCE, FORECAST);
  services.sourceLoader.setData(MINUTE_FORECAST_SOURCE, buildMinuteForecast(weather, START_TIME));
  return services;
}

/** The disk of an earlier launch, and an unreachable server. */
async function createServicesWithCachedForecast() {
  const { files } = await renderApp({ path: '/forecast', services: createServices() });
  screen.unmount();
  return createFakeServices(createFakeCoreServices({ files }));
}

function listItems(listLabel: string) {
  return within(screen.getByLabelText(listLabel)).getAllByRole('listitem');
}

describe('the conditions chip', () => {
  it('shows the temperature, the condition and the minutes until rain', async () => {
    await renderApp({ services: createServices(), layerPrefs: RADAR_OFF });

    expect(screen.getByRole('button', { name: /71°, Cloudy, Rain in 25 min$/ })).toBeOnTheScreen();
  });

  it('says when the location has no radar coverage', async () => {
    const services = createServices();
    services.sourceLoader.setFailure(MINUTE_FORECAST_SOURCE, 'no_radar_coverage');

    await renderApp({ services, layerPrefs: RADAR_OFF });

    expect(screen.getByText('No radar coverage')).toBeOnTheScreen();
  });

  it('shows the rain when the model forecast is unavailable', async () => {
    const services = createServices();
    services.sourceLoader.setFailure(FORECAST_SOURCE, 'forecast_unavailable');

    await renderApp({ services, layerPrefs: RADAR_OFF });

    expect(screen.getByText('Rain in 25 min')).toBeOnTheScreen();
  });

  it('counts down while the server is unreachable', async () => {
    const { sourceLoader } = await renderApp({ services: createServices(), layerPrefs: RADAR_OFF });
    sourceLoader.setFailure(MINUTE_FORECAST_SOURCE);

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByRole('button', { name: /Rain in 20 min, Radar from 7 min ago$/ })).toBeOnTheScreen();
  });

  it('updates the condition as soon as rain starts', async () => {
    const { sourceLoader } = await renderApp({ services: createServices(), layerPrefs: RADAR_OFF });
    sourceLoader.setData(MINUTE_FORECAST_SOURCE, buildMinuteForecast('raining', START_TIME + MINUTE_MS));
    sourceLoader.setData(FORECAST_SOURCE, { ...FORECAST, current: { ...FORECAST.current, condition: 'heavy_rain' } });

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: /Heavy rain, Rain ends in 12 min$/ })).toBeOnTheScreen();
  });

  it.each([
    [0.01, 1],
    [1, 0],
  ])('after a move of %s° shows the previous reading %i times while loading', async (latitudeChange, expectedCount) => {
    const { sourceLoader, location } = await renderApp({ services: createServices(), layerPrefs: RADAR_OFF });
    sourceLoader.setDelay(FORECAST_SOURCE, MINUTE_MS);

    act(() => location.emitFix({ ...HOME_COORDINATES, lat: HOME_COORDINATES.lat + latitudeChange }));
    await advanceTime();

    expect(screen.queryAllByText('71°')).toHaveLength(expectedCount);
  });
});

describe('the Forecast tab', () => {
  const path = '/forecast';

  it('lists 48 hours and 10 days', async () => {
    await renderApp({ path, services: createServices() });

    expect([listItems('Hourly forecast').length, listItems('Daily forecast').length]).toEqual([48, 10]);
  });

  it('reads a daily row with its values', async () => {
    await renderApp({ path, services: createServices() });

    expect(listItems('Daily forecast')[0]).toHaveAccessibleName(
      'Today, Thunderstorms, high 81°, low 66°, 80% chance of precipitation, 0.31 in',
    );
  });

  it('shows -0.4 °C as 0°', async () => {
    const { store } = await renderApp({ path, services: createServices() });

    await act(() => store.setValue(UNIT_OVERRIDES, { temperatureUnit: 'celsius' }));

    expect(screen.getByText('0°')).toBeOnTheScreen();
  });

  it.each([
    ['dry', 'Dry for the next hour'],
    ['possible', 'Showers possible'],
    ['starting', 'Lasting 16 min, up to 0.16 in/h'],
    ['snowing', 'Light snow now'],
  ] as const)('describes %s weather as "%s"', async (weather, text) => {
    await renderApp({ path, services: createServices(weather) });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['no_radar_coverage', /No radar covers/],
    ['radar_stale', /Radar is delayed/],
    ['unreachable', /Couldn’t load the next hour/],
  ])('says that the next hour is unavailable, and why, on %s', async (errorCode, reason) => {
    const services = createServices();
    services.sourceLoader.setFailure(MINUTE_FORECAST_SOURCE, errorCode);

    await renderApp({ path, services });

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('asks again within seconds while the radar is pending', async () => {
    const services = createServices();
    services.sourceLoader.setFailure(MINUTE_FORECAST_SOURCE, 'radar_pending');
    await renderApp({ path, services });
    services.sourceLoader.setData(MINUTE_FORECAST_SOURCE, buildMinuteForecast('dry', START_TIME));

    await advanceTime(6 * SECOND_MS);

    expect(screen.getByText('Dry for the next hour')).toBeOnTheScreen();
  });

  it('shows the days while the next hour is slow', async () => {
    const services = createServices();
    services.sourceLoader.setDelay(MINUTE_FORECAST_SOURCE, MINUTE_MS);

    await renderApp({ path, services });

    expect(screen.getByLabelText('Loading the next hour')).toBeOnTheScreen();
    expect(listItems('Daily forecast')).toHaveLength(10);
  });

  it('loads after a failure when the user tries again', async () => {
    const { sourceLoader } = await renderApp({ path });
    sourceLoader.setData(FORECAST_SOURCE, FORECAST);

    await pressControl('button', 'Try again');

    expect(listItems('Daily forecast')).toHaveLength(10);
  });

  it('treats a forecast without days as a failure', async () => {
    const services = createServices();
    services.sourceLoader.setData(FORECAST_SOURCE, buildEmptyForecast(START_TIME));

    await renderApp({ path, services });

    expect(screen.getByText('Couldn’t load the forecast')).toBeOnTheScreen();
  });

  it('shows the cached forecast with its age after a restart without the server', async () => {
    await renderApp({ path, services: await createServicesWithCachedForecast() });

    expect(screen.getByText(/Forecast from 2 h ago/)).toBeOnTheScreen();
    expect(listItems('Daily forecast')).toHaveLength(10);
  });

  it('keeps the age of the cached forecast while a retry hangs', async () => {
    const { sourceLoader } = await renderApp({ path, services: await createServicesWithCachedForecast() });
    sourceLoader.setDelay(FORECAST_SOURCE, MINUTE_MS);

    await advanceTime(35 * SECOND_MS);

    expect(screen.getByText(/Forecast from 2 h ago/)).toBeOnTheScreen();
  });

  it('removes the age of the cached forecast when a retry succeeds', async () => {
    const { sourceLoader } = await renderApp({ path, services: await createServicesWithCachedForecast() });
    sourceLoader.setData(FORECAST_SOURCE, FORECAST);

    await advanceTime(35 * SECOND_MS);

    expect(screen.queryByText(/Forecast from/)).toBeNull();
  });

  it('keeps asking while the radar is pending and a cached forecast is shown', async () => {
    const services = await createServicesWithCachedForecast();
    services.sourceLoader.setFailure(MINUTE_FORECAST_SOURCE, 'radar_pending');
    await renderApp({ path, services });

    await advanceTime(6 * SECOND_MS);
    await advanceTime(6 * SECOND_MS);

    expect(services.sourceLoader.countRequests(MINUTE_FORECAST_SOURCE)).toBe(3);
  });

  it('shows the forecast that the map received when it first opens after a move offline', async () => {
    const { sourceLoader, location } = await renderApp({ services: createServices(), layerPrefs: RADAR_OFF });
    sourceLoader.setFailure(FORECAST_SOURCE);
    act(() => location.emitFix({ ...HOME_COORDINATES, lat: HOME_COORDINATES.lat + 0.01 }));
    await advanceTime();

    await pressControl('tab', /Forecast/);

    expect(listItems('Daily forecast')).toHaveLength(10);
  });

  it('offers to choose a location when there is none', async () => {
    const services = createServices();
    services.location.coordinates = null;

    await renderApp({ path, services });

    expect(screen.getByRole('button', { name: 'Choose location' })).toBeOnTheScreen();
  });
});
