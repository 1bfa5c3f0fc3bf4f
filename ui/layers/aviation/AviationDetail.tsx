import type { ReactNode } from 'react';

import { useAdvisories } from '@/state/aviation/useAdvisories';
import { useAirportsQuery } from '@/state/aviation/useAirportsQuery';
import { useFlightQuery } from '@/state/flights/useFlightQuery';
import { useFlightTracking } from '@/state/flights/useFlightTracking';
import { Notice } from '@/ui/common/Notice';
import { FLIGHT_FEATURE_ID } from '@/ui/flights/flightFeatures';
import { NavigationDisclaimer } from '@/ui/flights/NavigationDisclaimer';
import type { FeatureDetailProps } from '@/ui/layers/layerDefinition';

import { AdvisoryDetail } from './AdvisoryDetail';
import { AirportDetail } from './AirportDetail';
import { TrackedFlightDetail } from './TrackedFlightDetail';

export function AviationDetail({ featureId }: FeatureDetailProps): ReactNode {
  const advisory = useAdvisories().find(({ id }) => id === featureId);
  const airport = useAirportsQuery().data?.airports.find(({ id }) => id === featureId);
  const { trackedIdent } = useFlightTracking();
  const { data: flight } = useFlightQuery(featureId === FLIGHT_FEATURE_ID ? trackedIdent : '');

  if (!advisory && !airport && !flight) return <Notice message="This is no longer on the map." />;
  return (
    <>
      {advisory && <AdvisoryDetail advisory={advisory} />}
      {airport && <AirportDetail airport={airport} />}
      {flight && <TrackedFlightDetail flight={flight} />}
      <NavigationDisclaimer />
    </>
  );
}
