import { formatContainment, formatFireSize, formatFireTitle } from '@/core/fires/fireText';

it.each([
  ['Mill Creek', 'Mill Creek Fire'],
  ['Mill Creek Fire', 'Mill Creek Fire'],
  ['Cedar Complex', 'Cedar Complex'],
  ['Firefly', 'Firefly Fire'],
])('titles the incident "%s" "%s"', (name, expected) => {
  expect(formatFireTitle(name)).toBe(expected);
});

it.each([
  [2150, 'mph', '2,150 acres'],
  [2150, 'kmh', '870 hectares'],
  [1, 'mph', '1 acre'],
  [0.1, 'mph', 'Under 1 acre'],
  [null, 'mph', 'Not reported'],
] as const)('writes %s acres with speeds in %s as "%s"', (acres, speedUnit, expected) => {
  expect(formatFireSize(acres, { speedUnit, temperatureUnit: 'celsius', precipitationUnit: 'mm' })).toBe(expected);
});

it.each([
  [0, '0% contained'],
  [99.6, '99% contained'],
  [null, 'Containment not reported'],
])('writes a containment of %s as "%s"', (containedPct, expected) => {
  expect(formatContainment(containedPct)).toBe(expected);
});
