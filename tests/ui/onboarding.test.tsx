import { screen } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fakes/services';
import { pressControl, renderApp } from '@/tests/support/renderApp';

async function renderFirstRun() {
  const services = createFakeServices();
  services.location.permission = 'requestable';
  services.notifications.permission = 'requestable';
  return renderApp({ services, isFirstRun: true });
}

it('explains location before the system asks for it', async () => {
  const { location } = await renderFirstRun();

  expect(screen.getByText(/uses your location/)).toBeOnTheScreen();
  expect(location.permission).toBe('requestable');
});

it('asks for location before notifications', async () => {
  const { location, notifications } = await renderFirstRun();

  await pressControl('button', 'Allow location');

  expect([location.permission, notifications.permission]).toEqual(['granted', 'requestable']);
});

it('opens the map when both permissions are skipped', async () => {
  await renderFirstRun();

  await pressControl('button', 'Not now');
  await pressControl('button', 'Not now');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('sends no request until onboarding is complete', async () => {
  const { http } = await renderFirstRun();

  await pressControl('button', 'Allow location');

  expect(http.requests).toEqual([]);
});
