import { TRACKED_FLIGHT, TRACKING_DURATION_MS } from '@/core/flights/storedFlights';
import { usePhoneTime } from '@/state/useNow';
import { useStoredValue } from '@/state/useStoredValue';

interface FlightTracking {
  /** Empty when no flight is tracked. */
  trackedIdent: string;
  startTracking(ident: string): void;
  stopTracking(): void;
}

export function useFlightTracking(): FlightTracking {
  const [trackedFlight, setTrackedFlight] = useStoredValue(TRACKED_FLIGHT);
  const now = usePhoneTime();
  return {
    trackedIdent: trackedFlight && trackedFlight.expiresAt > now ? trackedFlight.ident : '',
    startTracking: (ident) => setTrackedFlight({ ident, expiresAt: Date.now() + TRACKING_DURATION_MS }),
    stopTracking: () => setTrackedFlight(null),
  };
}
