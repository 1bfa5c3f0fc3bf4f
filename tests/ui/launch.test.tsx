import { fireEvent, screen } from 'expo-router/testing-library';

import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { listFrameTimes } from '@/dev/fakes/radarProvider';
import { createFakeServices } from '@/dev/fakes/services';
import { FIRST_LOAD_TIMEOUT_MS } from '@/state/useIsFirstMapLoad';
import { listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, renderApp, START_TIME } from '@/tests/support/renderApp';

const listSourceIds = () => listNativeProps('MLRNGeoJSONSource').map(({ id }) => id);
const listMountedFrameTimes = () =>
  listNativeProps('MLRNRasterSource')
    .filter(({ id }) => id.startsWith('radar-'))
    .map(({ id }) => Number(id.split('-')[1]));
const createServicesWithSlowBasemap = () =>
  createFakeServices(createFakeCoreServices({ loadBasemap: () => new Promise(() => {}) }));

it('reads the location while the base map loads', async () => {
  const services = createServicesWithSlowBasemap();
  const getLastKnownFix = jest.spyOn(services.location, 'getLastKnownFix');

  await renderApp({ services });

  expect(getLastKnownFix).toHaveBeenCalled();
});

it.each([true, false])('shows no screen until the base map has loaded (first run: %s)', async (isFirstRun) => {
  await renderApp({ services: createServicesWithSlowBasemap(), isFirstRun });

  expect(screen.queryAllByRole('button')).toEqual([]);
});

it('mounts only the radar while the map loads its first tiles', async () => {
  await renderApp({ isMapLoading: true });

  expect(listNativeProps('MLRNRasterSource')).not.toEqual([]);
  expect(listSourceIds()).toEqual([]);
});

it('mounts only the two newest frames while the map loads its first tiles', async () => {
  await renderApp({ isMapLoading: true });

  expect(listMountedFrameTimes()).toEqual(listFrameTimes(START_TIME).slice(-2));
});

it('mounts the older frames after the first complete frame', async () => {
  await renderApp({ isMapLoading: true, layerPrefs: { loopMinutes: 120 } });

  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrameFully');

  expect(listMountedFrameTimes()).toEqual(listFrameTimes(START_TIME));
});

it('mounts the other layers after the first complete frame', async () => {
  await renderApp({ isMapLoading: true });

  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrameFully');

  expect(listSourceIds()).toEqual(['warnings', 'device-location']);
});

it('keeps the other layers while the map loads further tiles', async () => {
  await renderApp();

  fireEvent(screen.getByTestId('map'), 'didFinishRenderingFrame');
  await advanceTime();

  expect(listSourceIds()).toContain('warnings');
});

it('mounts the other layers even if the map never finishes loading', async () => {
  await renderApp({ isMapLoading: true });

  await advanceTime(FIRST_LOAD_TIMEOUT_MS);

  expect(listSourceIds()).toContain('warnings');
});
