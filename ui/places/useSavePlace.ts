import { findPlaceAt, MAX_PLACE_COUNT } from '@/core/places/places';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useAlertPlace, usePlaces, type NewPlace } from '@/state/places/usePlaces';
import { useShowToast } from '@/state/toast';

/** Returns a function that saves a place, tells the user the outcome and returns whether it was saved. */
export function useSavePlace(): (place: NewPlace) => boolean {
  const { places, addPlace } = usePlaces();
  const showToast = useShowToast();
  const { status } = useDeviceLocation();
  // Without the phone's location, local alerts work only for a saved place.
  const needsAlertPlace = useAlertPlace() === undefined && status === 'denied';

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
    addPlace(place, needsAlertPlace);
    showToast(`Saved ${place.name} ${needsAlertPlace ? 'as your alert location' : 'to your places'}.`);
    return true;
  };
}
