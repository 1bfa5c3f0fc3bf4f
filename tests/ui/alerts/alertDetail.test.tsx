import { act, screen } from 'expo-router/testing-library';

import { ALERT_PAGE_SOURCE, ALERT_SOURCE } from '@/core/alerts/sources';
import { LAYER_PREFS } from '@/core/layerPrefs';
import { buildAlert, buildPushedAlert, QUAKE_ALERT, RAIN_ALERT, SEVERE_ALERT } from '@/dev/fakes/records/alerts';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { renderAlerts } from './renderAlerts';

it('shows the official text and the end time of a warning', async () => {
  await renderAlerts(`/alert/${SEVERE_ALERT.id}`);

  expect(screen.getByText('60 mph wind gusts and quarter size hail.')).toBeOnTheScreen();
  expect(screen.getByText(/^6:45\sAM$/)).toBeOnTheScreen();
});

it("opens the map with the alert's layer switched on", async () => {
  const { store } = await renderAlerts(`/alert/${QUAKE_ALERT.id}`);

  await pressControl('button', 'Show on map');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  expect(store.getValue(LAYER_PREFS).enabled.quakes).toBe(true);
});

it('opens when its notification is tapped', async () => {
  const { notifications } = await renderAlerts('/');

  act(() => notifications.emitTap(RAIN_ALERT.id));
  await advanceTime();

  expect(screen.getByRole('heading', { name: RAIN_ALERT.title })).toBeOnTheScreen();
});

it('opens when its notification launches the app', async () => {
  await renderAlerts('/', ({ notifications }) => (notifications.launchAlertId = RAIN_ALERT.id));

  expect(screen.getByRole('heading', { name: RAIN_ALERT.title })).toBeOnTheScreen();
});

it('shows what the notification said when the server is unreachable', async () => {
  await renderAlerts(`/alert/${SEVERE_ALERT.id}`, ({ sourceLoader, pushGateway }) => {
    sourceLoader.setFailure(ALERT_PAGE_SOURCE);
    return pushGateway.sendAlerts(buildPushedAlert(SEVERE_ALERT));
  });

  expect(screen.getByText(SEVERE_ALERT.body)).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load the details.')).toBeOnTheScreen();
});

it('explains an alert that has been pruned', async () => {
  await renderAlerts(`/alert/${buildAlert(99).id}`, ({ sourceLoader }) =>
    sourceLoader.setFailure(ALERT_SOURCE, 'unknown_alert'),
  );

  expect(screen.getByText('This alert is no longer available')).toBeOnTheScreen();
});
