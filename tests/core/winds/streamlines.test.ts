import type { Viewport } from '@/core/geo/viewport';
import { buildDashArray, DASH_PERIOD } from '@/core/winds/dashes';
import { buildStreamlines, type Streamline } from '@/core/winds/streamlines';
import { decodeWindField } from '@/core/winds/windGrid';
import { buildCalmWindField, buildWindField } from '@/dev/fakes/records/winds';

const SOUTH_WESTERLY = decodeWindField(buildWindField(0));
const VIEWPORT: Viewport = { center: { lat: 39, lon: -96 }, zoom: 5, width: 390, height: 844 };

function getEnds({ geometry: { coordinates } }: Streamline) {
  const [startLon = NaN, startLat = NaN] = coordinates[0] ?? [];
  const [endLon = NaN, endLat = NaN] = coordinates.at(-1) ?? [];
  return { startLon, startLat, endLon, endLat };
}

it('traces every line downwind', () => {
  const lines = buildStreamlines(SOUTH_WESTERLY, VIEWPORT).map(getEnds);

  expect(new Set(lines.map((line) => line.endLon > line.startLon && line.endLat > line.startLat))).toEqual(
    new Set([true]),
  );
});

it('gives each line its speed in km/h', () => {
  expect(buildStreamlines(SOUTH_WESTERLY, VIEWPORT)[0]?.properties).toEqual({ speedKmh: 51 });
});

it('crosses 180° without a line around the world', () => {
  const lines = buildStreamlines(SOUTH_WESTERLY, { ...VIEWPORT, center: { lat: -17, lon: 180 } }).map(getEnds);

  expect(lines.some(({ startLon, endLon }) => startLon < 180 && endLon > 180)).toBe(true);
  expect(Math.max(...lines.map(({ startLon, endLon }) => Math.abs(endLon - startLon)))).toBeLessThan(2);
});

it('ends lines at the edge of the map', () => {
  const lines = buildStreamlines(SOUTH_WESTERLY, { ...VIEWPORT, center: { lat: 80, lon: 0 }, zoom: 1 }).map(getEnds);

  expect(Math.max(...lines.map(({ endLat }) => endLat))).toBeCloseTo(85.05, 1);
});

it('draws nothing in calm air', () => {
  expect(buildStreamlines(decodeWindField(buildCalmWindField(0)), VIEWPORT)).toEqual([]);
});

it('keeps the dash length and the period in every phase', () => {
  for (let phase = 0; phase < DASH_PERIOD; phase++) {
    const [firstDash = 0, firstGap = 0, secondDash = 0, secondGap = 0] = buildDashArray(8, phase);

    expect([firstDash + secondDash, firstGap + secondGap]).toEqual([8, DASH_PERIOD - 8]);
  }
});

it('moves the dash towards the end of the line', () => {
  expect([buildDashArray(8, 10), buildDashArray(8, 11)]).toEqual([
    [0, 2, 8, 22],
    [0, 3, 8, 21],
  ]);
});
