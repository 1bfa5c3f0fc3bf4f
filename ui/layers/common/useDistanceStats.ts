import { computeDistanceKm, type Coordinates } from '@/core/geo/coordinates';
import { formatDistance } from '@/core/units';
import { useLocale } from '@/state/locale';
import { useSelectedLocation } from '@/state/location/selectedLocation';
import type { Stat } from '@/ui/common/StatGrid';

/** The distance of `target` from the selected location, or no entry without one. */
export function useDistanceStats(target: Coordinates | undefined): Stat[] {
  const { location } = useSelectedLocation();
  const locale = useLocale();
  if (!location || !target) return [];
  return [
    {
      label: `Distance from ${location.name ?? (location.isDeviceLocation ? 'you' : 'the pin')}`,
      value: formatDistance(computeDistanceKm(location, target), locale),
    },
  ];
}
