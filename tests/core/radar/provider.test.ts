import { createFakeCoreServices } from '@/dev/fakes/coreServices';
import { RADAR_INDEX_ROUTE } from '@/dev/fakes/radarProvider';

function fetchIndex(data: unknown) {
  const { http, radar } = createFakeCoreServices();
  http.setHandler(RADAR_INDEX_ROUTE, () => ({ data }));
  return radar.provider.fetchIndex();
}

it('builds tile URLs from the host and the opaque path', async () => {
  const { frames } = await fetchIndex({
    host: 'https://tiles.test',
    radar: { past: [{ time: 600, path: '/v2/radar/9f3c' }] },
  });

  expect(frames).toEqual([
    { time: 600_000, tileUrlTemplate: 'https://tiles.test/v2/radar/9f3c/256/{z}/{x}/{y}/2/1_1.png' },
  ]);
});

it.each([
  ['HTML', '<html></html>'],
  ['an index without frames', { host: 'https://tiles.test', radar: { past: [] } }],
])('rejects %s', async (_, data) => {
  await expect(fetchIndex(data)).rejects.toThrow();
});
