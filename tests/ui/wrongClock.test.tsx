import { act, screen } from 'expo-router/testing-library';

import { RECEIVED_ALERTS } from '@/core/alerts/receivedAlerts';
import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import { MINUTE_FORECAST_SOURCE } from '@/core/forecast/sources';
import { HOUR_MS, MINUTE_MS } from '@/core/time';
import { WARNINGS_SOURCE } from '@/core/warnings/sources';
import { buildPushedAlert, SEVERE_ALERT, WARNING_AT_HOME } from '@/dev/fakes/records/alerts';
import { buildMinuteForecast } from '@/dev/fakes/records/minuteForecast';
import { EMPTY_WARNINGS, TORNADO_OUTLINE } from '@/dev/fakes/records/warnings';
import { createFakeServices } from '@/dev/fakes/services';
import { getSourceFeatures } from '@/tests/support/nativeMap';
import { advanceTime, renderApp, START_TIME } from '@/tests/support/renderApp';
import { buildDatedResponse, LOCALE_ROUTE } from '@/tests/support/serverClock';

describe.each([
  ['fast', -HOUR_MS],
  ['slow', HOUR_MS],
])('on a phone whose clock is an hour %s', (_name, offsetMs) => {
  const serverStartTime = START_TIME + offsetMs;
  const updatedAt = new Date(serverStartTime).toISOString();
  const endsAt = new Date(serverStartTime + MINUTE_MS / 3).toISOString();

  function renderWarnedMap() {
    const services = createFakeServices();
    const { http, sourceLoader } = services;
    http.setHandler(LOCALE_ROUTE, () => buildDatedResponse(Date.now() + offsetMs));
    sourceLoader.setData(POINT_WARNINGS_SOURCE, { updatedAt, warnings: [{ ...WARNING_AT_HOME, endsAt }] });
    sourceLoader.setData(WARNINGS_SOURCE, { ...EMPTY_WARNINGS, updatedAt, warnings: [{ ...TORNADO_OUTLINE, endsAt }] });
    sourceLoader.setData(MINUTE_FORECAST_SOURCE, {
      ...buildMinuteForecast('starting', serverStartTime),
      receivedAt: START_TIME,
    });
    return renderApp({ services, layerPrefs: { enabled: { radar: false } } });
  }

  it('shows the banner of an active warning', async () => {
    await renderWarnedMap();

    expect(screen.getByText(WARNING_AT_HOME.title)).toBeOnTheScreen();
  });

  it('draws a warning until it ends', async () => {
    await renderWarnedMap();
    expect(getSourceFeatures('warnings')).toHaveLength(1);

    await advanceTime(MINUTE_MS / 2);

    expect(getSourceFeatures('warnings')).toHaveLength(0);
  });

  it("gives a layer's true age", async () => {
    const { sourceLoader } = await renderWarnedMap();
    sourceLoader.setFailure(WARNINGS_SOURCE);

    await advanceTime(2.5 * MINUTE_MS);

    expect(screen.getByText('Warnings from 2 min ago')).toBeOnTheScreen();
  });

  it('keeps the rain countdown', async () => {
    await renderWarnedMap();

    expect(screen.getByText('Rain in 25 min')).toBeOnTheScreen();
  });

  it("dates a live alert by the server's clock", async () => {
    const { pushGateway, store } = await renderWarnedMap();

    await act(() => pushGateway.sendAlerts(buildPushedAlert(SEVERE_ALERT)));

    expect(store.getValue(RECEIVED_ALERTS)).toMatchObject([{ sentAt: new Date(Date.now() + offsetMs).toISOString() }]);
  });
});
