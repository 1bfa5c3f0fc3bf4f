import {
  formatCompassPoint,
  formatDistance,
  formatInteger,
  formatPrecipitation,
  formatSpeed,
  formatTemperature,
} from '@/core/units';

const METRIC = { temperatureUnit: 'celsius', speedUnit: 'kmh', precipitationUnit: 'mm' } as const;
const IMPERIAL = { temperatureUnit: 'fahrenheit', speedUnit: 'mph', precipitationUnit: 'in' } as const;

it.each([
  [formatTemperature, 21.5, '22°', '71°'],
  [formatSpeed, 100, '100 km/h', '62 mph'],
  [formatDistance, 2000, '2,000 km', '1,243 mi'],
  [formatPrecipitation, 7.6, '7.6 mm', '0.30 in'],
])('%p converts %d', (formatValue, value, expectedMetric, expectedImperial) => {
  expect([formatValue(value, METRIC), formatValue(value, IMPERIAL)]).toEqual([expectedMetric, expectedImperial]);
});

it('never writes a negative zero', () => {
  expect(formatTemperature(-0.3, METRIC)).toBe('0°');
});

it.each([
  [350, 'N'],
  [225, 'SW'],
  [-90, 'W'],
])('names a bearing of %d as %s', (bearing, expected) => {
  expect(formatCompassPoint(bearing)).toBe(expected);
});

it.each([
  [-0.2, '0'],
  [-412, '-412'],
  [999.6, '1,000'],
  [1_234_567, '1,234,567'],
])('writes %d as the integer %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});
