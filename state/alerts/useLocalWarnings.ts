import type { WeatherWarning } from '@/core/api/generated';
import type { Coordinates } from '@/core/geo/coordinates';
import { useDeviceLocation } from '@/state/location/deviceLocation';
import { useNow } from '@/state/useNow';

import { usePointWarningsQuery } from './usePointWarningsQuery';

/** Official warnings, most urgent first, without watches and advisories. */
interface LocalWarnings {
  deviceWarnings: WeatherWarning[];
  placeWarnings: WeatherWarning[];
  /** Those that contain the place but not the phone. */
  placeOnlyWarnings: WeatherWarning[];
  coversPlace(warning: WeatherWarning): boolean;
}

function useWarningsAt(location: Coordinates | null): WeatherWarning[] {
  const now = useNow();
  const { data } = usePointWarningsQuery(location);
  return (data?.warnings ?? []).filter(
    ({ significance, endsAt }) => significance === 'warning' && Date.parse(endsAt) > now,
  );
}

function includesWarning(warnings: WeatherWarning[], { id }: WeatherWarning): boolean {
  return warnings.some((warning) => warning.id === id);
}

export function useLocalWarnings(place: Coordinates | null): LocalWarnings {
  const deviceWarnings = useWarningsAt(useDeviceLocation().fix);
  const placeWarnings = useWarningsAt(place);
  return {
    deviceWarnings,
    placeWarnings,
    placeOnlyWarnings: placeWarnings.filter((warning) => !includesWarning(deviceWarnings, warning)),
    coversPlace: (warning) => includesWarning(placeWarnings, warning),
  };
}
