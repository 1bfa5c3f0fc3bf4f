import type { ReactNode } from 'react';

import { useStationSelection } from '@/state/stations/useStationSelection';
import { PremiumGate } from '@/ui/premium/PremiumGate';

import { StationList } from './StationList';
import { StationViewer } from './StationViewer';

/** Opens on the last station, or on the list when none has been chosen yet. */
export function ProRadarScreen(): ReactNode {
  const { site, selectSite } = useStationSelection();
  return (
    <PremiumGate>
      {site ? <StationViewer site={site} /> : <StationList title="Pro Radar" onSelect={selectSite} />}
    </PremiumGate>
  );
}
