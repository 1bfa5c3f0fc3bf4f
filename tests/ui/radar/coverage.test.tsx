import { screen } from 'expo-router/testing-library';
import { PNG } from 'pngjs';

import { SECOND_MS } from '@/core/time';
import { COVERAGE_TILE_ROUTE } from '@/dev/fakes/radarProvider';
import { dragMap } from '@/tests/support/nativeMap';
import { advanceTime, renderApp } from '@/tests/support/renderApp';

function buildMaskWithUncoveredNorthEast() {
  const png = new PNG({ width: 2, height: 2 });
  png.data.fill(0).writeUInt32BE(0x000000ff, 4);
  return new Uint8Array(PNG.sync.write(png)).buffer;
}

// The zoom 7 tile north-east of 0°, 0° spans 2.8° each way.
it.each([
  ['north-east', { lat: 2.1, lon: 2.1 }, 1],
  ['north-west', { lat: 2.1, lon: 0.7 }, 0],
  ['south-east', { lat: 0.7, lon: 2.1 }, 0],
])('follows the mask after a pan to the %s of a tile', async (_, center, expectedNoticeCount) => {
  const { http } = await renderApp();
  http.setHandler(COVERAGE_TILE_ROUTE, () => ({ data: buildMaskWithUncoveredNorthEast() }));

  await dragMap({ center, zoom: 8 });
  await advanceTime(3 * SECOND_MS);

  expect(screen.queryAllByText('No radar in this area')).toHaveLength(expectedNoticeCount);
});
