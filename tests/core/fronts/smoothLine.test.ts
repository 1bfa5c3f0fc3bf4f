import { smoothLine } from '@/core/fronts/smoothLine';
import type { LonLat } from '@/core/geo/coordinates';

const START: LonLat = [0, 0];
const CORNER: LonLat = [10, 0];
const END: LonLat = [10, 10];

function listTurnsDegrees(line: LonLat[]) {
  const headings = line.slice(1).map(([lon, lat], index) => Math.atan2(lat - line[index]![1], lon - line[index]![0]));
  return headings.slice(1).map((heading, index) => (Math.abs(heading - headings[index]!) * 180) / Math.PI);
}

it('passes through every position in order', () => {
  const line = smoothLine([START, CORNER, END]);

  expect([line[0], line[(line.length - 1) / 2], line.at(-1)]).toEqual([START, CORNER, END]);
});

it('spreads a right angle over small turns', () => {
  expect(Math.max(...listTurnsDegrees(smoothLine([START, CORNER, END])))).toBeLessThan(12);
});

it('does not reverse in a short segment between long ones', () => {
  const longitudes = smoothLine([START, CORNER, [10.1, 0], [20, 0]]).map(([lon]) => lon);

  expect(longitudes).toEqual([...longitudes].sort((first, second) => first - second));
});

it('ignores a repeated position', () => {
  expect(smoothLine([START, CORNER, CORNER, END])).toEqual(smoothLine([START, CORNER, END]));
});

it('stays finite when the line returns to its start', () => {
  expect(smoothLine([START, CORNER, START]).flat()).not.toContainEqual(NaN);
});
