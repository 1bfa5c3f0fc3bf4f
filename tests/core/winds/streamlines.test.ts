import { computeWorldSize, type Viewport } from '@/core/geo/viewport';
import { buildDashArray, DASH_PERIOD } from '@/core/winds/dashes';
import { buildStreamlines, type Streamline } from '@/core/winds/streamlines';
import { decodeWindField } from '@/core/winds/windGrid';
import { buildCalmWindField, buildWindField } from '@/dev/fakes/records/winds';

const SOUTH_WESTERLY = decodeWindField(buildWindField(0));
const MAX_SPEED_KMH = 80;
const VIEWPORT: Viewport = { center: { lat: 39, lon: -96 }, zoom: 5, width: 390, height: 844 };

function getEnds({ geometry: { coordinates } }: Streamline) {
  const [startLon = NaN, startLat = NaN] = coordinates[0] ?? [];
  const [endLon = NaN, endLat = NaN] = coordinates.at(-1) ?? [];
  return { startLon, startLat, endLon, endLat };
}

it('traces every line downwind', () => {
  const lines = buildStreamlines(SOUTH_WESTERLY, VIEWPORT, MAX_SPEED_KMH).map(getEnds);

  expect(new Set(lines.map((line) => line.endLon > line.startLon && line.endLat > line.startLat))).toEqual(
    new Set([true]),
  );
});

it('gives each line its speed in km/h', () => {
  expect(buildStreamlines(SOUTH_WESTERLY, VIEWPORT, MAX_SPEED_KMH)[0]?.properties.speedKmh).toBe(51);
});

it('makes each line a whole number of dash periods long', () => {
  const westerly = decodeWindField(buildWindField(0, ({ lat }) => [lat - 25, 0]));

  const periodCounts = buildStreamlines(westerly, { ...VIEWPORT, zoom: 5.6 }, MAX_SPEED_KMH).map((line) => {
    const { startLon, endLon } = getEnds(line);
    const lengthPoints = ((endLon - startLon) / 360) * computeWorldSize(5);
    return (lengthPoints / line.properties.lineWidth / DASH_PERIOD).toFixed(2);
  });

  expect(new Set(periodCounts)).toEqual(new Set(['1.00', '2.00']));
});

it('crosses 180° without a line around the world', () => {
  const lines = buildStreamlines(SOUTH_WESTERLY, { ...VIEWPORT, center: { lat: -17, lon: 180 } }, MAX_SPEED_KMH).map(
    getEnds,
  );

  expect(lines.some(({ startLon, endLon }) => startLon < 180 && endLon > 180)).toBe(true);
  expect(Math.max(...lines.map(({ startLon, endLon }) => Math.abs(endLon - startLon)))).toBeLessThan(10);
});

it('ends lines at the edge of the map', () => {
  const lines = buildStreamlines(
    SOUTH_WESTERLY,
    { ...VIEWPORT, center: { lat: 80, lon: 0 }, zoom: 1 },
    MAX_SPEED_KMH,
  ).map(getEnds);

  expect(Math.max(...lines.map(({ endLat }) => endLat))).toBeCloseTo(85.05, 1);
});

it('does not spiral out of a circular wind', () => {
  const grid = decodeWindField(buildWindField(0, ({ lat, lon }) => [-5 * lat, 5 * (lon - 100)]));

  const radiusRatios = buildStreamlines(grid, { ...VIEWPORT, center: { lat: 0, lon: 100 }, zoom: 3 }, MAX_SPEED_KMH)
    .map(getEnds)
    .filter(({ startLon, startLat }) => Math.abs(Math.hypot(startLon - 100, startLat) - 4) < 1)
    .map((line) => Math.hypot(line.endLon - 100, line.endLat) / Math.hypot(line.startLon - 100, line.startLat));

  expect(Math.max(...radiusRatios)).toBeCloseTo(1, 1);
});

it('ends lines where opposite winds meet', () => {
  const grid = decodeWindField(buildWindField(0, ({ lat }) => [0, lat > 39 ? -10 : 10]));

  const lines = buildStreamlines(grid, { ...VIEWPORT, zoom: 2 }, MAX_SPEED_KMH).map(
    ({ geometry }) => geometry.coordinates,
  );

  expect(lines.filter((positions) => new Set(positions.map(String)).size < positions.length)).toEqual([]);
});

it('draws nothing in calm air', () => {
  expect(buildStreamlines(decodeWindField(buildCalmWindField(0)), VIEWPORT, MAX_SPEED_KMH)).toEqual([]);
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
