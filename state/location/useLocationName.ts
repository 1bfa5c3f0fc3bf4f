import type { SelectedLocation } from './selectedLocation';

export interface LocationName {
  /** "Topeka" */
  name: string;
  /** "Topeka, KS" */
  label: string;
}

export function useLocationName(location: SelectedLocation): LocationName {
  const name = location.name ?? (location.isDeviceLocation ? 'Your location' : 'Dropped pin');
  return { name, label: name };
}
