import {
  classifyMagnitude,
  formatQuakeDepth,
  formatQuakePlace,
  formatQuakeTitle,
  summarizeQuakeCount,
} from '@/core/quakes/quakeText';
import type { Units } from '@/core/units';
import { buildQuake } from '@/dev/fakes/records/quakes';

const US_UNITS: Units = { temperatureUnit: 'fahrenheit', speedUnit: 'mph', precipitationUnit: 'in' };

it('names an event that is not an earthquake', () => {
  expect(formatQuakeTitle(buildQuake('blast', 1.84, 1, { type: 'quarry blast' }))).toBe('M 1.8 quarry blast');
});

it.each([
  ['16 km NW of Parkfield, CA', '10 mi NW of Parkfield, CA'],
  ['8km E of Anza, CA', '5 mi E of Anza, CA'],
  ['south of the Fiji Islands', 'South of the Fiji Islands'],
])('writes the place "%s" as "%s"', (place, expected) => {
  expect(formatQuakePlace(place, US_UNITS)).toBe(expected);
});

it('does not show a negative depth', () => {
  expect(formatQuakeDepth(-1.8, US_UNITS)).toBe('Near the surface');
});

it.each([
  [2.44, 'Micro'],
  [4.94, 'Light'],
  [4.96, 'Moderate'],
  [9.1, 'Great'],
])('classifies magnitude %d, as it is displayed, as %s', (mag, expected) => {
  expect(classifyMagnitude(mag).name).toBe(expected);
});

it('says when no event matches', () => {
  expect(summarizeQuakeCount(0, 1)).toBe('None in the last hour');
});
