import type { StormSummary } from '@/core/api/generated';
import { describeStorm, formatMovement, formatStormPosition, formatStormWind } from '@/core/storms/stormText';
import type { Units } from '@/core/units';
import { HURRICANE } from '@/dev/fakes/records/storms';

const US_UNITS: Units = { temperatureUnit: 'fahrenheit', speedUnit: 'mph', precipitationUnit: 'in' };

it.each<[Partial<StormSummary>, string]>([
  [{ category: 'H3' }, 'Category 3 hurricane'],
  [{ category: 'H1', basin: 'EP', currentBasin: 'WP' }, 'Category 1 typhoon'],
  [{ category: 'H5', currentBasin: 'SH' }, 'Category 5 cyclone'],
  [{ category: 'TD' }, 'Tropical depression'],
  [{ category: 'TS', classification: 'subtropical' }, 'Subtropical storm'],
  [{ category: 'TS', classification: 'potential' }, 'Potential tropical cyclone'],
  [{ category: 'H1', classification: 'post_tropical' }, 'Post-tropical cyclone'],
])('describes %j as %s', (overrides, expected) => {
  expect(describeStorm({ ...HURRICANE, ...overrides })).toBe(expected);
});

it.each([
  ['mph', '180 mph'],
  ['kmh', '285 km/h'],
] as const)('rounds 155 kt in %s as the advisory does', (speedUnit, expected) => {
  expect(formatStormWind(155, { ...US_UNITS, speedUnit })).toBe(expected);
});

it.each([
  [{ directionDegrees: 250, speedKt: 8 }, 'WSW at 9 mph'],
  [{ directionDegrees: 360, speedKt: 8 }, 'N at 9 mph'],
  [{ directionDegrees: 0, speedKt: 0 }, 'Stationary'],
  [null, 'Not reported'],
])('formats the movement %j as %s', (movement, expected) => {
  expect(formatMovement(movement, US_UNITS)).toBe(expected);
});

it('names the hemispheres of a position', () => {
  expect(formatStormPosition({ lat: -17.2, lon: 178.5 })).toBe('17.2°S 178.5°E');
});
