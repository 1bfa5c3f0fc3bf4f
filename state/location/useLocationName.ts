import { roundCoordinates } from '@/core/geo/coordinates';
import { findPlaceAt } from '@/core/places/places';
import { NEAREST_TOWN_SOURCE } from '@/core/places/sources';
import { usePlaces } from '@/state/places/usePlaces';
import { useSourceQuery } from '@/state/useSourceQuery';

import type { SelectedLocation } from './selectedLocation';

export interface LocationName {
  /** "Topeka" */
  name: string;
  /** "Topeka, Kansas" */
  label: string;
}

export function useLocationName(location: SelectedLocation): LocationName {
  const chosenName = findPlaceAt(usePlaces().places, location)?.name ?? location.name;
  const { data: town } = useSourceQuery(NEAREST_TOWN_SOURCE, roundCoordinates(location), chosenName === null);
  const name = chosenName ?? town?.name ?? (location.isDeviceLocation ? 'Your location' : 'Dropped pin');
  const [firstRegion] = town?.region.split(', ') ?? [];
  return { name, label: firstRegion && firstRegion !== name ? `${name}, ${firstRegion}` : name };
}
