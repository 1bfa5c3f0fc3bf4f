import type { GeocodingResult, Place, SavedPlaces } from '@/core/api/generated';
import { zSavedPlaces } from '@/core/api/generated/zod.gen';
import { formatCoordinates, type Coordinates } from '@/core/geo/coordinates';
import type { StoredValue } from '@/core/storage/valueStore';

export const MAX_PLACE_COUNT = 20;

export const NO_SAVED_PLACES: SavedPlaces = { places: [], useSavedPlaceId: null };

/** Null until the first edit, or until the server's copy has been read. */
export const SAVED_PLACES: StoredValue<SavedPlaces | null> = {
  key: 'savedPlaces',
  version: 1,
  schema: zSavedPlaces.nullable(),
  defaultValue: null,
};

/** Undefined when alerts follow the phone's location. */
export function findAlertPlace(savedPlaces: SavedPlaces | null): Place | undefined {
  return savedPlaces?.places.find(({ id }) => id === savedPlaces.useSavedPlaceId);
}

export function findPlaceAt(places: Place[], { lat, lon }: Coordinates): Place | undefined {
  return places.find((place) => place.lat === lat && place.lon === lon);
}

/** Tells apart places with the same name. `nearestTown` is undefined while it is unknown. */
export function describePlaceLocation(place: Place, nearestTown: GeocodingResult | undefined): string {
  if (!nearestTown?.region) return formatCoordinates(place);
  const { name, region } = nearestTown;
  return name === place.name ? region : `Near ${name}, ${region.split(', ')[0]}`;
}

export function removePlace({ places, useSavedPlaceId }: SavedPlaces, placeId: string): SavedPlaces {
  return {
    places: places.filter(({ id }) => id !== placeId),
    useSavedPlaceId: useSavedPlaceId === placeId ? null : useSavedPlaceId,
  };
}

/** `phone` takes precedence: at the same coordinates, as the alert location, and past MAX_PLACE_COUNT. */
export function mergePlaces(server: SavedPlaces, phone: SavedPlaces): SavedPlaces {
  const serverOnlyPlaces = server.places.filter((place) => !findPlaceAt(phone.places, place));
  const places = [...serverOnlyPlaces.slice(0, MAX_PLACE_COUNT - phone.places.length), ...phone.places];
  const alertPlace = findAlertPlace(phone) ?? findAlertPlace(server);
  return { places, useSavedPlaceId: (alertPlace && findPlaceAt(places, alertPlace)?.id) ?? null };
}
