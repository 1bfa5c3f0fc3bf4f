import { POINT_WARNINGS_SOURCE } from '@/core/alerts/sources';
import type { WeatherWarning } from '@/core/api/generated';
import { roundCoordinates, type Coordinates } from '@/core/geo/coordinates';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useNearbyQuery } from '@/state/useNearbyQuery';
import { useNow } from '@/state/useNow';

// About 100 m, since the edge of a warning can run through a town.
const DECIMAL_COUNT = 3;
// Each new fix starts a request, and a warning must not disappear while it loads or if it fails.
const CARRY_OVER_RADIUS_KM = 5;

/** Official warnings, most urgent first, without watches and advisories. */
interface LocalWarnings {
  deviceWarnings: WeatherWarning[];
  /** Those that contain the place but not the phone. */
  placeWarnings: WeatherWarning[];
  coversPlace(warning: WeatherWarning): boolean;
}

function useWarningsAt(location: Coordinates | null): WeatherWarning[] {
  const now = useNow();
  const point = location && roundCoordinates(location, DECIMAL_COUNT);
  const { data } = useNearbyQuery(POINT_WARNINGS_SOURCE, point, CARRY_OVER_RADIUS_KM);
  return (data?.warnings ?? []).filter(
    ({ significance, endsAt }) => significance === 'warning' && Date.parse(endsAt) > now,
  );
}

function includesWarning(warnings: WeatherWarning[], { id }: WeatherWarning): boolean {
  return warnings.some((warning) => warning.id === id);
}

export function useLocalWarnings(place: Coordinates | null): LocalWarnings {
  const deviceWarnings = useWarningsAt(useDeviceLocation().fix);
  const allPlaceWarnings = useWarningsAt(place);
  return {
    deviceWarnings,
    placeWarnings: allPlaceWarnings.filter((warning) => !includesWarning(deviceWarnings, warning)),
    coversPlace: (warning) => includesWarning(allPlaceWarnings, warning),
  };
}
