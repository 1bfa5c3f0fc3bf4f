import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useEffect, type ReactNode } from 'react';

import type { Flight } from '@/core/api/generated';
import { AVIATION_LAYER_ID } from '@/core/aviation/sources';
import { addRecentFlight, RECENT_FLIGHTS } from '@/core/flights/storedFlights';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { useShowOnMap } from '@/state/mainMap';
import { useStoredValue } from '@/state/useStoredValue';
import { Button } from '@/ui/common/Button';

import { FlightHeader } from './FlightHeader';
import { FlightMapCard } from './FlightMapCard';

// An airliner stays in view for about ten minutes at this zoom.
const TRACKING_ZOOM = 6;

export function FlightDetails({ flight }: { flight: Flight }): ReactNode {
  const { startTracking } = useFlightTracking();
  const showOnMap = useShowOnMap();
  const [, setRecentFlights] = useStoredValue(RECENT_FLIGHTS);
  const { ident, airline, lat, lon } = flight;

  useEffect(
    () => setRecentFlights((flights) => addRecentFlight(flights, { ident, airline })),
    [ident, airline, setRecentFlights],
  );

  const trackOnMap = (): void => {
    startTracking(ident);
    showOnMap({ center: { lat, lon }, zoom: TRACKING_ZOOM }, AVIATION_LAYER_ID);
  };

  return (
    <>
      <FlightHeader flight={flight} />
      <FlightMapCard flight={flight} />
      <Button label="Track on the radar map" icon={MapTrifoldIcon} onPress={trackOnMap} />
    </>
  );
}
