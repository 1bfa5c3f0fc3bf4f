import {
  LOWEST_TILT,
  STATION_SELECTION,
  type Product,
  type RadarSite,
  type StationSelection,
} from '@/core/stations/selection';
import { useStoredValue } from '@/state/useStoredValue';

interface SelectionControls extends StationSelection {
  selectSite(site: RadarSite): void;
  selectProduct(product: Product): void;
  selectTilt(tilt: number): void;
}

export function useStationSelection(): SelectionControls {
  const [selection, setSelection] = useStoredValue(STATION_SELECTION);
  return {
    ...selection,
    selectSite: (site) => setSelection({ ...selection, site, tilt: LOWEST_TILT }),
    selectProduct: (product) => setSelection({ ...selection, product }),
    selectTilt: (tilt) => setSelection({ ...selection, tilt }),
  };
}
