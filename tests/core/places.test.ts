import { zSavedPlaces } from '@/core/api/generated/zod.gen';
import { parsePlaceName } from '@/core/places/placeName';
import { describePlaceLocation, MAX_PLACE_COUNT } from '@/core/places/places';
import { buildPlace, DENVER } from '@/dev/fakes/records/places';

it.each(['Mum\'s "cabin"', '100%', '東京', '🏠'.repeat(40)])('accepts the name %s', (name) => {
  expect(parsePlaceName(name)).toEqual({ name });
});

it('trims a name and composes its accents', () => {
  expect(parsePlaceName('  Sa\u0303o   Paulo ')).toEqual({ name: 'S\u00e3o Paulo' });
});

it.each([
  ['  ', /Enter a name/],
  ['x'.repeat(41), /40 characters/],
  ['a\0b', /hidden character/],
  ['\ud800', /hidden character/],
])('refuses the name %j with its reason', (name, expectedMessage) => {
  expect(parsePlaceName(name).errorMessage).toMatch(expectedMessage);
});

it.each([
  [MAX_PLACE_COUNT, true],
  [MAX_PLACE_COUNT + 1, false],
])("agrees with the server's schema that %d places are valid: %s", (length, expected) => {
  const places = Array.from({ length }, (_, index) => buildPlace(index));

  expect(zSavedPlaces.safeParse({ places, useSavedPlaceId: null }).success).toBe(expected);
});

it.each([
  ['Denver', 'Colorado, United States', DENVER],
  ['Home', 'Near Denver, Colorado', DENVER],
  ['Home', '38.70°N 95.20°W', undefined],
])('describes the location of %s as "%s"', (name, expectedText, nearestTown) => {
  expect(describePlaceLocation(buildPlace(0, name), nearestTown)).toBe(expectedText);
});
