import { computeWindDirection, decodeWindField, sampleWind } from '@/core/winds/windGrid';
import { buildWindField } from '@/dev/fakes/records/winds';

const GRID = decodeWindField(buildWindField(0, ({ lat, lon }) => [lon === 0 || lon === 260 ? -10 : 0, lat]));

it('reads a negative component at a western longitude', () => {
  expect(sampleWind(GRID, { lat: 0, lon: -100 }).eastwardKmh).toBeCloseTo(-36);
});

it.each([-0.5, 0.5, 359.5, -360.5])('interpolates across the edge of the grid at longitude %s', (lon) => {
  expect(sampleWind(GRID, { lat: 0, lon }).eastwardKmh).toBeCloseTo(-18);
});

it.each([90, 40.25, -90])('interpolates between rows at latitude %s', (lat) => {
  expect(sampleWind(GRID, { lat, lon: 20 }).northwardKmh).toBeCloseTo(lat * 3.6);
});

it.each([
  [0, -1, 0],
  [-1, 0, 90],
  [1, 1, 225],
])('gives components (%i, %i) the direction %i that they come from', (eastwardKmh, northwardKmh, expected) => {
  expect(computeWindDirection({ eastwardKmh, northwardKmh, speedKmh: 1 })).toBeCloseTo(expected);
});
