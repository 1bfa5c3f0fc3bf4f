import { fireEvent, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { MINUTE_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { DENVER } from '@/dev/fakes/records/places';
import { BACKGROUND_TIMEOUT_MS } from '@/state/useResetOnResume';
import { dragMap } from '@/tests/support/nativeMap';
import { backgroundApp, pressControl, renderApp } from '@/tests/support/renderApp';

const { setStop } = NativeModules.MLRNCameraModule;

beforeEach(() => setStop.mockClear());

describe('after a long time in the background', () => {
  it("returns to the phone's location", async () => {
    await renderApp();
    await dragMap({ center: DENVER, zoom: 6 });

    await backgroundApp(BACKGROUND_TIMEOUT_MS);

    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [HOME_COORDINATES.lon, HOME_COORDINATES.lat] });
  });

  it('plays a paused radar', async () => {
    await renderApp();
    await pressControl('button', 'Pause radar');

    await backgroundApp(BACKGROUND_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Pause radar' })).toBeOnTheScreen();
  });

  it('returns to the latest frame', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Radar time'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    await backgroundApp(BACKGROUND_TIMEOUT_MS);

    expect(screen.getByText(/^Latest ·/)).toBeOnTheScreen();
  });
});

it('keeps the view after a short time in the background', async () => {
  await renderApp();
  await dragMap({ center: DENVER, zoom: 6 });

  await backgroundApp(BACKGROUND_TIMEOUT_MS - MINUTE_MS);

  expect(setStop).not.toHaveBeenCalled();
});
