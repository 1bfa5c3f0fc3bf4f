import { randomUUID } from 'expo-crypto';

import type { Place, SavedPlaces } from '@/core/api/generated';
import { findAlertPlace, NO_SAVED_PLACES, removePlace, SAVED_PLACES } from '@/core/places/places';
import { needsServerPlaces, PLACES_UPLOAD_STATE } from '@/core/places/syncPlaces';
import { useServices } from '@/state/services';
import { useStoredValue } from '@/state/useStoredValue';

export type NewPlace = Pick<Place, 'name' | 'lat' | 'lon'>;

interface Places {
  places: Place[];
  addPlace(place: NewPlace, isAlertPlace: boolean): void;
  renamePlace(placeId: string, name: string): void;
  deletePlace(placeId: string): void;
  setAlertPlaceId(placeId: string | null): void;
}

/** Edits are stored on the phone at once, also offline. `usePlacesSync` uploads them. */
export function usePlaces(): Places {
  const { store } = useServices();
  const [savedPlaces, setSavedPlaces] = useStoredValue(SAVED_PLACES);
  const [, setUploadState] = useStoredValue(PLACES_UPLOAD_STATE);
  const applyEdit = (edit: (current: SavedPlaces) => Partial<SavedPlaces>): void => {
    setUploadState(needsServerPlaces(store) ? 'unmerged' : 'edited');
    setSavedPlaces((stored) => ({ ...NO_SAVED_PLACES, ...stored, ...edit(stored ?? NO_SAVED_PLACES) }));
  };

  return {
    places: (savedPlaces ?? NO_SAVED_PLACES).places,
    addPlace: ({ name, lat, lon }, isAlertPlace) => {
      const place = { id: randomUUID(), name, lat, lon, createdAt: new Date().toISOString() };
      applyEdit(({ places, useSavedPlaceId }) => ({
        places: [...places, place],
        useSavedPlaceId: isAlertPlace ? place.id : useSavedPlaceId,
      }));
    },
    renamePlace: (placeId, name) =>
      applyEdit(({ places }) => ({
        places: places.map((place) => (place.id === placeId ? { ...place, name } : place)),
      })),
    deletePlace: (placeId) => applyEdit((current) => removePlace(current, placeId)),
    setAlertPlaceId: (useSavedPlaceId) => applyEdit(() => ({ useSavedPlaceId })),
  };
}

/** Undefined when alerts follow the phone's location. */
export function useAlertPlace(): Place | undefined {
  const [savedPlaces] = useStoredValue(SAVED_PLACES);
  return findAlertPlace(savedPlaces);
}
