import { fireEvent, screen } from 'expo-router/testing-library';

import { LAYER_PREFS, type LayerPrefs } from '@/core/layerPrefs';
import { QUAKE_HISTORY_SOURCE, RECENT_QUAKES_SOURCE } from '@/core/quakes/sources';
import { buildQuake, EMPTY_QUAKES, FIXED_QUAKE_HISTORY, FIXED_RECENT_QUAKES } from '@/dev/fakes/records/quakes';
import { createFakeServices } from '@/dev/fakes/services';
import { getSourceFeatures } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

async function renderQuakeControls(layerPrefs?: Partial<LayerPrefs>, history = FIXED_QUAKE_HISTORY) {
  const services = createFakeServices();
  services.sourceLoader.setData(RECENT_QUAKES_SOURCE, FIXED_RECENT_QUAKES);
  services.sourceLoader.setData(QUAKE_HISTORY_SOURCE, history);
  await renderApp({
    services,
    layerPrefs: { enabled: { radar: false, warnings: false, quakes: true }, ...layerPrefs },
  });
  await pressControl('button', 'Layers');
  return services;
}

async function raiseMagnitude() {
  fireEvent(screen.getByRole('adjustable', { name: 'Magnitude' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime();
}

it('stores the magnitude in steps of 0.5, and the age', async () => {
  const { store } = await renderQuakeControls();
  await raiseMagnitude();
  await pressControl('radio', '7 d');
  expect(store.getValue(LAYER_PREFS)).toMatchObject({ quakeMinMag: 3, quakeAgeHours: 168 });
});

it.each([
  ['1 h', '1 in the last hour'],
  ['24 h', '2 in the last 24 h'],
  ['7 d', '3 in the last 7 d'],
  ['30 d', '4 in the last 30 d'],
])('counts the events of %s', async (ageLabel, expected) => {
  await renderQuakeControls();
  await pressControl('radio', ageLabel);
  expect(screen.getByText(`${expected} · 1 min ago`)).toBeOnTheScreen();
});

it('does not request the history for an age of 24 h', async () => {
  const { sourceLoader } = await renderQuakeControls();
  expect(sourceLoader.countRequests(QUAKE_HISTORY_SOURCE)).toBe(0);
});

it('does not request the history again for a magnitude step', async () => {
  const { sourceLoader } = await renderQuakeControls({ quakeAgeHours: 720 });
  await raiseMagnitude();
  expect(sourceLoader.countRequests(QUAKE_HISTORY_SOURCE)).toBe(1);
});

it('does not present the last day as a whole month when the history fails', async () => {
  const { sourceLoader } = await renderQuakeControls();
  sourceLoader.setFailure(QUAKE_HISTORY_SOURCE);
  await pressControl('radio', '30 d');
  expect(screen.getByText('Unavailable right now')).toBeOnTheScreen();
});

it('serializes 15,000 events once, through a filter change, clock ticks and a new event', async () => {
  const quakes = Array.from({ length: 15_000 }, (_, index) => buildQuake(`quake-${index}`, 3, 24 + index / 25));
  const { sourceLoader } = await renderQuakeControls({ quakeAgeHours: 720 }, { ...EMPTY_QUAKES, quakes });
  const stringify = jest.spyOn(JSON, 'stringify');

  await raiseMagnitude();
  sourceLoader.setData(RECENT_QUAKES_SOURCE, { ...EMPTY_QUAKES, quakes: [buildQuake('new', 4, 0)] });
  await advanceTime(RECENT_QUAKES_SOURCE.refreshIntervalMs);

  const serializedCounts = stringify.mock.calls.flatMap(([value]) => value?.features?.length || []);
  stringify.mockRestore();
  expect(serializedCounts).toEqual([1]);
  expect(getSourceFeatures('older-quakes')).toHaveLength(15_000);
});
