import { screen } from 'expo-router/testing-library';

import { writeCachedData } from '@/core/sources/sourceCache';
import { PREMIUM_STORM_SOURCE, STORMS_SOURCE } from '@/core/storms/sources';
import { MINUTE_MS } from '@/core/time';
import { EMPTY_PREMIUM_STORM, EMPTY_STORMS, FIXED_PREMIUM_STORM, FIXED_STORMS } from '@/dev/fakes/records/storms';
import { acceptPurchases, grantPremium } from '@/tests/support/premium';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';
import { createStormServices, isConeDrawn } from '@/tests/support/storms';

// Longer than the query's own retries.
const FAILURE_DELAY_MS = 10_000;

function renderStorm(services = createStormServices(), stormId = 'al132026') {
  return renderApp({ services, path: `/storms/${stormId}`, layerPrefs: { enabled: { radar: false } } });
}

describe('for every user', () => {
  it('shows the advisory', async () => {
    await renderStorm();

    for (const text of ['Marlow', 'Category 3 hurricane', '951 mb', 'WNW at 12 mph', /^Advisory as of .+ 2 h ago$/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('lists the oldest track points on request', async () => {
    await renderStorm();
    expect(screen.queryByText('18.0°N 60.0°W')).toBeNull();

    await pressControl('button', 'Show all 6 positions');

    expect(screen.getByText('18.0°N 60.0°W')).toBeOnTheScreen();
  });

  it('shows a skeleton while loading', async () => {
    const services = createStormServices();
    services.sourceLoader.setDelay(STORMS_SOURCE, MINUTE_MS);

    await renderStorm(services);

    expect(screen.getByLabelText('Loading the storm')).toBeOnTheScreen();
  });

  it('says that a storm has ended when no agency lists it', async () => {
    await renderStorm(createStormServices(EMPTY_STORMS));

    expect(screen.getByText('This storm is no longer active')).toBeOnTheScreen();
  });

  it('does not say that a storm has ended during an agency outage', async () => {
    await renderStorm(createStormServices({ ...EMPTY_STORMS, unavailableAgencies: ['NHC'] }));

    expect(screen.getByText('Couldn’t load this storm')).toBeOnTheScreen();
  });

  it('does not say that a storm has ended because the cached list lacks it', async () => {
    const services = createStormServices();
    await writeCachedData(services.files, STORMS_SOURCE, undefined, EMPTY_STORMS);
    services.sourceLoader.setDelay(STORMS_SOURCE, MINUTE_MS);

    await renderStorm(services);

    expect(screen.queryByText('This storm is no longer active')).toBeNull();
  });

  it('loads the storm on retry after a failure', async () => {
    const services = createStormServices();
    services.sourceLoader.setFailure(STORMS_SOURCE);
    await renderStorm(services);
    await advanceTime(FAILURE_DELAY_MS);
    services.sourceLoader.setData(STORMS_SOURCE, FIXED_STORMS);

    await pressControl('button', 'Try again');

    expect(screen.getByText('Marlow')).toBeOnTheScreen();
  });

  it('keeps the storm and shows its age when a refresh fails', async () => {
    const { sourceLoader } = await renderStorm();
    sourceLoader.setFailure(STORMS_SOURCE);

    await advanceTime(STORMS_SOURCE.refreshIntervalMs + FAILURE_DELAY_MS);

    expect(screen.getByText('Couldn’t update this storm. Last checked 7 min ago.')).toBeOnTheScreen();
  });
});

describe('for a free user', () => {
  it.each([/^Forecast cone/, /^Official synopsis/])('opens Upgrade from %s', async (name) => {
    await renderStorm();

    await pressControl('button', name);

    expect(screen.getByRole('button', { name: /^Buy Premium/ })).toBeOnTheScreen();
  });

  it('does not offer a cone where none is issued', async () => {
    await renderStorm(createStormServices(), 'sh022027');

    expect(screen.getByText('Forecast track')).toBeOnTheScreen();
    expect(screen.queryByText('Forecast cone')).toBeNull();
  });

  it('draws the cone after a purchase', async () => {
    await renderStorm(acceptPurchases(createStormServices()));
    await pressControl('button', /^Forecast cone/);

    await pressControl('button', /^Buy Premium/);
    await advanceTime(MINUTE_MS);

    expect(isConeDrawn()).toBe(true);
  });
});

describe('for a premium user', () => {
  it('draws the cone and explains it', async () => {
    await renderStorm(await grantPremium(createStormServices()));

    expect(isConeDrawn()).toBe(true);
    expect(screen.getByText(/center stays inside the cone/)).toBeOnTheScreen();
  });

  it('refreshes the synopsis while the screen is open', async () => {
    const { sourceLoader } = await renderStorm(await grantPremium(createStormServices()));
    sourceLoader.setData(PREMIUM_STORM_SOURCE, { ...FIXED_PREMIUM_STORM, synopsis: 'Marlow has turned north.' });

    await advanceTime(PREMIUM_STORM_SOURCE.refreshIntervalMs);

    expect(screen.getByText('Marlow has turned north.')).toBeOnTheScreen();
  });

  it('says when a storm has no cone or synopsis', async () => {
    await renderStorm(await grantPremium(createStormServices(FIXED_STORMS, EMPTY_PREMIUM_STORM)), 'sh022027');

    expect(screen.getByText(/no forecast cone for this region/)).toBeOnTheScreen();
    expect(screen.getByText('There is no synopsis for this advisory.')).toBeOnTheScreen();
  });

  it('keeps the advisory when the forecast fails to load', async () => {
    const services = await grantPremium(createStormServices());
    services.sourceLoader.setFailure(PREMIUM_STORM_SOURCE);

    await renderStorm(services);
    await advanceTime(FAILURE_DELAY_MS);

    expect(screen.getByText('Couldn’t load the forecast and synopsis.')).toBeOnTheScreen();
    expect(screen.getByText('Category 3 hurricane')).toBeOnTheScreen();
  });
});
