import { useSelectedLocation, type SelectedLocation } from './selectedLocation';

/** The selected location, or null while that is the phone's own. */
export function useSelectedPlace(): SelectedLocation | null {
  const { location } = useSelectedLocation();
  return location?.isDeviceLocation ? null : location;
}
