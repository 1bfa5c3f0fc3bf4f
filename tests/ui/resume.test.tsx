import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { MINUTE_MS } from '@/core/time';
import { HOME_COORDINATES } from '@/dev/fakes/location';
import { DENVER } from '@/dev/fakes/records/places';
import { BACKGROUND_TIMEOUT_MS } from '@/state/useResetOnResume';
import { dragMap } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

const { setStop } = NativeModules.MLRNCameraModule;

async function resumeAfter(durationMs: number) {
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

beforeEach(() => setStop.mockClear());

describe('after a long time in the background', () => {
  it("returns to the phone's location", async () => {
    await renderApp();
    await dragMap({ center: DENVER, zoom: 6 });

    await resumeAfter(BACKGROUND_TIMEOUT_MS);

    expect(setStop.mock.lastCall[1]).toMatchObject({ center: [HOME_COORDINATES.lon, HOME_COORDINATES.lat] });
  });

  it('plays a paused radar', async () => {
    await renderApp();
    await pressControl('button', 'Pause radar');

    await resumeAfter(BACKGROUND_TIMEOUT_MS);

    expect(screen.getByRole('button', { name: 'Pause radar' })).toBeOnTheScreen();
  });

  it('returns to the latest frame', async () => {
    await renderApp();
    fireEvent(screen.getByLabelText('Radar time'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });

    await resumeAfter(BACKGROUND_TIMEOUT_MS);

    expect(screen.getByText(/^Latest ·/)).toBeOnTheScreen();
  });
});

it('keeps the view after a short time in the background', async () => {
  await renderApp();
  await dragMap({ center: DENVER, zoom: 6 });

  await resumeAfter(BACKGROUND_TIMEOUT_MS - MINUTE_MS);

  expect(setStop).not.toHaveBeenCalled();
});
