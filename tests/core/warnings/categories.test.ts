import { categorizeWarning } from '@/core/warnings/categories';

it.each([
  ['Tornado Watch', 'tornado'],
  ['Severe Thunderstorm Warning', 'thunderstorm'],
  ['Flash Flood Warning', 'flood'],
  ['Hurricane Warning', 'tropical'],
  ['Tropical Storm Warning', 'tropical'],
  ['Hurricane Force Wind Warning', 'marine'],
  ['Storm Warning', 'marine'],
  ['Heavy Freezing Spray Warning', 'marine'],
  ['Winter Storm Warning', 'winter'],
  ['Red Flag Warning', 'heat'],
  ['Dust Storm Warning', 'other'],
])('puts a %s in the category %s', (event, expected) => {
  expect(categorizeWarning(event)).toBe(expected);
});
