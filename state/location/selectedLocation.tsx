import { createContext, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { LAST_CHOSEN_PLACE, type ChosenPlace } from '@/core/location/chosenPlace';
import { useRequiredContext } from '@/state/useRequiredContext';
import { useStoredValue } from '@/state/useStoredValue';

import { useDeviceLocation } from './deviceLocation';

export interface SelectedLocation extends ChosenPlace {
  isDeviceLocation: boolean;
}

export interface LocationSelection {
  /** What the map and the forecast show. Null without a fix or a chosen place. */
  location: SelectedLocation | null;
  /** Grows with each selection, so that selecting the same location again recentres the map. */
  selectionCount: number;
  selectPlace(place: ChosenPlace): void;
  selectDeviceLocation(): void;
}

const LocationSelectionContext = createContext<LocationSelection | null>(null);

export function SelectedLocationProvider({ children }: PropsWithChildren): ReactNode {
  const { fix } = useDeviceLocation();
  const [chosenPlace, setChosenPlace] = useStoredValue(LAST_CHOSEN_PLACE);
  // Not stored: the app always opens on the phone's location when that is known.
  const [{ prefersDevice, selectionCount }, setSelection] = useState({ prefersDevice: true, selectionCount: 0 });

  const value = useMemo((): LocationSelection => {
    const deviceLocation = fix && { lat: fix.lat, lon: fix.lon, name: null, isDeviceLocation: true };
    const placeLocation = chosenPlace && { ...chosenPlace, isDeviceLocation: false };
    return {
      location: prefersDevice ? (deviceLocation ?? placeLocation) : placeLocation,
      selectionCount,
      selectPlace: ({ name, lat, lon }) => {
        setChosenPlace({ name, lat, lon });
        setSelection({ prefersDevice: false, selectionCount: selectionCount + 1 });
      },
      selectDeviceLocation: () => setSelection({ prefersDevice: true, selectionCount: selectionCount + 1 }),
    };
  }, [fix, chosenPlace, setChosenPlace, prefersDevice, selectionCount]);

  return <LocationSelectionContext value={value}>{children}</LocationSelectionContext>;
}

export function useSelectedLocation(): LocationSelection {
  return useRequiredContext(LocationSelectionContext);
}
