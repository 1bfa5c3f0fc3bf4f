import { screen } from 'expo-router/testing-library';

import { RECENT_QUAKES_SOURCE } from '@/core/quakes/sources';
import { STEP_DURATION_MS } from '@/core/radar/timeline';
import { SECOND_MS } from '@/core/time';
import { buildQuake, EMPTY_QUAKES } from '@/dev/fakes/records/quakes';
import { createFakeServices } from '@/dev/fakes/services';
import { setLayerRecords } from '@/tests/support/layerRecords';
import { getSourceFeatures, listNativeProps } from '@/tests/support/nativeMap';
import { advanceTime, renderApp } from '@/tests/support/renderApp';
import { LAYERS } from '@/ui/layers/registry';

type Element = typeof screen.root;

/** A native view gets a new props object each time that it is rendered. */
const listViewProps = (root: Element): { id?: string }[] =>
  root.findAll(({ type }: Element) => typeof type === 'string').map(({ props }: Element) => props);
const getStepNumber = () => screen.getByLabelText('Radar time').props['aria-valuenow'];

it('renders only the radar layers and the timeline on a playback step', async () => {
  await renderApp({ services: setLayerRecords(createFakeServices()) });
  for (let second = 0; second < 3; second++) await advanceTime(SECOND_MS);
  const previousProps = new Set(listViewProps(screen.root));

  await advanceTime(STEP_DURATION_MS);

  const timelineProps = new Set(listViewProps(screen.getByLabelText('Radar playback')));
  const renderedProps = listViewProps(screen.root).filter(
    (props) => !previousProps.has(props) && !timelineProps.has(props),
  );
  expect(new Set(renderedProps.map(({ id }) => id?.split('-')[0]))).toEqual(new Set(['radar']));
});

it('serializes no layer data during playback with every layer on and 15,000 quakes', async () => {
  const services = setLayerRecords(createFakeServices());
  const quakes = Array.from({ length: 15_000 }, (_, index) => buildQuake(String(index), 3, 2));
  services.sourceLoader.setData(RECENT_QUAKES_SOURCE, { ...EMPTY_QUAKES, quakes });
  await renderApp({ services, layerPrefs: { enabled: Object.fromEntries(LAYERS.map(({ id }) => [id, true])) } });
  const previousProps = new Set(listNativeProps('MLRNGeoJSONSource'));

  const stepNumbers = new Set();
  for (let step = 0; step < 20; step++) {
    await advanceTime(STEP_DURATION_MS);
    stepNumbers.add(getStepNumber());
  }

  expect([stepNumbers.size, getSourceFeatures('recent-quakes').length]).toEqual([13, 15_000]);
  expect(
    listNativeProps('MLRNGeoJSONSource')
      .filter((props) => !previousProps.has(props))
      .map(({ id }) => id),
  ).toEqual([]);
});
