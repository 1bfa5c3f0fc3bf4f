import { AirplaneTiltIcon } from 'phosphor-react-native/src/icons/AirplaneTilt';
import type { ReactNode } from 'react';

import { formatUnavailableSources } from '@/core/aviation/advisories';
import { MAX_LIVE_POSITION_AGE_MS } from '@/core/flights/flight';
import { MINUTE_MS } from '@/core/time';
import { useAdvisoriesQuery } from '@/state/aviation/useAdvisories';
import { useAirportsQuery } from '@/state/aviation/useAirportsQuery';
import { useFlightQuery } from '@/state/flights/useFlightQuery';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { LayerDataNotice } from '@/ui/layers/common/LayerDataNotice';
import { MapNotice } from '@/ui/map/MapNotice';

const MAX_DATA_AGE_MS = 20 * MINUTE_MS;

export function AviationNotices(): ReactNode {
  const advisoriesQuery = useAdvisoriesQuery();
  const airportsQuery = useAirportsQuery();
  const flightQuery = useFlightQuery(useFlightTracking().trackedIdent);
  const { data, errorCode } = advisoriesQuery;
  const outageMessage = data && !errorCode ? formatUnavailableSources(data) : null;
  // Without a connection, the notice about the advisories speaks for the whole layer.
  const hasAirportNotice = airportsQuery.isZoomedIn && errorCode !== 'unreachable';

  return (
    <>
      <MapNotice icon={AirplaneTiltIcon} message="Not for navigation" />
      {outageMessage ? (
        <MapNotice tone="caution" message={outageMessage} />
      ) : (
        <LayerDataNotice title="Aviation" query={advisoriesQuery} maxAgeMs={MAX_DATA_AGE_MS} />
      )}
      {hasAirportNotice && <LayerDataNotice title="Airports" query={airportsQuery} maxAgeMs={MAX_DATA_AGE_MS} />}
      {flightQuery.data && (
        <LayerDataNotice title="Flight position" query={flightQuery} maxAgeMs={MAX_LIVE_POSITION_AGE_MS} />
      )}
    </>
  );
}
