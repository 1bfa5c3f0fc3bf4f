import { createFakeServices } from '@/dev/fakes/services';
import { setLayerRecords } from '@/tests/support/layerRecords';
import { listNativeProps } from '@/tests/support/nativeMap';
import { grantPremium } from '@/tests/support/premium';
import { renderApp } from '@/tests/support/renderApp';
import { LAYERS } from '@/ui/layers/registry';

// The style specification and the renderer accept what these tests reject. Only the phones' bindings do not.

async function renderAllLayers() {
  const services = await grantPremium(setLayerRecords(createFakeServices()));
  await renderApp({ services, layerPrefs: { enabled: Object.fromEntries(LAYERS.map(({ id }) => [id, true])) } });
  return listNativeProps('MLRNLayer');
}

function isRangeFilter([operator, ...operands]: [string, ...string[][]]) {
  return operator === 'all' && operands.length === 2 && operands.every(([name]) => name === '>=' || name === '<=');
}

it('gives icon-padding as an array, because a number crashes Android', async () => {
  const layers = await renderAllLayers();

  const valueTypes = layers.flatMap(({ reactStyle }) => reactStyle.iconPadding?.stylevalue.type ?? []);

  expect(new Set(valueTypes)).toEqual(new Set(['array']));
});

it('has no filter that iOS converts to a range of one property', async () => {
  const layers = await renderAllLayers();

  expect(layers.filter(({ filter }) => isRangeFilter(filter)).map(({ id }) => id)).toEqual([]);
});
