import { screen } from 'expo-router/testing-library';

import { ALERT_STATUS_SOURCE, POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import { FORECAST_SOURCE } from '@/core/forecast/sources';
import { SAVED_PLACES } from '@/core/places/places';
import { writeCachedData } from '@/core/sources/sourceCache';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { WORKING_ALERT_STATUS } from '@/dev/fakes/records/alerts';
import { buildForecast } from '@/dev/fakes/records/forecast';
import { buildPlace } from '@/dev/fakes/records/places';
import { EMPTY_WARNINGS } from '@/dev/fakes/records/warnings';
import type { FakeServices } from '@/dev/fakes/services';
import { dragMap } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

import { setWarnings } from './pointWarnings';
import { renderAlerts } from './renderAlerts';

const OLD_FEED_TIME = '2026-07-28T06:00:00Z';
const TORONTO = { lat: 43.65, lon: -79.38 };

function renderFailedCheck(path: string, prepareServices?: (services: FakeServices) => unknown) {
  return renderAlerts(path, (services) => {
    services.sourceLoader.setFailure(POINT_WARNINGS_SOURCE);
    return prepareServices?.(services);
  });
}

function queryNotice() {
  return screen.queryByText(/for warnings|Warnings issued since/);
}

describe('the Forecast tab', () => {
  const path = '/forecast';

  it('says when the check fails', async () => {
    await renderFailedCheck(path);

    expect(screen.getByText('Couldn’t check for warnings.')).toBeOnTheScreen();
  });

  it('says when the feed is old', async () => {
    await renderAlerts(path, (services) => setWarnings(services, [], OLD_FEED_TIME));

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText(/^Warnings issued since 1:00\sAM may be missing\.$/)).toBeOnTheScreen();
  });

  it('says when the first check hangs', async () => {
    await renderAlerts(path, ({ sourceLoader }) => sourceLoader.setDelay(POINT_WARNINGS_SOURCE, MINUTE_MS));

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText('Still checking for warnings…')).toBeOnTheScreen();
  });

  it('says nothing while a launch replaces an old copy', async () => {
    await renderAlerts(path, ({ sourceLoader, files }) => {
      sourceLoader.setDelay(POINT_WARNINGS_SOURCE, MINUTE_MS);
      return writeCachedData(files, POINT_WARNINGS_SOURCE, HOME_COORDINATES, {
        updatedAt: OLD_FEED_TIME,
        warnings: [],
      });
    });

    await advanceTime(3 * SECOND_MS);

    expect(queryNotice()).toBeNull();
  });

  it('says nothing during a slow refresh', async () => {
    const { sourceLoader } = await renderAlerts(path);
    sourceLoader.setDelay(POINT_WARNINGS_SOURCE, MINUTE_MS);

    await advanceTime(MINUTE_MS);
    await advanceTime(10 * SECOND_MS);

    expect(queryNotice()).toBeNull();
  });

  it('says nothing outside the US', async () => {
    await renderFailedCheck(path, ({ location }) => (location.coordinates = TORONTO));

    await advanceTime(5 * SECOND_MS);

    expect(queryNotice()).toBeNull();
  });

  it('shares one notice with a forecast that could not be updated', async () => {
    await renderFailedCheck(path, ({ files }) =>
      writeCachedData(files, FORECAST_SOURCE, HOME_COORDINATES, buildForecast(START_TIME)),
    );

    expect(queryNotice()).toHaveTextContent(/Forecast from/);
  });

  it('removes the notice when the user tries again and the check succeeds', async () => {
    setWarnings(await renderFailedCheck(path), []);

    await pressControl('button', 'Try again');

    expect(queryNotice()).toBeNull();
  });
});

describe('the Map tab', () => {
  it('says when the check fails while the Warnings layer is off', async () => {
    await renderApp({ layerPrefs: { enabled: { radar: false, warnings: false } } });

    expect(screen.getByText('Local warnings unavailable')).toBeOnTheScreen();
  });

  it('says when the check fails while the Warnings layer works', async () => {
    await renderFailedCheck('/', ({ sourceLoader }) => sourceLoader.setData(WARNINGS_SOURCE, EMPTY_WARNINGS));

    expect(screen.getByText('Local warnings unavailable')).toBeOnTheScreen();
  });

  it('says when the check fails while the view is outside the US', async () => {
    await renderFailedCheck('/');

    await dragMap({ center: TORONTO, zoom: 7 });

    expect(screen.getByText('Local warnings unavailable')).toBeOnTheScreen();
  });

  it('adds nothing to the notice of the Warnings layer', async () => {
    await renderFailedCheck('/');

    expect(screen.getAllByText(/warnings unavailable/i)).toHaveLength(1);
  });
});

describe('the Alerts tab', () => {
  const path = '/alerts';

  it('says when the check fails while alerts work', async () => {
    await renderFailedCheck(path);

    expect(queryNotice()).toBeOnTheScreen();
  });

  it('does not claim to be watching while the check fails', async () => {
    await renderFailedCheck(path);

    expect(screen.queryByText(/^Watching/)).toBeNull();
  });

  it('says when the check fails for the alert place while the phone is abroad', async () => {
    const school = buildPlace(1, 'School');
    await renderFailedCheck(path, ({ location, store }) => {
      location.coordinates = TORONTO;
      return store.setValue(SAVED_PLACES, { places: [school], useSavedPlaceId: school.id });
    });

    expect(queryNotice()).toBeOnTheScreen();
  });

  it('adds nothing to "No connection"', async () => {
    await renderFailedCheck(path, ({ sourceLoader }) => sourceLoader.setFailure(ALERT_STATUS_SOURCE));

    expect(queryNotice()).toBeNull();
  });

  it('adds nothing to "Official warnings are delayed"', async () => {
    await renderFailedCheck(path, ({ sourceLoader }) =>
      sourceLoader.setData(ALERT_STATUS_SOURCE, { ...WORKING_ALERT_STATUS, isCheckingWarnings: false }),
    );

    expect(queryNotice()).toBeNull();
  });
});
