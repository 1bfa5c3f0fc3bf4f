import type { ReactNode } from 'react';

import type { Flight } from '@/core/api/generated';
import { listFlightReadings } from '@/core/flights/flight';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { useLocale } from '@/state/locale';
import { Button } from '@/ui/common/Button';
import { StatGrid } from '@/ui/common/StatGrid';
import { FiledRouteRow } from '@/ui/flights/FiledRouteRow';
import { FlightPhase } from '@/ui/flights/FlightPhase';

export function TrackedFlightDetail({ flight }: { flight: Flight }): ReactNode {
  const locale = useLocale();
  const { stopTracking } = useFlightTracking();
  return (
    <>
      <FlightPhase flight={flight} color="accent" />
      <StatGrid stats={listFlightReadings(flight, locale)} />
      <FiledRouteRow flight={flight} />
      <Button label="Stop tracking" variant="secondary" onPress={stopTracking} />
    </>
  );
}
