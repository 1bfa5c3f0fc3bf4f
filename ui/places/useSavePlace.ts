import { findPlaceAt, MAX_PLACE_COUNT } from '@/core/places/places';
import { usePlaces, type NewPlace } from '@/state/places/usePlaces';
import { useShowToast } from '@/state/toast';

/** Returns a function that saves a place and returns true, or says why it cannot and returns false. */
export function useSavePlace(): (place: NewPlace) => boolean {
  const { places, addPlace } = usePlaces();
  const showToast = useShowToast();

  return (place) => {
    const existingPlace = findPlaceAt(places, place);
    if (existingPlace) {
      showToast(`This place is already saved as ${existingPlace.name}.`);
      return false;
    }
    if (places.length >= MAX_PLACE_COUNT) {
      showToast(`You can save up to ${MAX_PLACE_COUNT} places. Delete one to add another.`);
      return false;
    }
    addPlace(place);
    return true;
  };
}
