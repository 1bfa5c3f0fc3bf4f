import type { ReactNode } from 'react';

import { getMetarExpiryTime } from '@/core/aviation/airports';
import { useAdvisories } from '@/state/aviation/useAdvisories';
import { useAirportsQuery } from '@/state/aviation/useAirportsQuery';
import { useFlightQuery } from '@/state/flights/useFlightQuery';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { useUnexpiredRecords } from '@/state/useUnexpiredRecords';
import { useLastPresentValue } from '@/ui/common/useLastPresentValue';
import { FlightMapLayers } from '@/ui/flights/FlightMapLayers';
import type { MapContentProps } from '@/ui/layers/layerDefinition';

import { AdvisoryAreas } from './AdvisoryAreas';
import { AirportMarkers } from './AirportMarkers';

export function AviationMapContent({ opacity }: MapContentProps): ReactNode {
  const advisories = useAdvisories();
  // The airports of the previous view stay while those of the next one load.
  const loadedAirports = useLastPresentValue(useAirportsQuery().data ?? null);
  const airports = useUnexpiredRecords(loadedAirports?.airports, getMetarExpiryTime);
  const { data: flight } = useFlightQuery(useFlightTracking().trackedIdent);
  return (
    <>
      <AdvisoryAreas advisories={advisories} opacity={opacity} />
      <AirportMarkers airports={airports} opacity={opacity} />
      {flight && <FlightMapLayers flight={flight} opacity={opacity} />}
    </>
  );
}
