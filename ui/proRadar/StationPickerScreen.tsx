import type { ReactNode } from 'react';

import { useStationSelection } from '@/state/stations/useStationSelection';
import { navigateBack } from '@/ui/navigation/navigateBack';
import { PremiumGate } from '@/ui/premium/PremiumGate';

import { StationList } from './StationList';

export function StationPickerScreen(): ReactNode {
  const { site, selectSite } = useStationSelection();
  return (
    <PremiumGate>
      <StationList
        title="Stations"
        selectedId={site?.id}
        onSelect={(newSite) => {
          selectSite(newSite);
          navigateBack();
        }}
      />
    </PremiumGate>
  );
}
