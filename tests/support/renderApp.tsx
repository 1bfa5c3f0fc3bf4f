import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { LAYER_PREFS, type LayerPrefs } from '@/core/layerPrefs';
import { HAS_COMPLETED_ONBOARDING } from '@/core/preferences';
import { createFakeServices, type FakeServices } from '@/dev/fakes/services';
import { ServicesContext } from '@/state/services';

/** The fake clock's time when the app starts: 6:02 AM in Topeka. */
export const START_TIME = Date.parse('2026-07-28T11:02:00Z');

const SCREEN_LAYOUT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
// Each pass lets one query resolve and its dependents render.
const RENDER_PASS_COUNT = 4;

interface AppOptions {
  path?: string;
  services?: FakeServices;
  layerPrefs?: Partial<LayerPrefs>;
  isFirstRun?: boolean;
  /** The map has not yet drawn a frame with all its tiles. */
  isMapLoading?: boolean;
}

/** Advances the fake clock and renders the results. Without an argument, it only settles pending work. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) await act(() => jest.advanceTimersByTimeAsync(1));
}

/** Sends the layout and load events that make each map on screen mount its sources. */
export async function loadMaps(isMapLoading = false) {
  const frameEventName = isMapLoading ? 'didFinishRenderingFrame' : 'didFinishRenderingFrameFully';
  screen.queryAllByTestId('weather-map').forEach((view) => fireEvent(view, 'layout', SCREEN_LAYOUT));
  screen.queryAllByTestId('map-view').forEach((view) => fireEvent(view, 'layout', SCREEN_LAYOUT));
  screen.queryAllByTestId('map').forEach((view) => fireEvent(view, 'didFinishLoadingStyle'));
  screen.queryAllByTestId('map').forEach((view) => fireEvent(view, frameEventName));
  await advanceTime();
}

/** Renders the real routes with fake services and a fake clock. */
export async function renderApp({
  path = '/',
  services = createFakeServices(),
  layerPrefs,
  isFirstRun,
  isMapLoading,
}: AppOptions = {}) {
  await services.store.hydrate();
  await services.store.setValue(HAS_COMPLETED_ONBOARDING, !isFirstRun);
  await services.store.updateValue(LAYER_PREFS, (prefs) => ({ ...prefs, ...layerPrefs }));

  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  jest.setSystemTime(START_TIME);
  await advanceTime();
  await loadMaps(isMapLoading);
  return services;
}

/** Returns to the foreground after `durationMs`, during which no timer runs. */
export async function backgroundApp(durationMs: number) {
  act(() => focusManager.setFocused(false));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => focusManager.setFocused(true));
  await advanceTime();
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(20);
}
