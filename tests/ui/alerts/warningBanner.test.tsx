import { act, screen } from 'expo-router/testing-library';

import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { WeatherWarning } from '@/core/api/generated';
import { MINUTE_MS, SECOND_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { WARNING_AT_HOME } from '@/dev/fakes/records/alerts';
import type { FakeServices } from '@/dev/fakes/services';
import { advanceTime, pressControl } from '@/tests/support/renderApp';

import { renderAlerts } from './renderAlerts';

function setWarnings({ sourceLoader }: FakeServices, warnings: WeatherWarning[]) {
  sourceLoader.setData(POINT_WARNINGS_SOURCE, { updatedAt: WARNING_AT_HOME.issuedAt, warnings });
}

function renderMap(...warnings: WeatherWarning[]) {
  return renderAlerts('/', (services) => setWarnings(services, warnings));
}

function queryBanner() {
  return screen.queryByText(WARNING_AT_HOME.title);
}

it('opens the official text of the warning', async () => {
  await renderMap(WARNING_AT_HOME);

  await pressControl('button', /Severe Thunderstorm Warning/);

  expect(screen.getByText('60 mph wind gusts and quarter size hail.')).toBeOnTheScreen();
});

it('does not show for a watch', async () => {
  await renderMap({ ...WARNING_AT_HOME, significance: 'watch' });

  expect(queryBanner()).toBeNull();
});

it('appears when the live connection reports a change of the warnings layer', async () => {
  const services = await renderMap();
  setWarnings(services, [WARNING_AT_HOME]);

  services.liveSockets.at(-1)!.emitMessage({ type: 'layer_changed', layerId: 'warnings' });
  await advanceTime(2 * SECOND_MS);

  expect(queryBanner()).toBeOnTheScreen();
});

it('stays when the phone moves a little while offline', async () => {
  const { sourceLoader, location } = await renderMap(WARNING_AT_HOME);
  sourceLoader.setFailure(POINT_WARNINGS_SOURCE);

  act(() => location.emitFix({ ...HOME_COORDINATES, lat: HOME_COORDINATES.lat + 0.01 }));
  await advanceTime();

  expect(queryBanner()).toBeOnTheScreen();
});

it('disappears when the warning ends, also offline', async () => {
  const { sourceLoader } = await renderMap({ ...WARNING_AT_HOME, endsAt: '2026-07-28T11:03:00Z' });
  sourceLoader.setFailure(POINT_WARNINGS_SOURCE);

  await advanceTime(2 * MINUTE_MS);

  expect(queryBanner()).toBeNull();
});
