import { isInUnitedStates } from '@/core/geo/unitedStates';

it.each([
  ['Topeka', 39.05, -95.68],
  ['Detroit', 42.33, -83.05],
  ['El Paso', 31.76, -106.49],
  ['Key West', 24.56, -81.78],
  ['Juneau', 58.3, -134.42],
  ['Attu, beyond the antimeridian', 52.9, 173.2],
  ['Honolulu', 21.31, -157.86],
  ['San Juan', 18.47, -66.11],
  ['Guam', 13.48, 144.75],
])('includes %s', (_name, lat, lon) => {
  expect(isInUnitedStates({ lat, lon })).toBe(true);
});

it.each([
  ['Toronto', 43.65, -79.38],
  ['Windsor', 42.3, -83.02],
  ['Victoria', 48.43, -123.37],
  ['Tijuana', 32.5, -117],
  ['Monterrey', 25.68, -100.32],
  ['Nassau', 25.06, -77.34],
  ['London', 51.51, -0.13],
])('excludes %s', (_name, lat, lon) => {
  expect(isInUnitedStates({ lat, lon })).toBe(false);
});
