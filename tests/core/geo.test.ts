import { resolveCameraTarget } from '@/core/geo/cameraTarget';
import { computeBounds, isInsideBounds } from '@/core/geo/coordinates';
import { computeViewportBounds } from '@/core/geo/viewport';

const SIZE = { width: 390, height: 844 };

it('bounds positions across the antimeridian the short way', () => {
  expect(
    computeBounds([
      [178, 0],
      [-178, 2],
    ]),
  ).toEqual([178, 0, 182, 2]);
});

it.each([
  [-179, true],
  [0, false],
])('across the antimeridian, longitude %d is inside: %s', (lon, expected) => {
  expect(isInsideBounds({ lat: 1, lon }, [178, 0, 182, 2])).toBe(expected);
});

it('fits bounds that cross the antimeridian', () => {
  const position = resolveCameraTarget(
    { bounds: [175, 10, 195, 20], padding: { top: 0, bottom: 0, horizontal: 0 } },
    SIZE,
  );

  const [west, , east] = computeViewportBounds({ ...position, ...SIZE });

  expect([west, east]).toEqual([expect.closeTo(-185), expect.closeTo(-165)]);
});

it('fits a single point at a finite zoom', () => {
  expect(resolveCameraTarget({ bounds: [10, 10, 10, 10] }, SIZE).zoom).toBe(8.5);
});
