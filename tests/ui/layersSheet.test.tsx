import { fireEvent, screen } from 'expo-router/testing-library';

import { LAYER_PREFS } from '@/core/layerPrefs';
import { ValueStore } from '@/core/storage/valueStore';
import { advanceTime, pressControl, renderApp } from '@/tests/support/renderApp';

it('stores a switched layer for the next launch', async () => {
  const { keyValueStorage } = await renderApp();
  await pressControl('button', 'Layers');

  await pressControl('switch', /^Fronts/);

  const nextStore = new ValueStore(keyValueStorage);
  await nextStore.hydrate();
  expect(nextStore.getValue(LAYER_PREFS).enabled).toEqual({ fronts: true });
});

it('lets a screen reader adjust the opacity', async () => {
  const { store } = await renderApp({ layerPrefs: { enabled: { warnings: false } } });
  await pressControl('button', 'Layers');

  fireEvent(screen.getByRole('adjustable', { name: 'Opacity' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await advanceTime();

  expect(store.getValue(LAYER_PREFS).opacity).toEqual({ radar: 0.8 });
});

it('hides the screen behind it from screen readers', async () => {
  await renderApp();

  await pressControl('button', 'Layers');

  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
});

it('offers a screen reader no slider besides its own', async () => {
  await renderApp({ layerPrefs: { enabled: { warnings: false } } });

  await pressControl('button', 'Layers');

  expect(screen.getByRole('adjustable')).toHaveAccessibleName('Opacity');
});
