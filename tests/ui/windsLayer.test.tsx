import { screen } from 'expo-router/testing-library';

import { SECOND_MS } from '@/core/time';
import { WINDS_SOURCE } from '@/core/winds/source';
import { buildWindField } from '@/dev/fakes/records/winds';
import { createFakeServices } from '@/dev/fakes/services';
import { dragMap, getSourceFeatures, listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, pressControl, renderApp, START_TIME } from '@/tests/support/renderApp';

const WIND_FIELD = buildWindField(START_TIME);

function renderWinds(isEnabled = true) {
  const services = createFakeServices();
  services.sourceLoader.setData(WINDS_SOURCE, WIND_FIELD);
  return renderApp({ services, layerPrefs: { enabled: { radar: false, winds: isEnabled } } });
}

function findSourceProps() {
  return listNativeProps('MLRNGeoJSONSource').find(({ id }) => id === 'winds');
}

function listDashArrays() {
  const layers = listNativeProps('MLRNLayer').filter(({ source }) => source === 'winds');
  expect(layers).toHaveLength(3);
  return layers.map(({ reactStyle }) => reactStyle.lineDasharray);
}

it('makes no request while it is off', async () => {
  const { sourceLoader } = await renderWinds(false);

  expect(sourceLoader.countRequests(WINDS_SOURCE)).toBe(0);
});

it('animates without rendering the source again', async () => {
  await renderWinds();
  const [sourceProps, dashArrays] = [findSourceProps(), listDashArrays()];

  await advanceTime(SECOND_MS);

  expect(listDashArrays()).not.toEqual(dashArrays);
  expect(findSourceProps()).toBe(sourceProps);
});

it('stops animating on another tab', async () => {
  await renderWinds();
  await pressControl('tab', /Forecast/);
  const dashArrays = listDashArrays();

  await advanceTime(SECOND_MS);

  expect(listDashArrays()).toEqual(dashArrays);
});

it('traces new lines after a pan without another request', async () => {
  const { sourceLoader } = await renderWinds();

  await dragMap({ center: { lat: 35, lon: 139 }, zoom: 10 });

  expect(getSourceFeatures('winds')[0]).toHaveProperty('geometry.coordinates.0.0', expect.closeTo(139, 0));
  expect(sourceLoader.countRequests(WINDS_SOURCE)).toBe(1);
});

it('requests the jet stream when that level is selected', async () => {
  const { sourceLoader } = await renderWinds();
  await pressControl('button', 'Layers');

  await pressControl('radio', 'Jet stream');

  expect(sourceLoader.requests).toContainEqual({ sourceId: 'winds', params: { level: 'jet' } });
});

it('says so when the winds cannot be loaded', async () => {
  await renderApp({ layerPrefs: { enabled: { radar: false, warnings: false, winds: true } } });

  expect(screen.getByText(/Winds unavailable/)).toBeOnTheScreen();
});
