import { zSavedPlaces } from '@/core/api/generated/zod.gen';
import { parsePlaceName } from '@/core/places/placeName';
import { describePlaceLocation, MAX_PLACE_COUNT, mergePlaces } from '@/core/places/places';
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

describe('mergePlaces', () => {
  const HOME = buildPlace(1, 'Home');
  const CABIN = buildPlace(MAX_PLACE_COUNT, 'Cabin');
  const SERVER_PLACES = { places: [HOME], useSavedPlaceId: HOME.id };

  it("prefers the phone's alert location", () => {
    const merged = mergePlaces(SERVER_PLACES, { places: [CABIN], useSavedPlaceId: CABIN.id });

    expect(merged).toEqual({ places: [HOME, CABIN], useSavedPlaceId: CABIN.id });
  });

  it("replaces an alert location with the phone's place at the same coordinates", () => {
    const duplicate = { ...HOME, id: CABIN.id };

    const merged = mergePlaces(SERVER_PLACES, { places: [duplicate], useSavedPlaceId: null });

    expect(merged).toEqual({ places: [duplicate], useSavedPlaceId: duplicate.id });
  });

  it("drops the server's last place to stay within the limit", () => {
    const places = Array.from({ length: MAX_PLACE_COUNT }, (_, index) => buildPlace(index));

    const merged = mergePlaces({ places, useSavedPlaceId: null }, { places: [CABIN], useSavedPlaceId: null });

    expect(merged.places).toEqual([...places.slice(0, -1), CABIN]);
  });
});
